import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionPicker } from '@/components/conditions/condition-picker';
import type { RuleEditorProps } from '@/components/designer/rules/rule-editor-props';
import { Banner } from '@/components/ui/feedback/banner';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { useDescribeCondition } from '@/hooks/conditions/use-describe-condition';
import { buildVisibility, listInputCandidates } from '@/lib/designer/rules/references';
import {
  convertToExpression,
  convertToRows,
  isRowComplete,
  type ConditionRows,
} from '@/lib/expressions/condition-rows';

const NO_ROWS: ConditionRows = { operator: 'and', rows: [] };

export function VisibilityEditor({ field, fields, error, onChange }: RuleEditorProps) {
  const { t } = useTranslation(['designer', 'common']);
  const describeCondition = useDescribeCondition(fields);
  const expression = field.visibilityExpression;
  const candidates = listInputCandidates(fields, field.key);
  // Null for a condition that the picker cannot show, such as one with an option that has been removed.
  const [rows, setRows] = useState(() => (expression ? convertToRows(expression, candidates) : NO_ROWS));

  function changeRows(nextRows: ConditionRows) {
    setRows(nextRows);
    onChange(buildVisibility(convertToExpression(nextRows)));
  }

  function getHelpText(): string | undefined {
    if (candidates.length === 0) return t('visibility.noFields');
    if (rows && !rows.rows.every(isRowComplete)) return t('visibility.incomplete');
    return expression ? t('visibility.help') : undefined;
  }

  return (
    <FieldFrame label={t('visibility.label')} help={getHelpText()} error={error}>
      {rows === null && (
        <Banner
          tone="neutral"
          icon="alt-route"
          message={describeCondition({ expression })}
          action={{ label: t('common:actions.remove'), onPress: () => changeRows(NO_ROWS) }}
        />
      )}
      {rows && candidates.length > 0 && (
        <ConditionPicker fields={candidates} value={rows} showsErrors={false} onChange={changeRows} />
      )}
    </FieldFrame>
  );
}
