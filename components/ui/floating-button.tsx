import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { SHADOWS } from '@/constants/theme';

type FloatingButtonProps = { label: string; onPress: () => void; icon?: IconName };

/** Pass it as the `floatingButton` of a Screen. `label` is the accessible name. */
export function FloatingButton({ label, onPress, icon = 'add' }: FloatingButtonProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary"
    >
      <Icon name={icon} size={28} tone="white" />
    </Pressable>
  );
}
