import { useTranslation } from 'react-i18next';

import { FieldForm } from '@/components/fields/field-form';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { RolePreview } from '@/lib/api/generated';
import { getDefaultValues } from '@/lib/fields/values';

export function FormPreview({ preview, roleName }: { preview: RolePreview; roleName: string }) {
  const { t } = useTranslation('security');
  const { userId } = useSnapshot().currentMember;
  const fields = preview.formVersion?.fields ?? [];
  const form = useFieldForm({ fields, initialValues: getDefaultValues(fields, userId), isTemporary: true });

  if (fields.length > 0) return <FieldForm form={form} fields={fields} />;
  return (
    <EmptyState
      icon="edit-off"
      tone="neutral"
      title={t('preview.cannotCreateTitle')}
      message={preview.access.create ? t('preview.noFields') : t('preview.cannotCreateMessage', { role: roleName })}
    />
  );
}
