import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldForm } from '@/components/fields/field-form';
import { ProcessIcon } from '@/components/processes/process-icon';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { confirmDiscardChanges, useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';
import { SnapshotContext } from '@/hooks/workspaces/use-snapshot';
import type { PublicForm } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { getDefaultValues, type FieldValues } from '@/lib/fields/values';
import { createId } from '@/lib/platform/ids';
import { VISITOR_SNAPSHOT } from '@/lib/public-forms/visitor-snapshot';
import {
  deleteVisitorDraft,
  getSendErrorMessage,
  saveVisitorDraft,
  sendVisitorDraft,
} from '@/lib/public-forms/visitor-submission';
import { VISITOR_USER_ID } from '@/lib/snapshots/names';
import type { Draft } from '@/lib/sync/drafts';

type VisitorFormProps = {
  token: string;
  publicForm: PublicForm;
  /** Read on the first render only. */
  storedDraft: Draft | null;
  onSent: () => void;
  /** The form may have changed, or the link may have been revoked. */
  onRefused: () => void;
  onReset: () => void;
};

export function VisitorForm({ token, publicForm, storedDraft, onSent, onRefused, onReset }: VisitorFormProps) {
  const { t } = useTranslation('publicForms');
  const { formVersion, presetValues, workspaceName } = publicForm;
  const { fields } = formVersion;
  const [recordId] = useState(() => storedDraft?.recordId ?? createId());
  const [storageStatus, setStorageStatus] = useState<'untouched' | 'saved' | 'failed'>(
    storedDraft ? 'saved' : 'untouched',
  );
  const [uploadProgress, setUploadProgress] = useState<number>();
  useUnsavedChangesGuard(storageStatus === 'failed');

  const buildDraft = (values: FieldValues): Draft => ({ recordId, formVersionId: formVersion.id, values });

  const form = useFieldForm({
    fields,
    initialValues: { ...(storedDraft?.values ?? getDefaultValues(fields, VISITOR_USER_ID)), ...presetValues },
    onValuesChange(values) {
      saveVisitorDraft(token, buildDraft(values)).then(
        () => setStorageStatus('saved'),
        () => setStorageStatus('failed'),
      );
    },
  });

  const submission = useMutation({
    async mutationFn(values: FieldValues) {
      await sendVisitorDraft(token, fields, buildDraft(values), setUploadProgress);
      await deleteVisitorDraft(token, fields, values);
    },
    onSuccess: onSent,
    onError: () => void onRefused(),
    onSettled: () => setUploadProgress(undefined),
  });

  async function confirmReset() {
    if (!(await confirmDiscardChanges())) return;
    await deleteVisitorDraft(token, fields, form.getValues());
    onReset();
  }

  return (
    <Screen
      maxWidth="narrow"
      headerLeading={
        <View className="shrink flex-row items-center gap-2.5">
          <ProcessIcon process={publicForm} />
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {workspaceName}
          </Text>
        </View>
      }
      actions={
        storageStatus !== 'untouched' && (
          <Button
            variant="plain"
            size="compact"
            label={t('visitor.reset')}
            isDisabled={submission.isPending}
            onPress={confirmReset}
          />
        )
      }
      title={publicForm.name}
      subtitle={t('visitor.intro', { name: workspaceName })}
      footer={
        <>
          {submission.error && <Banner tone="danger" message={getSendErrorMessage(submission.error)} />}
          {uploadProgress !== undefined && <ProgressBar progress={uploadProgress} label={t('visitor.uploading')} />}
          <Button
            label={t('visitor.send')}
            isLoading={submission.isPending}
            onPress={() => form.submit(submission.mutate)}
          />
        </>
      }
    >
      {publicForm.label ? <Banner tone="accent" icon="place" message={publicForm.label} /> : null}
      <SnapshotContext value={VISITOR_SNAPSHOT}>
        <FieldForm form={form} fields={fields.filter(({ key }) => isBlank(presetValues[key]))} />
      </SnapshotContext>
    </Screen>
  );
}
