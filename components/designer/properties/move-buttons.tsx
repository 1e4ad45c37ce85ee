import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

type MoveButtonsProps = { index: number; itemCount: number; onMove: (toIndex: number) => void };

export function MoveButtons({ index, itemCount, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-upward"
        label={t('actions.moveUp')}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={t('actions.moveDown')}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
