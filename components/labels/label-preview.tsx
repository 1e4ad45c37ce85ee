import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { Label } from '@/lib/labels/label-document';
import type { LabelLayout } from '@/lib/labels/label-layouts';

const POINTS_PER_MILLIMETRE = 4.2;

/** One label in its printed proportions, black on white in both themes. */
export function LabelPreview({ label, layout }: { label: Label; layout: LabelLayout }) {
  const { t } = useTranslation('lists');
  const codeSize = layout.codeSize * POINTS_PER_MILLIMETRE;
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: 1 };

  return (
    <View className="h-44 items-center justify-center">
      <View
        accessible
        role="img"
        aria-label={t('labels.preview', { title: label.title })}
        style={{ width: layout.labelWidth * POINTS_PER_MILLIMETRE, height: layout.labelHeight * POINTS_PER_MILLIMETRE }}
        className="flex-row items-center overflow-hidden rounded-field border border-border bg-white pr-2"
      >
        <QRCode
          value={label.link}
          size={codeSize}
          quietZone={codeSize / 8}
          color={COLORS.light.black}
          backgroundColor={COLORS.light.white}
        />
        <View className="flex-1">
          <Text variant="bodyStrong" className="text-black" {...textProps}>
            {label.title}
          </Text>
          {label.summary ? (
            <Text variant="meta" className="text-black" {...textProps}>
              {label.summary}
            </Text>
          ) : null}
          <Text variant="meta" className="font-semibold text-black" {...textProps}>
            {label.recordNumber}
          </Text>
        </View>
      </View>
    </View>
  );
}
