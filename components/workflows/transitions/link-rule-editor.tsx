import { useTranslation } from 'react-i18next';

import { SelectField, SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listAdministeredProcesses } from '@/lib/access/process-access';
import type { FieldCopy, LinkRule } from '@/lib/api/generated';
import { canCopyField, suggestFieldCopies } from '@/lib/linked-records/field-copies';
import { getFormFields } from '@/lib/snapshots/lookups';
import { buildSelectOption } from '@/lib/ui/select-options';

type LinkRuleEditorProps = { value: LinkRule | null; onChange: (rule: LinkRule | null) => void };

export function LinkRuleEditor({ value: rule, onChange }: LinkRuleEditorProps) {
  const { t } = useTranslation('lists', { keyPrefix: 'link' });
  const snapshot = useSnapshot();
  const { process, fields } = useEditorContext();
  const targets = listAdministeredProcesses(snapshot).filter(
    ({ id, status }) => id !== process.id && status === 'published',
  );
  const getTargetFields = (processId: string | undefined) =>
    getFormFields(snapshot, targets.find(({ id }) => id === processId)?.currentFormVersionId);

  const rows = getTargetFields(rule?.processId)
    .map((target) => ({ target, sources: fields.filter((source) => canCopyField(source, target)) }))
    .filter(({ sources }) => sources.length > 0);
  const hasRow = ({ sourceKey, targetKey }: FieldCopy) =>
    rows.some(({ target, sources }) => target.key === targetKey && sources.some(({ key }) => key === sourceKey));

  /** Also drops the copies that a change to either form has made invalid. */
  function changeCopy(targetKey: string, sourceKey?: string) {
    if (!rule) return;
    const otherCopies = rule.fieldCopies.filter((copy) => copy.targetKey !== targetKey && hasRow(copy));
    onChange({ ...rule, fieldCopies: sourceKey ? [...otherCopies, { sourceKey, targetKey }] : otherCopies });
  }

  return (
    <>
      <SelectField
        label={t('target')}
        placeholder={t(rule ? 'unknownTarget' : 'noTarget')}
        help={t(targets.length > 0 ? 'targetHelp' : 'noTargetsHelp')}
        options={targets.map(buildSelectOption)}
        value={rule?.processId}
        onChange={(processId) =>
          onChange({ processId, fieldCopies: suggestFieldCopies(fields, getTargetFields(processId)) })
        }
        onClear={() => onChange(null)}
      />
      {rows.length > 0 && (
        <ListGroup caption={t('copies')} footnote={t('copiesHelp')}>
          {rows.map(({ target, sources }) => (
            <SelectRow
              key={target.key}
              label={target.label}
              placeholder={t('noCopy')}
              options={sources.map(({ key, label }) => ({ value: key, label }))}
              value={rule?.fieldCopies.find(({ targetKey }) => targetKey === target.key)?.sourceKey}
              onChange={(sourceKey) => changeCopy(target.key, sourceKey)}
              onClear={() => changeCopy(target.key)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
