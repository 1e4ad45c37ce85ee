import { partition } from 'es-toolkit';

import { checkboxView } from '@/components/fields/field-types/checkbox';
import { choiceView } from '@/components/fields/field-types/choice';
import { dateView } from '@/components/fields/field-types/date';
import { numberView } from '@/components/fields/field-types/number';
import { photoView } from '@/components/fields/field-types/photo';
import { qrValueView } from '@/components/fields/field-types/qr-value';
import { referenceView } from '@/components/fields/field-types/reference';
import { signatureView } from '@/components/fields/field-types/signature';
import { tableView } from '@/components/fields/field-types/table';
import { textView } from '@/components/fields/field-types/text';
import { userView } from '@/components/fields/field-types/user';
import type { FieldView } from '@/components/fields/field-view';
import type { IconName } from '@/components/ui/icon';
import type { FieldType } from '@/lib/fields/field-handler';

/** In the order of the designer's palette. */
export const FIELD_VIEWS: Record<FieldType, FieldView> = {
  text: textView,
  number: numberView,
  date: dateView,
  choice: choiceView,
  checkbox: checkboxView,
  photo: photoView,
  qrValue: qrValueView,
  signature: signatureView,
  table: tableView,
  user: userView,
  reference: referenceView,
};

export const [ADVANCED_FIELD_TYPES, BASIC_FIELD_TYPES] = partition(Object.keys(FIELD_VIEWS) as FieldType[], (type) =>
  Boolean(FIELD_VIEWS[type].isAdvanced),
);

export function getFieldIcon(type: FieldType): IconName {
  return FIELD_VIEWS[type].icon;
}
