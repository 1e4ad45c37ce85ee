import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldValueList } from '@/components/fields/field-value-list';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import type { RolePreview } from '@/lib/api/generated';

function OperationRow({ title, isAllowed }: { title: string; isAllowed: boolean }) {
  const { t } = useTranslation('security');

  return (
    <ListRow
      title={title}
      trailing={<Badge tone={isAllowed ? 'success' : 'neutral'} label={t(isAllowed ? 'preview.yes' : 'preview.no')} />}
    />
  );
}

export function RecordPreview({ preview, roleName }: { preview: RolePreview; roleName: string }) {
  const { t } = useTranslation('security');

  if (preview.access.read === 'none') {
    const message = t('preview.cannotReadMessage', { role: roleName });
    return <EmptyState icon="lock" tone="neutral" title={t('preview.cannotReadTitle')} message={message} />;
  }
  if (!preview.recordPreview) {
    return <EmptyState icon="inbox" title={t('preview.noRecordsTitle')} message={t('preview.noRecordsMessage')} />;
  }
  const { record, formVersion, canAct, canEdit, canDelete } = preview.recordPreview;

  return (
    <>
      <View className="gap-2">
        <SectionCaption>{record.recordNumber}</SectionCaption>
        <FieldValueList
          fields={formVersion.fields}
          values={record.values}
          changedKeys={record.changedAfterApprovalKeys}
        />
        <Text variant="meta" tone="muted" className="px-3.5">
          {t(preview.access.read === 'own' ? 'preview.latestOwnRecord' : 'preview.latestRecord')}
        </Text>
      </View>
      <ListGroup caption={t('preview.abilities')}>
        <OperationRow title={t('preview.act')} isAllowed={canAct} />
        <OperationRow title={t('preview.edit')} isAllowed={canEdit} />
        <OperationRow title={t('preview.delete')} isAllowed={canDelete} />
      </ListGroup>
    </>
  );
}
