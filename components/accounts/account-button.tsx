import { UserAvatar } from '@/components/accounts/user-avatar';
import { Pressable } from '@/components/ui/pressable';
import { useAuthStore } from '@/stores/auth-store';

/** The signed-in user's avatar as a header button. `label` is the accessible name. */
export function AccountButton({ label, onPress }: { label: string; onPress: () => void }) {
  const user = useAuthStore((state) => state.user);
  if (!user) return null;

  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className="-mx-0.5 h-11 w-11 items-center justify-center rounded-full"
    >
      <UserAvatar displayName={user.displayName} avatarUrl={user.avatarUrl} />
    </Pressable>
  );
}
