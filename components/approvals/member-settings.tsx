import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DelegationSheet } from '@/components/approvals/delegation-sheet';
import { MemberSelectRow } from '@/components/members/member-select-row';
import { Banner } from '@/components/ui/feedback/banner';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useDelegationSummary } from '@/hooks/approvals/use-delegation-summary';
import { useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { changeMemberManager, type Membership } from '@/lib/api/generated';
import { findMember } from '@/lib/snapshots/lookups';

/** A member's manager, which is saved as soon as it is chosen, and their delegation period. */
export function MemberSettings({ member: { id: membershipId, userId } }: { member: Membership }) {
  const { t } = useTranslation('approvals');
  const savedManagerId = findMember(useSnapshot(), userId)?.managerId;
  const delegationSummary = useDelegationSummary(userId);
  const [isDelegationOpen, setIsDelegationOpen] = useState(false);
  const managerChange = useSecurityMutation((managerId: string | null) =>
    changeMemberManager({ path: { membershipId }, body: { managerId } }),
  );

  return (
    <>
      <ListGroup footnote={t('manager.help')}>
        <MemberSelectRow
          label={t('manager.label')}
          value={managerChange.isPending ? managerChange.variables : savedManagerId}
          excludedUserId={userId}
          onChange={managerChange.mutate}
        />
        <ListRow title={t('delegation.title')} subtitle={delegationSummary} onPress={() => setIsDelegationOpen(true)} />
      </ListGroup>
      {managerChange.error && <Banner tone="danger" message={getErrorMessage(managerChange.error)} />}
      <DelegationSheet userId={userId} isOpen={isDelegationOpen} onClose={() => setIsDelegationOpen(false)} />
    </>
  );
}
