import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessReviewSheet } from '@/components/security/access-review-sheet';
import { Button } from '@/components/ui/button';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { publishWorkflow, type Process, type RolePermission } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showErrorToast, showToast } from '@/stores/toast-store';
import { refreshSnapshot } from '@/stores/workspace-store';

/** The step after saving the form of a lookup table: Publish for a draft, and its records afterwards. */
export function PublishButton({ table }: { table: Process }) {
  const { t } = useTranslation(['lists', 'workflows']);
  const { openRecords } = useProcessNavigation();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const closeReview = () => setIsReviewOpen(false);

  const publication = useMutation({
    async mutationFn(permissions: RolePermission[]) {
      const formVersionId = table.currentFormVersionId ?? undefined;
      await publishWorkflow({ path: { processId: table.id }, body: { formVersionId, permissions } });
      await refreshSnapshot();
    },
    onSuccess() {
      triggerHaptic('success');
      showToast({ message: t('workflows:publishing.success', { name: table.name }) });
    },
    onError: showErrorToast,
    onSettled: closeReview,
  });

  return (
    <>
      {table.status === 'draft' ? (
        <Button
          label={t('designer.publish')}
          isDisabled={!table.currentFormVersionId}
          onPress={() => setIsReviewOpen(true)}
        />
      ) : (
        <Button variant="tinted" label={t('designer.open')} onPress={() => openRecords(table)} />
      )}
      <AccessReviewSheet
        processId={table.id}
        isOpen={isReviewOpen}
        isPublishing={publication.isPending}
        onClose={closeReview}
        onConfirm={publication.mutate}
      />
    </>
  );
}
