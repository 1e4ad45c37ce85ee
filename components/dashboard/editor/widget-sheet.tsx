import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageOptions } from '@/components/dashboard/editor/coverage-options';
import { WidgetOptions } from '@/components/dashboard/editor/widget-options';
import { WidgetCard } from '@/components/dashboard/widgets/widget-card';
import { Banner } from '@/components/ui/feedback/banner';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { TextField } from '@/components/ui/inputs/text-field';
import { SectionCaption } from '@/components/ui/section-caption';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useWidgetPreview } from '@/hooks/dashboard/use-dashboard';
import type { SheetDraft } from '@/hooks/ui/sheets/use-sheet-draft';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { getDefaultTitle } from '@/lib/dashboard/widget-labels';

const MAX_TITLE_LENGTH = 60;

function WidgetPreview({ draft }: { draft: WidgetDraft }) {
  const { data: item, error, refetch } = useWidgetPreview(draft);

  if (error) return <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />;
  if (!item) return <Skeleton className="h-28 rounded-card" />;
  return (
    <View accessible style={styles.inert}>
      <WidgetCard item={{ ...item, widget: { ...item.widget, title: draft.title } }} />
    </View>
  );
}

export function WidgetSheet({ editor }: { editor: SheetDraft<WidgetDraft> }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const snapshot = useSnapshot();
  const { draft, changeDraft } = editor;
  const isNew = draft?.order === undefined;

  return (
    <Sheet
      isOpen={draft !== null}
      onClose={editor.requestClose}
      title={draft ? t(`types.${draft.type}.name`) : undefined}
      footer={<FormSubmit form={editor} label={t(isNew ? 'editor.addToDashboard' : 'common:actions.save')} />}
    >
      {draft && (
        <>
          <TextField
            label={t('editor.widgetTitle')}
            placeholder={getDefaultTitle(snapshot, draft)}
            maxLength={MAX_TITLE_LENGTH}
            enterKeyHint="done"
            value={draft.title ?? ''}
            onChangeText={(title) => changeDraft({ title: title || null })}
          />
          {draft.coverage && draft.processId ? (
            <CoverageOptions lookupTableId={draft.processId} coverage={draft.coverage} onChange={changeDraft} />
          ) : (
            <WidgetOptions draft={draft} onChange={changeDraft} />
          )}
          <View className="gap-2">
            <SectionCaption>{t('editor.preview')}</SectionCaption>
            <WidgetPreview draft={draft} />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'box-only' } });
