import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { MoreOptions } from '@/components/ui/more-options';
import type { Process } from '@/lib/api/generated';

export type TableSettingsValue = Pick<Process, 'isLookupTable' | 'isAvailableOffline'>;

type TableSettingsProps = {
  /** Only a new process can become a lookup table. */
  isNew: boolean;
  value: TableSettingsValue;
  onChange: (value: TableSettingsValue) => void;
};

export function TableSettings({ isNew, value, onChange }: TableSettingsProps) {
  const { t } = useTranslation('lists', { keyPrefix: 'settings' });

  return (
    <MoreOptions isInitiallyExpanded={value.isLookupTable || value.isAvailableOffline}>
      <ListGroup>
        {isNew && (
          <SwitchRow
            title={t('list')}
            subtitle={t('listHelp')}
            value={value.isLookupTable}
            onChange={(isLookupTable) => onChange({ isLookupTable, isAvailableOffline: isLookupTable })}
          />
        )}
        <SwitchRow
          title={t('offline')}
          subtitle={t('offlineHelp')}
          value={value.isAvailableOffline}
          onChange={(isAvailableOffline) => onChange({ ...value, isAvailableOffline })}
        />
      </ListGroup>
    </MoreOptions>
  );
}
