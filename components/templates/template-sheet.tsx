import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateContents } from '@/components/templates/template-contents';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useProcessMutation } from '@/hooks/processes/use-process-mutation';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { createProcessFromTemplate, type Template, type TemplateGallery } from '@/lib/api/generated';

type TemplateSheetProps = Pick<TemplateGallery, 'rolesByKey'> & {
  /** Null closes the sheet. */
  template: Template | null;
  onClose: () => void;
};

export function TemplateSheet({ template, rolesByKey, onClose }: TemplateSheetProps) {
  const { t } = useTranslation(['processes', 'dashboard']);
  const workspaceId = useSnapshot().workspace.id;
  const { openDesigner } = useProcessNavigation();
  const { mutate, isPending, error, reset: clearError } = useProcessMutation();
  const [addWidgets, setAddWidgets] = useState(true);

  function closeSheet() {
    clearError();
    onClose();
  }

  function createProcess(templateId: string) {
    mutate(() => createProcessFromTemplate({ body: { workspaceId, templateId, addWidgets } }), {
      onSuccess(process) {
        onClose();
        openDesigner(process, 'workflow');
      },
    });
  }

  return (
    <Sheet
      isOpen={template !== null}
      onClose={closeSheet}
      title={template?.name}
      subtitle={template?.description}
      footer={
        template && (
          <>
            {error && <Banner tone="danger" message={getErrorMessage(error)} />}
            <Button
              label={t('templates.use')}
              isLoading={isPending}
              onPress={() => createProcess(template.id)}
              className="mt-1"
            />
          </>
        )
      }
    >
      {template && <TemplateContents template={template} rolesByKey={rolesByKey} />}
      {template && (
        <ListGroup caption={t('dashboard:title')}>
          <SwitchRow
            title={t('dashboard:templateWidgets')}
            subtitle={[t('dashboard:types.myTasks.name'), ...template.widgets.map(({ title }) => title)].join(', ')}
            value={addWidgets}
            onChange={setAddWidgets}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
