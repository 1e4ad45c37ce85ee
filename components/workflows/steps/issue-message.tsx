import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIcon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { isBlocking, type DescribedIssue } from '@/lib/workflows/issues';

/** A validation issue of a step. For a role without members, the owner can press it to create an invite. */
export function IssueMessage({ issue, onInvite }: { issue: DescribedIssue; onInvite: (roleId?: string) => void }) {
  const { t } = useTranslation('security');
  const canInvite = useSnapshot().currentMember.isOwner && issue.code === 'roleWithoutMembers';
  const tone = isBlocking(issue) ? 'danger' : 'warning';

  const content = (
    <View className="flex-row gap-1.5 pb-1.5">
      <View className="pt-0.5">
        <InlineIcon name={isBlocking(issue) ? 'error' : 'info'} size={14} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="meta" tone={tone} className="font-medium">
          {issue.message}
        </Text>
        {canInvite && (
          <Text variant="meta" tone="accent" className="font-semibold">
            {t('invites.new')}
          </Text>
        )}
      </View>
    </View>
  );

  if (!canInvite) return content;
  return <Pressable onPress={() => onInvite(issue.parameters.roleId)}>{content}</Pressable>;
}
