import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Replay, Step } from '@/lib/api/generated';
import { getRecordTitle } from '@/lib/records/record-title';
import { findWorkflowVersion } from '@/lib/snapshots/lookups';
import { getStepName } from '@/lib/workflows/definition';

const INITIAL_ROW_COUNT = 5;

type ReplaySheetProps = { isOpen: boolean; replay: Replay; onContinue: () => void };

export function ReplaySheet({ isOpen, replay, onContinue }: ReplaySheetProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const navigation = useRecordNavigation();
  const snapshot = useSnapshot();
  const { process, draft, closeSheet } = useEditorContext();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { differences, recordCount, openRecordCount } = replay;
  const publishedSteps = findWorkflowVersion(snapshot, process.currentWorkflowVersionId)?.steps ?? [];

  function describePath(steps: Step[], stepIds: string[]): string {
    const names = stepIds.map((stepId) => getStepName(steps, stepId));
    const isComplete = steps.some(({ id, terminal }) => terminal && id === stepIds.at(-1));
    return (isComplete ? names : [...names, t('replay.incompletePath')]).join(' → ');
  }

  function openRecord(recordId: string) {
    closeSheet();
    navigation.openRecord(recordId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('replay.title')}
      subtitle={t('replay.subtitle')}
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      {differences.length === 0 ? (
        <Banner tone="success" message={t('replay.unchanged', { count: recordCount })} />
      ) : (
        <View className="gap-2">
          <Banner
            tone="warning"
            icon="alt-route"
            message={t('replay.changed', { count: recordCount, changedCount: differences.length })}
          />
          <ListGroup>
            {differences.slice(0, rowCount).map(({ record, publishedStepIds, draftStepIds }) => (
              <Pressable key={record.id} onPress={() => openRecord(record.id)} className="gap-0.5 px-3.5 py-2.5">
                <View className="flex-row items-center gap-2">
                  <Text variant="bodyMedium" numberOfLines={2} className="flex-1">
                    {getRecordTitle(snapshot, record)}
                  </Text>
                  <Text variant="meta" tone="muted">
                    {record.recordNumber}
                  </Text>
                </View>
                <Text variant="meta" tone="muted">
                  {t('replay.publishedPath', { path: describePath(publishedSteps, publishedStepIds) })}
                </Text>
                <Text variant="meta" className="font-semibold">
                  {t('replay.draftPath', { path: describePath(draft.steps, draftStepIds) })}
                </Text>
              </Pressable>
            ))}
            {differences.length > rowCount && (
              <Button
                variant="plain"
                label={t('replay.showAll', { total: differences.length })}
                onPress={() => setRowCount(differences.length)}
              />
            )}
          </ListGroup>
        </View>
      )}
      {openRecordCount > 0 && (
        <Banner tone="neutral" icon="history" message={t('replay.openRecords', { count: openRecordCount })} />
      )}
    </Sheet>
  );
}
