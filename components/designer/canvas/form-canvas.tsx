import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldCard } from '@/components/designer/canvas/field-card';
import { IconTile } from '@/components/ui/icon-tile';
import { SortableList, type SortableItemInfo } from '@/components/ui/lists/sortable-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { ROW_GAP } from '@/constants/layout';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';
import type { CanvasViewport } from '@/hooks/designer/use-canvas-viewport';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getSectionHeading } from '@/lib/designer/draft-sections';
import { getHiddenKeys, listDefinitions, type DraftField } from '@/lib/designer/form-draft';
import { mergeClassNames } from '@/lib/ui/class-names';

const DROP_INDICATOR_CLASS_NAME = 'mb-2 rounded-card border-[1.5px] border-dashed border-primary bg-accent-tint';

const MAX_NAMED_ROLE_COUNT = 2;

function EmptyCanvas({ isDropTarget }: { isDropTarget: boolean }) {
  const { t } = useTranslation('designer');

  return (
    <View
      className={mergeClassNames(
        DROP_INDICATOR_CLASS_NAME,
        'mb-4 flex-1 items-center justify-center gap-1 overflow-hidden p-4',
        !isDropTarget && 'border-border bg-transparent',
      )}
    >
      <IconTile icon="touch-app" size="large" className="mb-2" />
      <Text variant="bodyStrong" className="text-center">
        {t('canvas.emptyTitle')}
      </Text>
      <Text variant="secondary" tone="muted" className="text-center">
        {t('canvas.emptyMessage')}
      </Text>
    </View>
  );
}

type FormCanvasProps = {
  editor: FormEditor;
  viewport: CanvasViewport;
  /** The index at which the field that is dragged from the palette would be inserted. */
  dropIndex: number | null;
  footer: ReactNode;
};

export function FormCanvas({ editor, viewport, dropIndex, footer }: FormCanvasProps) {
  const { t } = useTranslation('designer');
  const snapshot = useSnapshot();
  const { draft, selectedField } = editor;
  const { attachContainer, attachList } = viewport;
  const describeCondition = useDescribeCondition(listDefinitions(draft));
  const roles = snapshot.roles.map(({ id, name }) => ({ name, hiddenKeys: getHiddenKeys(draft, editor.design, id) }));
  const dropIndicator = <View className={mergeClassNames(DROP_INDICATOR_CLASS_NAME, 'h-[58px]')} />;

  function revealSelectedField() {
    if (selectedField && dropIndex === null) viewport.scrollRowIntoView(draft.fields.indexOf(selectedField));
  }

  const handleSelectionChange = useEffectEvent(revealSelectedField);
  useEffect(() => handleSelectionChange(), [selectedField?.id]);

  function renderField({ item: field }: SortableItemInfo<DraftField>) {
    const hiddenRoleNames = roles
      .filter(({ hiddenKeys }) => hiddenKeys.includes(field.definition.key))
      .map(({ name }) => name);
    const heading = getSectionHeading(draft, draft.fields.indexOf(field));
    return (
      <>
        {dropIndex === draft.fields.indexOf(field) && dropIndicator}
        <View onLayout={(event) => viewport.setRowHeight(field.id, event.nativeEvent.layout.height + ROW_GAP)}>
          {heading ? <SectionCaption className="pb-2">{heading}</SectionCaption> : null}
          <FieldCard
            field={field}
            hiddenRoleNames={
              hiddenRoleNames.length > MAX_NAMED_ROLE_COUNT
                ? t('canvas.roleCount', { roleCount: hiddenRoleNames.length })
                : hiddenRoleNames.sort().join(', ')
            }
            conditionText={describeCondition({ expression: field.definition.visibilityExpression })}
            error={Object.values(editor.errorsByFieldId.get(field.id) ?? {})[0]}
            isTitle={field.id === draft.titleFieldId}
            isSelected={field === selectedField}
            onSelect={editor.selectField}
          />
        </View>
      </>
    );
  }

  return (
    <View ref={attachContainer} role="group" aria-label={t('canvas.label')} collapsable={false} className="flex-1">
      {draft.fields.length === 0 ? (
        <EmptyCanvas isDropTarget={dropIndex !== null} />
      ) : (
        <SortableList
          ref={attachList}
          items={draft.fields}
          isDeferred={Boolean(selectedField)}
          getKey={(field) => field.id}
          renderItem={renderField}
          renderPlaceholder={() => <View className={mergeClassNames(DROP_INDICATOR_CLASS_NAME, 'mx-4 flex-1')} />}
          onReorder={(_fields, { fromIndex, toIndex }) => editor.moveField(fromIndex, toIndex)}
          onScrollOffsetChange={viewport.setScrollOffset}
          onContentSizeChange={revealSelectedField}
          ListFooterComponent={
            <>
              {dropIndex === draft.fields.length && dropIndicator}
              {footer}
            </>
          }
        />
      )}
    </View>
  );
}
