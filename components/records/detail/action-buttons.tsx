import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { Step } from '@/lib/api/generated';
import { findActionOptions, type RecordAction } from '@/lib/workflows/actions';

/** In display order: the main action is last, under the thumb. */
const BUTTON_STYLES: Partial<Record<RecordAction, Pick<ButtonProps, 'variant' | 'icon'>>> = {
  withdraw: { variant: 'danger' },
  reject: { variant: 'danger' },
  returnToSubmitter: { variant: 'neutral' },
  resubmit: { variant: 'primary', icon: 'send' },
  complete: { variant: 'primary', icon: 'done-all' },
  approve: { variant: 'approve', icon: 'check' },
};

type ActionButtonProps = Omit<ButtonProps, 'label'> & {
  step: Step | undefined;
  action: RecordAction;
  isOnlyAction?: boolean;
};

export function ActionButton({ step, action, isOnlyAction, ...buttonProps }: ActionButtonProps) {
  const { t } = useTranslation('records');
  const label = findActionOptions(step, action)?.label ?? t(`actions.${action}`);
  const { variant, icon } = BUTTON_STYLES[action] ?? {};
  return (
    <Button
      label={label}
      icon={icon}
      variant={isOnlyAction && variant === 'neutral' ? 'primary' : variant}
      {...buttonProps}
    />
  );
}

type ActionButtonsProps = {
  step: Step | undefined;
  actions: RecordAction[];
  onPress: (action: RecordAction) => void;
  /** A further button before those of `actions`. */
  children?: ReactNode;
};

export function ActionButtons({ step, actions, onPress, children }: ActionButtonsProps) {
  const orderedActions = (Object.keys(BUTTON_STYLES) as RecordAction[]).filter((action) => actions.includes(action));

  return (
    <View className="flex-row flex-wrap gap-2">
      {children}
      {orderedActions.map((action) => (
        <ActionButton
          key={action}
          step={step}
          action={action}
          onPress={() => onPress(action)}
          className={BUTTON_STYLES[action]?.icon ? 'grow-[3]' : 'grow'}
        />
      ))}
    </View>
  );
}
