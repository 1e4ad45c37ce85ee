import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldForm } from '@/components/fields/field-form';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { Sheet } from '@/components/ui/sheets/sheet';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useFieldForm, type FieldFormController } from '@/hooks/fields/use-field-form';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Process } from '@/lib/api/generated';
import { listRestrictableRoles } from '@/lib/designer/form-design';
import { getHiddenKeys, getHiddenRoleIds, listDefinitions } from '@/lib/designer/form-draft';
import { redactForm } from '@/lib/fields/rules/redaction';
import { getDefaultValues } from '@/lib/fields/values';
import { triggerHaptic } from '@/lib/platform/haptics';
import { getStepOnlyKeys } from '@/lib/snapshots/lookups';
import { showToast } from '@/stores/toast-store';

type PreviewProps = { process: Process; editor: FormEditor };

/** Mounted only while the sheet is open, so that every preview starts with the default values. */
function PreviewForm({ process, editor, ref }: PreviewProps & { ref: Ref<FieldFormController> }) {
  const { t } = useTranslation('designer');
  const snapshot = useSnapshot();
  const { draft, design } = editor;
  const roles = listRestrictableRoles(snapshot.roles, design);
  const [roleId, setRoleId] = useState(roles[0]?.id);

  const hasHiddenFields = draft.fields.some((field) => getHiddenRoleIds(field, design).length > 0);
  const stepOnlyKeys = getStepOnlyKeys(snapshot, process.currentWorkflowVersionId);
  const visibleFields = redactForm(listDefinitions(draft), roleId ? getHiddenKeys(draft, design, roleId) : []);
  const fields = visibleFields.filter(({ key }) => !stepOnlyKeys.includes(key));
  const initialValues = getDefaultValues(listDefinitions(draft), snapshot.currentMember.userId);
  const form = useFieldForm({ fields, initialValues, isTemporary: true });
  useImperativeHandle(ref, () => form);

  return (
    <>
      {hasHiddenFields && (
        <FieldFrame label={t('preview.role')}>
          <ChipRow>
            {roles.map((role) => (
              <Chip
                key={role.id}
                role="radio"
                label={role.name}
                isSelected={role.id === roleId}
                onPress={() => setRoleId(role.id)}
              />
            ))}
          </ChipRow>
          <Divider className="mb-1 mt-2.5" />
        </FieldFrame>
      )}
      <FieldForm form={form} fields={fields} />
    </>
  );
}

type PreviewSheetProps = PreviewProps & { isOpen: boolean; onClose: () => void };

export function PreviewSheet({ process, editor, isOpen, onClose }: PreviewSheetProps) {
  const { t } = useTranslation(['designer', 'common']);
  const formRef = useRef<FieldFormController>(null);

  function reportValidForm() {
    triggerHaptic('success');
    showToast({ message: t('preview.valid') });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('preview.title')}
      subtitle={t('preview.subtitle')}
      footer={
        <View className="flex-row gap-2 pt-2">
          <Button variant="neutral" label={t('common:actions.close')} onPress={onClose} className="flex-1" />
          <Button
            label={t('preview.submit')}
            onPress={() => formRef.current?.submit(reportValidForm)}
            className="flex-1"
          />
        </View>
      }
    >
      <PreviewForm process={process} ref={formRef} editor={editor} />
    </Sheet>
  );
}
