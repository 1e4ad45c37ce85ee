import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldForm } from '@/components/fields/field-form';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { InlineIcon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { CameraRecoveryContext, useCameraRecovery } from '@/hooks/attachments/use-camera-recovery';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';
import type { FieldDef } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { triggerHaptic } from '@/lib/platform/haptics';
import type { Draft } from '@/lib/sync/drafts';
import { deleteSubmittedDraft, saveDraft } from '@/stores/draft-store';

type RecordFormProps<Result> = {
  title: string;
  overline?: string;
  notice?: ReactNode;
  draftId: string;
  /** The form version and the first values. It is stored with the current values on every keystroke. */
  initialDraft: Draft;
  fields: FieldDef[];
  readOnlyKeys?: string[];
  submitLabel: string;
  /** Queues the change. If it rejects, the form stays open with its values. */
  storeValues: (values: FieldValues) => Promise<Result>;
  onStored: (result: Result) => void;
};

function DraftIndicator() {
  const { t } = useTranslation('records');
  return (
    <View className="flex-row items-center gap-1">
      <InlineIcon name="check" size={16} tone="muted" />
      <Text variant="meta" tone="muted">
        {t('form.draftSaved')}
      </Text>
    </View>
  );
}

export function RecordForm<Result>(props: RecordFormProps<Result>) {
  const { title, overline, notice, draftId, initialDraft, fields, readOnlyKeys, submitLabel, storeValues, onStored } =
    props;
  const { t } = useTranslation(['records', 'common']);
  const [storageStatus, setStorageStatus] = useState<'untouched' | 'saved' | 'failed'>('untouched');
  const { allowNavigation } = useUnsavedChangesGuard(storageStatus === 'failed');

  const form = useFieldForm({
    fields,
    initialValues: initialDraft.values,
    onValuesChange(values) {
      saveDraft(draftId, { ...initialDraft, values }).then(
        () => setStorageStatus('saved'),
        () => setStorageStatus('failed'),
      );
    },
  });
  const prepareRecovery = useCameraRecovery(draftId, () => ({ ...initialDraft, values: form.getValues() }));

  async function submitValues(values: FieldValues) {
    try {
      const result = await storeValues(values);
      deleteSubmittedDraft(draftId);
      triggerHaptic('success');
      allowNavigation();
      onStored(result);
    } catch {
      triggerHaptic('error');
      setStorageStatus('failed');
    }
  }

  return (
    <Screen
      back={{ label: t('common:actions.cancel'), fallbackHref: '/records' }}
      actions={storageStatus === 'saved' && <DraftIndicator />}
      overline={overline}
      title={title}
      footer={
        <>
          {storageStatus === 'failed' && <Banner tone="danger" message={t('notStored')} />}
          <Button label={submitLabel} onPress={() => form.submit(submitValues)} />
        </>
      }
    >
      {notice}
      <CameraRecoveryContext value={prepareRecovery}>
        <FieldForm form={form} fields={fields} readOnlyKeys={readOnlyKeys} />
      </CameraRecoveryContext>
    </Screen>
  );
}
