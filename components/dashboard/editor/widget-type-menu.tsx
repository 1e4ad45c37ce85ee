import { useTranslation } from 'react-i18next';

import { WIDGET_TYPES, WIDGET_VIEWS } from '@/components/dashboard/widgets/widget-card';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { createWidgetDraft, type WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { createId } from '@/lib/platform/ids';

type WidgetTypeMenuProps = { isOpen: boolean; onClose: () => void; onSelect: (draft: WidgetDraft) => void };

export function WidgetTypeMenu({ onSelect, ...sheetProps }: WidgetTypeMenuProps) {
  const { t } = useTranslation('dashboard');
  const workspaceId = useSnapshot().workspace.id;

  return (
    <MenuSheet
      title={t('editor.chooseType')}
      actions={WIDGET_TYPES.map((type) => ({
        label: t(`types.${type}.name`),
        description: t(`types.${type}.description`),
        icon: WIDGET_VIEWS[type].icon,
        onPress: () => onSelect(createWidgetDraft(createId(), workspaceId, type)),
      }))}
      {...sheetProps}
    />
  );
}
