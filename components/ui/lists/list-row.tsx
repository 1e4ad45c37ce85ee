import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SwitchIndicator } from '@/components/ui/inputs/switch';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

type ListRowProps = AccessibilityProps & {
  title: string;
  /** Marks a row that is a required input. */
  isRequired?: boolean;
  subtitle?: string;
  /** Muted text at the end of the row, or under the title with large text. */
  value?: string;
  icon?: IconName;
  /** An IconTile or an Avatar. */
  leading?: ReactNode;
  /** Static content inside the press target, such as a Badge. */
  trailing?: ReactNode;
  /** A separate control after the press target, such as an IconButton, a SegmentedControl or a DragHandle. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that is pressable, not destructive and has no `accessory`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function ListRow({
  title,
  isRequired,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  accessory,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive && !accessory,
  isDisabled,
  className,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const contentClassName = mergeClassNames(
    'min-h-12 flex-1 flex-row items-center gap-3 px-3.5',
    subtitle ? 'py-2.5' : 'py-2',
    Boolean(accessory) && 'pr-2',
    className,
  );

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text variant={leading ? 'bodyMedium' : 'body'} tone={isDestructive ? 'danger' : 'foreground'}>
          {title}
          {isRequired && (
            <Text aria-hidden tone="danger">
              {'\u00a0*'}
            </Text>
          )}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? (
          <Text variant="secondary" tone="muted">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text variant="secondary" tone="muted" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View className="-ml-2 -mr-1">
          <Icon name="chevron-right" size={20} tone="muted" />
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable onPress={() => onPress()} disabled={isDisabled} className={contentClassName} {...accessibilityProps}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName} {...accessibilityProps}>
          {content}
        </View>
      )}
      {accessory ? <View className="max-w-[70%] flex-row items-center gap-1 pr-3">{accessory}</View> : null}
    </View>
  );
}

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'isRequired' | 'subtitle' | 'icon' | 'leading' | 'isDisabled' | 'className'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A ListRow that is one switch: a press anywhere on it toggles `value`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    triggerHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      hasChevron={false}
      trailing={<SwitchIndicator value={value} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}
