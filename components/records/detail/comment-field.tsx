import { TextField, type TextFieldProps } from '@/components/ui/inputs/text-field';
import { zCommentPayload } from '@/lib/api/generated/zod.gen';

export function CommentField(props: TextFieldProps) {
  return <TextField multiline maxLength={zCommentPayload.shape.text.maxLength ?? undefined} {...props} />;
}
