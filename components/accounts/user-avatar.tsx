import { useMemo, type ComponentProps } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { getApiOrigin } from '@/lib/api/base-url';
import type { User } from '@/lib/api/generated';
import { getAuthorizationHeaders } from '@/stores/auth-store';

type UserAvatarProps = Pick<User, 'displayName' | 'avatarUrl'> & Pick<ComponentProps<typeof Avatar>, 'size'>;

export function UserAvatar({ displayName, avatarUrl, size }: UserAvatarProps) {
  // On the web, expo-image downloads a source with headers again whenever the object's identity changes.
  const source = useMemo(
    () => avatarUrl && { uri: `${getApiOrigin()}${avatarUrl}`, headers: getAuthorizationHeaders() },
    [avatarUrl],
  );

  return <Avatar name={displayName} source={source} size={size} />;
}
