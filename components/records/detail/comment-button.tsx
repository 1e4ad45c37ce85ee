import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { CommentField } from '@/components/records/detail/comment-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useCommentDraft } from '@/hooks/records/use-comment-draft';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import type { LocalRecord } from '@/lib/records/local-record';
import { commentOnRecord } from '@/stores/pending-change-store';

export function CommentButton({ record }: { record: LocalRecord }) {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  const { text, setText, needsGuard } = useCommentDraft(record.id);
  const command = useRecordCommand(
    () => commentOnRecord(record, text.trim()),
    () => {
      setIsOpen(false);
      setText('');
    },
  );

  return (
    <>
      {needsGuard && <UnsavedChangesGuard onDiscard={() => setText('')} />}
      <Button
        variant="plain"
        size="compact"
        icon="add-comment"
        label={t('comments.add')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('comments.add')}
        footer={
          <Button
            label={t('comments.send')}
            isDisabled={!text.trim()}
            isLoading={command.isPending}
            onPress={command.mutate}
          />
        }
      >
        <CommentField
          autoFocus
          label={t('comments.label')}
          help={t('comments.help')}
          value={text}
          onChangeText={setText}
        />
      </Sheet>
    </>
  );
}
