import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/records/detail/action-buttons';
import { CommentField } from '@/components/records/detail/comment-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import type { LocalRecord } from '@/lib/records/local-record';
import type { Action } from '@/lib/workflows/actions';
import { actOnRecord } from '@/stores/pending-change-store';

export type ActionRequest = {
  action: Action;
  /** The record as it was on screen at the press. If it changes behind the sheet, the action conflicts. */
  record: LocalRecord;
  outcome: string;
};

type ActionSheetProps = { request: ActionRequest; isOpen: boolean; onClose: () => void };

/** Confirms an action. Without it, a double press would also act on the next step if the member holds that too. */
export function ActionSheet({ request: { action, record, outcome }, isOpen, onClose }: ActionSheetProps) {
  const { t } = useTranslation('records');
  const [comment, setComment] = useState('');
  const command = useRecordCommand(
    () => actOnRecord(record, action, comment),
    () => {
      onClose();
      setComment('');
    },
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`actions.titles.${action}`)}
      subtitle={outcome}
      footer={
        <ActionButton action={action} isLoading={command.isPending} isDisabled={!isOpen} onPress={command.mutate} />
      }
    >
      <CommentField label={t('comments.optionalLabel')} value={comment} onChangeText={setComment} />
    </Sheet>
  );
}
