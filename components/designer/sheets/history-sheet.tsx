import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef, FormVersion } from '@/lib/api/generated';
import { restoreVersion } from '@/lib/designer/draft-versions';
import { compareFields } from '@/lib/designer/field-comparison';
import { getMemberName } from '@/lib/snapshots/names';

const CHANGE_KINDS = [
  { kind: 'added', tone: 'success' },
  { kind: 'changed', tone: 'info' },
  { kind: 'removed', tone: 'danger' },
] as const;

function VersionChanges({ previousFields, fields }: { previousFields: FieldDef[]; fields: FieldDef[] }) {
  const { t } = useTranslation('designer');
  const changes = compareFields(previousFields, fields);
  const presentKinds = CHANGE_KINDS.filter(({ kind }) => changes[kind].length > 0);

  if (presentKinds.length === 0) return <Text variant="meta">{t('history.otherChanges')}</Text>;
  return presentKinds.map(({ kind, tone }) => (
    <Text key={kind} variant="meta" tone={tone} numberOfLines={3} className="font-medium">
      {t(`history.${kind}`, { labels: changes[kind].map((field) => field.label).join(', ') })}
    </Text>
  ));
}

type HistorySheetProps = { processId: string; editor: FormEditor; isOpen: boolean; onClose: () => void };

export function HistorySheet({ processId, editor, isOpen, onClose }: HistorySheetProps) {
  const { t } = useTranslation('designer');
  const formatter = useFormatter();
  const snapshot = useSnapshot();
  const processVersions = snapshot.formVersions.filter((formVersion) => formVersion.processId === processId);
  const formVersions = orderBy(processVersions, ['version'], ['desc']);

  function handleRestore(formVersion: FormVersion) {
    onClose();
    editor.replaceDraft(
      restoreVersion(editor.draft, formVersion),
      t('history.restored', { version: formVersion.version }),
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('history.title')} subtitle={t('history.subtitle')}>
      <ListGroup>
        {formVersions.map((formVersion, index) => (
          <View key={formVersion.id} className="gap-1 px-3.5 py-3">
            <View className="flex-row items-center gap-3">
              <Text variant="bodyMedium" className="flex-1">
                {t('history.version', { version: formVersion.version })}
              </Text>
              {index === 0 ? (
                <Badge tone="success" label={t('history.current')} />
              ) : (
                <Button
                  variant="plain"
                  size="compact"
                  label={t('history.restore')}
                  aria-label={t('history.restoreVersion', { version: formVersion.version })}
                  onPress={() => handleRestore(formVersion)}
                  className="-my-2.5"
                />
              )}
            </View>
            <Text variant="meta" tone="muted">
              {getMemberName(snapshot, formVersion.createdBy)} · {formatter.formatDateTime(formVersion.createdAt)}
            </Text>
            <VersionChanges previousFields={formVersions[index + 1]?.fields ?? []} fields={formVersion.fields} />
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}
