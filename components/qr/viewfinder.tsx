import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

const MAX_FRAME_SIZE = 260;

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

/** The frame, the hint and the manual entry button over a camera preview. */
export function Viewfinder({ onTypeCode }: { onTypeCode: () => void }) {
  const { t } = useTranslation('fields');
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(MAX_FRAME_SIZE, width * 0.7, height * 0.35);

  return (
    <View className="flex-1 items-center px-4 pb-20">
      <View className="flex-1 items-center justify-center gap-7">
        <View style={{ width: frameSize, height: frameSize }}>
          {CORNER_CLASS_NAMES.map((className) => (
            <View key={className} className={mergeClassNames('absolute h-14 w-14 border-on-dark-accent', className)} />
          ))}
        </View>
        <View className="rounded-card bg-black/50 px-4 py-1.5">
          <Text variant="secondary" tone="white" maxFontSizeMultiplier={1.5} className="text-center">
            {t('camera.hint')}
          </Text>
        </View>
      </View>
      <FontScaleLimit>
        <Button
          variant="overlay"
          icon="keyboard"
          label={t('camera.typeCode')}
          onPress={onTypeCode}
          className="border border-white/30 bg-black/70 px-5"
        />
      </FontScaleLimit>
    </View>
  );
}
