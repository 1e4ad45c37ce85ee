import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/accounts/user-avatar';
import { InviteList } from '@/components/members/invite-list';
import { MemberSheet } from '@/components/members/member-sheet';
import { Badge } from '@/components/ui/badge';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { SearchField } from '@/components/ui/inputs/search-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { useMembersAndInvites } from '@/hooks/members/use-members-and-invites';
import { refreshSecurityData } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Membership } from '@/lib/api/generated';
import { filterMembers } from '@/lib/members/filter-members';
import { getRoleName } from '@/lib/snapshots/names';

const MIN_SEARCHABLE_MEMBER_COUNT = 8;

function MemberRow({ member, onPress }: { member: Membership; onPress: () => void }) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const { userId, displayName, avatarUrl } = member;
  const isOwner = userId === snapshot.workspace.ownerId;

  return (
    <ListGroup>
      <ListRow
        leading={<UserAvatar displayName={displayName} avatarUrl={avatarUrl} />}
        title={userId === snapshot.currentMember.userId ? t('members.you', { name: displayName }) : displayName}
        subtitle={getRoleName(snapshot, member.roleId)}
        trailing={isOwner && <Badge tone="accent" label={t('members.owner')} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function MemberList() {
  const { t } = useTranslation(['security', 'common']);
  const snapshot = useSnapshot();
  const membersQuery = useMembersAndInvites();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<{ member: Membership; isOpen: boolean }>();
  const members = membersQuery.data?.members ?? [];
  const matchingMembers = filterMembers(snapshot, members, searchText);

  function getFootnote(): string | null {
    if (matchingMembers.length === 0) return t('common:field.noMatches');
    if (!snapshot.currentMember.isOwner) return t('members.onlyOwnerInvites');
    return members.length === 1 ? t('members.inviteHint') : null;
  }

  return (
    <QueryContent query={membersQuery}>
      {({ invites }) => (
        <>
          {(members.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
            <SearchField placeholder={t('members.search')} value={searchText} onChangeText={setSearchText} />
          )}
          <VirtualList
            data={matchingMembers}
            keyExtractor={(member) => member.id}
            onRefresh={refreshSecurityData}
            renderItem={({ item: member }) => (
              <MemberRow member={member} onPress={() => setSheet({ member, isOpen: true })} />
            )}
            ListHeaderComponent={
              <View className="gap-3 pb-2">
                {searchText === '' && <InviteList invites={invites} />}
                <SectionCaption>{t('roles.memberCount', { count: matchingMembers.length })}</SectionCaption>
              </View>
            }
            ListFooterComponent={
              <Text variant="meta" tone="muted" className="px-3.5 pt-2">
                {getFootnote()}
              </Text>
            }
          />
          {sheet && <MemberSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
        </>
      )}
    </QueryContent>
  );
}
