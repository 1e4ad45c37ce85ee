import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { Action } from '@/lib/workflows/actions';

/** In display order: the main action is last, under the thumb. */
const BUTTON_STYLES: Record<Action, Pick<ButtonProps, 'variant' | 'icon'>> = {
  reject: { variant: 'danger' },
  complete: { variant: 'primary', icon: 'done-all' },
  approve: { variant: 'approve', icon: 'check' },
};

export function ActionButton({ action, ...buttonProps }: Omit<ButtonProps, 'label'> & { action: Action }) {
  const { t } = useTranslation('records');
  return <Button label={t(`actions.${action}`)} {...BUTTON_STYLES[action]} {...buttonProps} />;
}

export function ActionButtons({ actions, onPress }: { actions: Action[]; onPress: (action: Action) => void }) {
  const orderedActions = (Object.keys(BUTTON_STYLES) as Action[]).filter((action) => actions.includes(action));

  return (
    <View className="flex-row flex-wrap gap-2">
      {orderedActions.map((action) => (
        <ActionButton
          key={action}
          action={action}
          onPress={() => onPress(action)}
          className={action === 'reject' ? 'grow' : 'grow-[3]'}
        />
      ))}
    </View>
  );
}
