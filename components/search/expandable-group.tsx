import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 20;

/** Starts with a few of its rows, so that the groups under it stay in view. Renders nothing without rows. */
export function ExpandableGroup({ caption, children: rows }: { caption: string; children: ReactElement[] }) {
  const { t } = useTranslation('search');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <ListGroup caption={caption}>
      {rows.slice(0, rowCount)}
      {rows.length > rowCount && (
        <ListRow
          icon="expand-more"
          title={t('showMore')}
          hasChevron={false}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </ListGroup>
  );
}
