import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { zCommentPayload } from '@/lib/api/generated/zod.gen';
import { getChangeComment, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { replaceFailedComment } from '@/stores/pending-change-store';

type EditCommentSheetProps = { entry: QueueEntry; isOpen: boolean; onClose: () => void };

function CommentForm({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('sync');
  const form = useRequestForm({
    schema: z.object({ text: z.string().trim().min(1) }),
    defaultValues: { text: getChangeComment(entry.change) ?? '' },
    sendRequest: ({ text }) => replaceFailedComment(entry, text),
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={t('changes.comment')}
        maxLength={zCommentPayload.shape.text.maxLength ?? undefined}
        multiline
      />
      <FormSubmit form={form} label={t('failure.sendAgain')} />
    </>
  );
}

export function EditCommentSheet({ entry, isOpen, onClose }: EditCommentSheetProps) {
  const { t } = useTranslation('sync');

  return (
    <Sheet title={t('failure.editComment')} isOpen={isOpen} onClose={onClose}>
      <CommentForm entry={entry} />
    </Sheet>
  );
}
