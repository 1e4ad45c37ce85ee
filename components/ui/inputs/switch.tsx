import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from '@/components/ui/pressable';
import { SHADOWS } from '@/constants/theme';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

const THUMB_OFFSET = 20;

/** The track and thumb without behaviour, for a control that is itself the switch. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <View
      className={mergeClassNames(
        'h-[30px] w-[50px] items-start rounded-full p-0.5',
        value ? 'bg-primary' : 'bg-fill/30',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View style={SHADOWS.raised} className="h-[26px] w-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void; isDisabled?: boolean };

/** `label` is the accessible name. SwitchRow has a visible one. */
export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  function toggleValue() {
    triggerHaptic('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      className="min-h-11 justify-center"
    >
      <SwitchIndicator value={value} />
    </Pressable>
  );
}
