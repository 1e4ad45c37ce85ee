import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views, and `radio` sets a value. */
  role?: 'tab' | 'radio';
  /** Sizes the control by its labels. On a phone, a row with a growing child takes all the available width. */
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isCompact,
  isDisabled,
  className,
}: SegmentedControlProps<Value>) {
  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    triggerHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={mergeClassNames('max-w-full flex-row px-[3px]', className)}
    >
      {/* The track is lower than the 44-point press targets. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-field bg-track" />
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateProps = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Pressable
            key={option.value}
            role={role}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            className={mergeClassNames('min-w-[58px] shrink rounded-field py-1.5', !isCompact && 'grow')}
            {...stateProps}
          >
            <View
              style={isSelected ? SHADOWS.raised : undefined}
              className={mergeClassNames(
                'min-h-8 items-center justify-center rounded-[9px] px-2',
                isSelected && 'bg-raised',
              )}
            >
              <Text
                variant="label"
                tone={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className={isSelected ? 'font-semibold' : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
