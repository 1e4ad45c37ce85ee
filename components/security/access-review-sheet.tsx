import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessReviewList } from '@/components/security/permissions/access-review-list';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useAccessReview } from '@/hooks/security/use-security-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { RolePermission } from '@/lib/api/generated';
import { findProcess } from '@/lib/snapshots/lookups';

type AccessReviewSheetProps = {
  processId: string;
  isOpen: boolean;
  isPublishing: boolean;
  onClose: () => void;
  /** Receives the permissions that are proposed or edited, for the body of the publish request. */
  onConfirm: (permissions: RolePermission[]) => void;
};

/** Reviews access for the workflow draft as it is saved on the server, so save the draft before opening this. */
export function AccessReviewSheet({ processId, isOpen, isPublishing, onClose, onConfirm }: AccessReviewSheetProps) {
  const { t } = useTranslation('security');
  const proposalKey = findProcess(useSnapshot(), processId)?.isLookupTable
    ? 'review.proposedForList'
    : 'review.proposed';
  const review = useAccessReview(processId, isOpen);
  const [editsByRoleId, setEditsByRoleId] = useState<Record<string, RolePermission>>();
  if (!isOpen && editsByRoleId) setEditsByRoleId(undefined);

  const editedEntries = (review.data ?? []).map((entry) => {
    const permission = editsByRoleId?.[entry.permission.roleId];
    return permission ? { ...entry, permission, isProposed: true } : entry;
  });
  const changedPermissions = editedEntries.filter((entry) => entry.isProposed).map((entry) => entry.permission);
  const hasProposal = review.data?.some((entry) => entry.isProposed);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('review.title')}
      subtitle={review.data && t(hasProposal ? proposalKey : 'review.unchanged')}
      footer={
        <Button
          label={t('review.confirm')}
          isLoading={isPublishing}
          isDisabled={!review.isSuccess || review.isPlaceholderData}
          onPress={() => onConfirm(changedPermissions)}
        />
      }
    >
      <QueryContent query={review}>
        {() => (
          <AccessReviewList
            processId={processId}
            entries={editedEntries}
            onChange={(permission) => setEditsByRoleId({ ...editsByRoleId, [permission.roleId]: permission })}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
