import { useContext, useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormCanvas } from '@/components/designer/canvas/form-canvas';
import { DesignerContext } from '@/components/designer/designer-context';
import { DesignerScreen } from '@/components/designer/designer-screen';
import { AdvancedTypesMenu } from '@/components/designer/palette/advanced-types-menu';
import { DragPreview } from '@/components/designer/palette/drag-preview';
import { PaletteColumn } from '@/components/designer/palette/palette-column';
import { PaletteDock } from '@/components/designer/palette/palette-dock';
import { PropertiesPanel } from '@/components/designer/properties/properties-panel';
import { PropertiesSheet } from '@/components/designer/properties/properties-sheet';
import { HistorySheet } from '@/components/designer/sheets/history-sheet';
import { PreviewSheet } from '@/components/designer/sheets/preview-sheet';
import { SaveError } from '@/components/designer/sheets/save-error';
import { PublishButton } from '@/components/lookup-tables/publish-button';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { IconButton } from '@/components/ui/icon-button';
import { DeferredContent } from '@/components/ui/layout/deferred-content';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { useCanvasViewport } from '@/hooks/designer/use-canvas-viewport';
import { useFormEditor } from '@/hooks/designer/use-form-editor';
import { useFormSave } from '@/hooks/designer/use-form-save';
import { usePaletteDrag } from '@/hooks/designer/use-palette-drag';
import type { StoredDraft } from '@/hooks/designer/use-stored-draft';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import type { FormDesign, Process } from '@/lib/api/generated';
import type { FormDraft } from '@/lib/designer/form-draft';

export type FormDesignerHandle = { saveDraft: () => Promise<boolean> };

export type FormDesignerProps = {
  ref: Ref<FormDesignerHandle>;
  process: Process;
  design: FormDesign;
  storedDraft: StoredDraft<FormDraft>;
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
};

export function FormDesigner({ ref, process, design, storedDraft, onUnsavedChange }: FormDesignerProps) {
  const { t } = useTranslation(['designer', 'common']);
  const designer = useContext(DesignerContext);
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const hasColumns = useIsWideLayout() && !isLargeText;
  const editor = useFormEditor(design, storedDraft);
  const { checkDraft, saveDraft, isSaving, saveError, clearSaveError } = useFormSave(process, editor);
  const viewport = useCanvasViewport(editor.draft.fields);
  const drag = usePaletteDrag(viewport, editor.addField);
  const [openSheet, setOpenSheet] = useState<'preview' | 'history' | 'advancedTypes' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const paletteProps = { drag, onAdd: editor.addField, onOpenMenu: () => setOpenSheet('advancedTypes') };

  useImperativeHandle(ref, () => ({ saveDraft }));
  useEffect(() => onUnsavedChange(editor.hasChanges), [editor.hasChanges, onUnsavedChange]);

  const canvasFooter = (
    <View className="min-h-16 gap-1 pb-4 pt-1">
      {process.isLookupTable && !editor.hasChanges && <PublishButton table={process} />}
      {!process.isLookupTable && process.status === 'draft' && !editor.hasChanges && (
        <Button variant="tinted" label={t('canvas.nextStep')} onPress={() => designer?.selectTab('workflow')} />
      )}
      {design.formVersion && (
        <Button
          variant="plain"
          size="compact"
          icon="history"
          label={t('history.title')}
          onPress={() => setOpenSheet('history')}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <DeferredContent isDeferred={!hasColumns && editor.selectedField !== undefined}>
        <DesignerScreen
          process={process}
          hasUnsavedChanges={editor.hasChanges}
          onDiscard={() => storedDraft.storeDraft(null)}
          isScrollable={false}
          maxWidth="wide"
          actions={
            <>
              <IconButton
                icon="visibility"
                label={t('preview.title')}
                isDisabled={editor.draft.fields.length === 0}
                onPress={() => checkDraft() && setOpenSheet('preview')}
              />
              <Button
                size="pill"
                label={t('common:actions.save')}
                isDisabled={!editor.hasChanges || editor.draft.fields.length === 0}
                isLoading={isSaving}
                onPress={saveDraft}
              />
            </>
          }
        >
          {!isOnline && !saveError && (
            <FontScaleLimit>
              <Banner tone="neutral" message={t('offline.cannotSave')} />
            </FontScaleLimit>
          )}
          <SaveError error={saveError} editor={editor} onRetry={saveDraft} onClose={clearSaveError} />
          <View className={hasColumns ? 'flex-1 flex-row gap-4' : 'flex-1'}>
            {hasColumns && <PaletteColumn {...paletteProps} />}
            <FormCanvas editor={editor} viewport={viewport} dropIndex={drag.dropIndex} footer={canvasFooter} />
            {hasColumns ? <PropertiesPanel process={process} editor={editor} /> : <PaletteDock {...paletteProps} />}
          </View>
        </DesignerScreen>
      </DeferredContent>
      {drag.draggedType && <DragPreview type={drag.draggedType} pointer={drag.pointer} />}
      {!hasColumns && <PropertiesSheet process={process} editor={editor} />}
      <AdvancedTypesMenu editor={editor} isOpen={openSheet === 'advancedTypes'} onClose={closeSheet} />
      <PreviewSheet process={process} editor={editor} isOpen={openSheet === 'preview'} onClose={closeSheet} />
      <HistorySheet processId={process.id} editor={editor} isOpen={openSheet === 'history'} onClose={closeSheet} />
    </View>
  );
}
