import type { FieldHandler, FieldType } from '@/lib/fields/field-handler';
import { checkboxHandler } from '@/lib/fields/field-types/checkbox';
import { choiceHandler } from '@/lib/fields/field-types/choice';
import { dateHandler } from '@/lib/fields/field-types/date';
import { numberHandler } from '@/lib/fields/field-types/number';
import { photoHandler } from '@/lib/fields/field-types/photo';
import { qrValueHandler } from '@/lib/fields/field-types/qr-value';
import { referenceHandler } from '@/lib/fields/field-types/reference';
import { signatureHandler } from '@/lib/fields/field-types/signature';
import { createTableHandler } from '@/lib/fields/field-types/table';
import { textHandler } from '@/lib/fields/field-types/text';
import { userHandler } from '@/lib/fields/field-types/user';

const COLUMN_HANDLERS = {
  text: textHandler,
  number: numberHandler,
  date: dateHandler,
  choice: choiceHandler,
  checkbox: checkboxHandler,
  photo: photoHandler,
  qrValue: qrValueHandler,
};

/** The types that a column of a table field can have. */
export const COLUMN_TYPES = Object.keys(COLUMN_HANDLERS) as FieldType[];

export const FIELD_HANDLERS: Record<FieldType, FieldHandler> = {
  ...COLUMN_HANDLERS,
  table: createTableHandler(COLUMN_HANDLERS),
  signature: signatureHandler,
  user: userHandler,
  reference: referenceHandler,
};
