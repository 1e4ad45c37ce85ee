import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { addCalculatedKeys } from '@/lib/fields/rules/dependencies';
import type { ProcessField } from '@/lib/security/permissions';

type HiddenFieldsSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  roleName: string;
  fields: readonly ProcessField[];
  hiddenFieldKeys: readonly string[];
  onChange: (hiddenFieldKeys: string[]) => void;
};

export function HiddenFieldsSheet({
  isOpen,
  onClose,
  roleName,
  fields,
  hiddenFieldKeys,
  onChange,
}: HiddenFieldsSheetProps) {
  const { t } = useTranslation(['security', 'common']);
  const allHiddenKeys = addCalculatedKeys(fields, hiddenFieldKeys);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('permissions.hideFrom', { role: roleName })}
      subtitle={t('permissions.hiddenFieldsHelp')}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {fields.length === 0 ? (
        <Banner message={t('permissions.noFields')} />
      ) : (
        <ListGroup>
          {fields.map(({ key, label, isRemoved }) => {
            const isHidden = allHiddenKeys.includes(key);
            const isDerived = isHidden && !hiddenFieldKeys.includes(key);
            const removalNote = isRemoved ? t('permissions.removedField') : undefined;
            return (
              <SwitchRow
                key={key}
                title={label}
                subtitle={isDerived ? t('permissions.derivedField') : removalNote}
                isDisabled={isDerived}
                leading={
                  <IconTile
                    size="small"
                    icon={isHidden ? 'visibility-off' : 'visibility'}
                    tone={isHidden ? 'accent' : 'neutral'}
                  />
                }
                value={isHidden}
                onChange={() => onChange(xor(hiddenFieldKeys, [key]))}
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
