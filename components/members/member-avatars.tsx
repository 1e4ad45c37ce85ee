import { View } from 'react-native';

import { UserAvatar } from '@/components/accounts/user-avatar';
import type { MemberProfile } from '@/lib/api/generated';

export function MemberAvatars({ members, maxCount }: { members: readonly MemberProfile[]; maxCount: number }) {
  if (members.length === 0) return null;

  return (
    <View className="flex-row gap-0.5">
      {members.slice(0, maxCount).map(({ userId, displayName, avatarUrl }) => (
        <UserAvatar key={userId} displayName={displayName} avatarUrl={avatarUrl} size="small" />
      ))}
    </View>
  );
}
