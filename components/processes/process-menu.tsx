import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StartQrSheet } from '@/components/qr/codes/start-qr-sheet';
import { MenuSheet, type MenuAction } from '@/components/ui/sheets/menu-sheet';
import { useProcessMutation } from '@/hooks/processes/use-process-mutation';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { archiveProcess, duplicateProcess, restoreProcess, type Process } from '@/lib/api/generated';
import { buildCopyName } from '@/lib/processes/process-names';
import { showErrorToast, showToast, type Toast } from '@/stores/toast-store';

type ProcessMenuProps = {
  /** Null closes the menu. */
  process: Process | null;
  onClose: () => void;
  onEditDetails: (process: Process) => void;
};

export function ProcessMenu({ process, onClose, onEditDetails }: ProcessMenuProps) {
  const { t } = useTranslation(['processes', 'common', 'qr', 'imports', 'publicForms']);
  const { isAdmin } = useSnapshot().currentMember;
  const isOffline = !useIsOnline();
  const { openDesigner, openRecords, openImport, openPublicLinks } = useProcessNavigation();
  const { mutateAsync } = useProcessMutation();
  const [qrProcess, setQrProcess] = useState<Process | null>(null);

  function changeProcess(sendRequest: () => Promise<{ data: Process }>, successToast: Toast) {
    mutateAsync(sendRequest).then(() => showToast(successToast), showErrorToast);
  }

  function handleDuplicate({ id: processId, name: sourceName }: Process) {
    const name = buildCopyName(sourceName, t('menu.copySuffix'));
    changeProcess(() => duplicateProcess({ path: { processId }, body: { name } }), {
      message: t('menu.duplicated', { name }),
    });
  }

  function handleRestore({ id: processId, name }: Process) {
    changeProcess(() => restoreProcess({ path: { processId } }), { message: t('menu.restored', { name }) });
  }

  function handleArchive(target: Process) {
    changeProcess(() => archiveProcess({ path: { processId: target.id } }), {
      message: t('menu.archived', { name: target.name }),
      onUndo: () => handleRestore(target),
    });
  }

  function listActions(target: Process): MenuAction[] {
    return compact<MenuAction | false>([
      { icon: 'design-services', label: t('menu.design'), onPress: () => openDesigner(target) },
      target.currentWorkflowVersionId !== null && {
        icon: 'checklist',
        label: t('menu.records'),
        onPress: () => openRecords(target),
      },
      target.status === 'published' && {
        icon: 'qr-code-2',
        label: t('qr:code.button'),
        description: t('qr:code.startDescription'),
        onPress: () => setQrProcess(target),
      },
      target.status === 'published' && {
        icon: 'public',
        label: t('publicForms:title'),
        description: t('publicForms:menuDescription'),
        isDisabled: isOffline,
        onPress: () => openPublicLinks(target),
      },
      target.status === 'published' && {
        icon: 'upload-file',
        label: t('imports:menu.label'),
        description: t('imports:menu.description'),
        isDisabled: isOffline,
        onPress: () => openImport(target),
      },
      {
        icon: 'edit',
        label: t('common:actions.rename'),
        description: t('menu.details'),
        isDisabled: isOffline,
        onPress: () => onEditDetails(target),
      },
      isAdmin && {
        icon: 'content-copy',
        label: t('common:actions.duplicate'),
        description: t('menu.duplicateDescription'),
        isDisabled: isOffline,
        onPress: () => handleDuplicate(target),
      },
      target.status === 'archived'
        ? { icon: 'unarchive', label: t('menu.restore'), isDisabled: isOffline, onPress: () => handleRestore(target) }
        : {
            icon: 'archive',
            label: t('menu.archive'),
            description: t('menu.archiveDescription'),
            isDisabled: isOffline,
            onPress: () => handleArchive(target),
          },
    ]);
  }

  return (
    <>
      <MenuSheet
        isOpen={process !== null}
        onClose={onClose}
        title={process?.name ?? ''}
        subtitle={isOffline ? t('menu.offline') : undefined}
        actions={process ? listActions(process) : []}
      />
      <StartQrSheet process={qrProcess} onClose={() => setQrProcess(null)} />
    </>
  );
}
