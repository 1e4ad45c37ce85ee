import { useTranslation } from 'react-i18next';

import { WIDGET_TYPES, WIDGET_VIEWS } from '@/components/dashboard/widgets/widget-card';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { buildCoverageSettings, listCoverableTables } from '@/lib/dashboard/coverage';
import { createWidgetDraft, type WidgetDraft, type WidgetType } from '@/lib/dashboard/widget-drafts';
import { createId } from '@/lib/platform/ids';

type WidgetTypeMenuProps = { isOpen: boolean; onClose: () => void; onSelect: (draft: WidgetDraft) => void };

export function WidgetTypeMenu({ onSelect, ...sheetProps }: WidgetTypeMenuProps) {
  const { t } = useTranslation('dashboard');
  const snapshot = useSnapshot();
  const coverableTable = listCoverableTables(snapshot).at(0);

  function selectType(type: WidgetType) {
    const draft = createWidgetDraft(createId(), snapshot.workspace.id, type);
    const settings = type === 'coverage' && coverableTable && buildCoverageSettings(snapshot, coverableTable.id);
    onSelect({ ...draft, ...settings });
  }

  return (
    <MenuSheet
      title={t('editor.chooseType')}
      actions={WIDGET_TYPES.filter((type) => type !== 'coverage' || coverableTable).map((type) => ({
        label: t(`types.${type}.name`),
        description: t(`types.${type}.description`),
        icon: WIDGET_VIEWS[type].icon,
        onPress: () => selectType(type),
      }))}
      {...sheetProps}
    />
  );
}
