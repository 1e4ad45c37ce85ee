import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame, type FieldProps } from '@/components/ui/inputs/field-frame';
import { ACTIONS, type Action } from '@/lib/workflows/actions';

type ActionChipsProps = FieldProps & {
  role: 'radio' | 'checkbox';
  selectedActions: readonly Action[];
  onPress: (action: Action) => void;
};

export function ActionChips({ role, selectedActions, onPress, ...fieldProps }: ActionChipsProps) {
  const { t } = useTranslation('records');

  return (
    <FieldFrame {...fieldProps}>
      <ChipRow isWrapping>
        {ACTIONS.map((action) => (
          <Chip
            key={action}
            role={role}
            label={t(`actions.${action}`)}
            isSelected={selectedActions.includes(action)}
            onPress={() => onPress(action)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
