import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { InlineIcon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

type ChipContentProps = {
  label: string;
  isSelected?: boolean;
  /** Shows a check mark while selected. The padding absorbs its width, so that a row of chips does not wrap anew. */
  hasCheckMark?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

/** A chip without behaviour, for the child of a SelectTrigger or a DateTrigger. */
export function ChipContent({ label, isSelected = false, hasCheckMark = false, icon, trailingIcon }: ChipContentProps) {
  const iconTone = isSelected ? 'accent' : 'muted';

  return (
    <View
      className={mergeClassNames(
        'min-h-10 flex-row items-center gap-1 rounded-[20px] border px-3.5 py-1',
        isSelected ? 'border-primary bg-accent-tint' : 'border-border bg-card',
        hasCheckMark && (isSelected ? 'gap-0.5 pl-2 pr-3' : 'px-5'),
        icon && 'pl-3',
        trailingIcon && 'pr-2.5',
      )}
    >
      {hasCheckMark && isSelected && <InlineIcon name="check" size={18} tone={iconTone} />}
      {icon && <InlineIcon name={icon} size={18} tone={iconTone} />}
      <Text variant="secondary" tone={isSelected ? 'accent' : 'foreground'} className="shrink font-medium">
        {label}
      </Text>
      {trailingIcon && <InlineIcon name={trailingIcon} size={18} tone={iconTone} />}
    </View>
  );
}

type ChipProps = ChipContentProps & {
  onPress: () => void;
  /** `radio` for a single choice, `checkbox` for a multiple choice. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  isDisabled?: boolean;
};

export function Chip({
  onPress,
  role = 'button',
  'aria-label': accessibleName,
  isDisabled,
  ...contentProps
}: ChipProps) {
  const { label, isSelected } = contentProps;
  // ARIA allows neither aria-checked nor aria-selected on a button, and React Native has no aria-pressed.
  const stateProps =
    role === 'button'
      ? { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } }
      : { 'aria-checked': Boolean(isSelected) };

  function handlePress() {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibleName ?? label}
      disabled={isDisabled}
      onPress={handlePress}
      className="-my-0.5 max-w-full rounded-full py-0.5"
      {...stateProps}
    >
      <ChipContent {...contentProps} />
    </Pressable>
  );
}

/** Scrolls horizontally across the screen's gutter, or wraps when `isWrapping` and in the wide layout. */
export function ChipRow({ children, isWrapping = false }: { children: ReactNode; isWrapping?: boolean }) {
  const isWideLayout = useIsWideLayout();
  if (isWrapping || isWideLayout) return <View className="flex-row flex-wrap gap-2">{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-0.5 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-0.5"
    >
      {children}
    </ScrollView>
  );
}
