import { useQuery } from '@tanstack/react-query';

import { getAccount, type User } from '@/lib/api/generated';
import { setCurrentUser, useAuthStore } from '@/stores/auth-store';

/** Returns the stored user at once, and updates it with the changes that were made on another device. */
export function useAccount(): User | null {
  useQuery({
    queryKey: ['account'],
    async queryFn({ signal }) {
      const { data: user } = await getAccount({ signal });
      await setCurrentUser(user);
      return user;
    },
  });
  return useAuthStore((state) => state.user);
}
