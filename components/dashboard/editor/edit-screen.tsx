import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WIDGET_VIEWS } from '@/components/dashboard/widgets/widget-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/layout/screen';
import { ListRow } from '@/components/ui/lists/list-row';
import { DragHandle, SortableList, type SortableItemInfo } from '@/components/ui/lists/sortable-list';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { Text } from '@/components/ui/text';
import type { ComputedWidget } from '@/hooks/dashboard/use-dashboard';
import { useWidgetCommands } from '@/hooks/dashboard/use-widget-commands';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { describeWidgetScope, getWidgetTitle } from '@/lib/dashboard/widget-labels';

type WidgetRowProps = SortableItemInfo<ComputedWidget> & { onConfigure: () => void; onRemove: () => void };

function WidgetRow({ item: { widget }, moveUp, moveDown, onConfigure, onRemove }: WidgetRowProps) {
  const { t } = useTranslation(['common', 'dashboard']);
  const snapshot = useSnapshot();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = getWidgetTitle(snapshot, widget);

  return (
    <Card className="flex-row items-center p-0 pl-2.5 pr-1.5">
      <DragHandle label={title} />
      <View className="flex-1 pl-2">
        <ListRow
          leading={<IconTile icon={WIDGET_VIEWS[widget.type].icon} />}
          title={title}
          subtitle={describeWidgetScope(snapshot, widget) || t('dashboard:allProcesses')}
          hasChevron={false}
          onPress={onConfigure}
          className="px-0 py-3"
        />
      </View>
      <IconButton
        variant="plain"
        icon="more-horiz"
        label={t('dashboard:editor.options', { title })}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={[
          { label: t('actions.edit'), icon: 'tune', onPress: onConfigure },
          { label: t('actions.moveUp'), icon: 'arrow-upward', isDisabled: !moveUp, onPress: () => moveUp?.() },
          { label: t('actions.moveDown'), icon: 'arrow-downward', isDisabled: !moveDown, onPress: () => moveDown?.() },
          { label: t('actions.remove'), icon: 'delete', isDestructive: true, onPress: onRemove },
        ]}
      />
    </Card>
  );
}

type EditScreenProps = {
  items: ComputedWidget[];
  onAddWidget: () => void;
  onConfigure: (widget: WidgetDraft) => void;
  onDone: () => void;
};

export function EditScreen({ items, onAddWidget, onConfigure, onDone }: EditScreenProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { removeWidget, reorderWidgets } = useWidgetCommands();
  useBackButton(onDone);

  return (
    <Screen
      title={t('editor.title')}
      actions={<Button size="pill" label={t('common:actions.done')} onPress={onDone} />}
      isScrollable={false}
    >
      <Text variant="secondary" tone="muted">
        {t('editor.hint')}
      </Text>
      <Button variant="tinted" icon="add" label={t('editor.add')} onPress={onAddWidget} />
      <SortableList
        items={items}
        getKey={({ widget }) => widget.id}
        onReorder={reorderWidgets}
        renderItem={(row) => (
          <WidgetRow
            {...row}
            onConfigure={() => onConfigure(row.item.widget)}
            onRemove={() => removeWidget(row.item.widget)}
          />
        )}
      />
    </Screen>
  );
}
