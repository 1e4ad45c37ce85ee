import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';

const CODE_SIZE = 240;
/** At least the four modules that the standard requires: a link has more than 32 modules a side. */
const QUIET_ZONE_SIZE = CODE_SIZE / 8;

type QrLabelProps = { value: string; caption: string; ref?: Ref<View> };

/** Black on white in both themes. `ref` is the part to export, without the rounded frame. */
export function QrLabel({ value, caption, ref }: QrLabelProps) {
  const { t } = useTranslation('qr');

  return (
    <View
      accessible
      role="img"
      aria-label={t('code.imageLabel', { caption })}
      className="self-center overflow-hidden rounded-card border border-border bg-white"
    >
      <View ref={ref} collapsable={false} style={{ width: CODE_SIZE }} className="bg-white pb-4">
        <QRCode
          value={value}
          size={CODE_SIZE}
          quietZone={QUIET_ZONE_SIZE}
          color={COLORS.light.black}
          backgroundColor={COLORS.light.white}
        />
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1} className="px-4 text-center text-black">
          {caption}
        </Text>
      </View>
    </View>
  );
}
