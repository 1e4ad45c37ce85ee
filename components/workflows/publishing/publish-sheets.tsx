import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignerContext } from '@/components/designer/designer-context';
import { AccessReviewSheet } from '@/components/security/access-review-sheet';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { ReplaySheet } from '@/components/workflows/publishing/replay-sheet';
import type { usePublishFlow } from '@/hooks/workflows/use-publish-flow';

/** The sheets between a press on Publish and the request, in order. */
export function PublishSheets({ flow: { preparation, publication } }: { flow: ReturnType<typeof usePublishFlow> }) {
  const { t } = useTranslation('workflows', { keyPrefix: 'publishing.unsavedForm' });
  const designer = useContext(DesignerContext);
  const { process, sheet, openSheet, closeSheet } = useEditorContext();
  const openSheetType = sheet.isOpen ? sheet.request?.type : undefined;
  const replay = preparation.data?.replay;

  return (
    <>
      <MenuSheet
        isOpen={openSheetType === 'unsavedForm'}
        onClose={closeSheet}
        title={t('title')}
        actions={[
          {
            icon: 'save',
            label: t('save'),
            description: t('saveHelp'),
            onPress: () => preparation.mutate(designer?.saveForm),
          },
          {
            icon: 'account-tree',
            label: t('skip'),
            description: t('skipHelp'),
            onPress: () => preparation.mutate(undefined),
          },
        ]}
      />
      {replay && (
        <ReplaySheet
          isOpen={openSheetType === 'replay'}
          replay={replay}
          onContinue={() => openSheet({ type: 'accessReview' })}
        />
      )}
      <AccessReviewSheet
        processId={process.id}
        isOpen={openSheetType === 'accessReview'}
        isPublishing={publication.isPending}
        onClose={closeSheet}
        onConfirm={(permissions) => publication.mutate(permissions)}
      />
    </>
  );
}
