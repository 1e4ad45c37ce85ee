import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryValue } from '@/components/sync/entry-value';
import { Columns } from '@/components/ui/layout/columns';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { FieldConflict, FieldDef, WorkspaceSnapshot } from '@/lib/api/generated';
import { omitEqualRows } from '@/lib/fields/table-rows';
import { getMemberName } from '@/lib/snapshots/names';

export function ComparisonTile({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View className="grow gap-1 rounded-field bg-inset p-3">
      <Text variant="meta" tone="muted">
        {caption}
      </Text>
      {children}
    </View>
  );
}

type ValueComparisonProps = {
  snapshot: WorkspaceSnapshot;
  field: FieldDef;
  conflict: FieldConflict;
  localCaption: string;
  hasLabel: boolean;
};

/** The member's value beside the server's, with who changed it and when. */
export function ValueComparison({ snapshot, field, conflict, localCaption, hasLabel }: ValueComparisonProps) {
  const { formatShortDateTime } = useFormatter();
  const { local, remote } = conflict.mergedValues ?? { local: conflict.localValue, remote: conflict.remoteValue };
  const [localValue, remoteValue] = omitEqualRows(field, local, remote);

  return (
    <View className="gap-2">
      {hasLabel && <Text variant="label">{field.label}</Text>}
      <Columns>
        <ComparisonTile caption={localCaption}>
          <EntryValue isEmphasized field={field} value={localValue} members={snapshot.members} />
        </ComparisonTile>
        <ComparisonTile
          caption={`${getMemberName(snapshot, conflict.changedBy)} · ${formatShortDateTime(conflict.changedAt)}`}
        >
          <EntryValue isEmphasized field={field} value={remoteValue} members={snapshot.members} />
        </ComparisonTile>
      </Columns>
    </View>
  );
}
