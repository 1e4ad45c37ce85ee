import { getCalendars } from 'expo-localization';

import type { Coverage, Process, Widget, WorkspaceSnapshot } from '@/lib/api/generated';
import { listLookupTables } from '@/lib/lookup-tables/entries';
import { listReferrers } from '@/lib/lookup-tables/references';

export const COVERAGE_PERIODS: Coverage['period'][] = ['day', 'week', 'month', 'quarter', 'year'];

export function listCoverableTables(snapshot: WorkspaceSnapshot): Process[] {
  return listLookupTables(snapshot).filter((table) => listReferrers(snapshot, table.id).length > 0);
}

/** Returns the settings that measure a coverable table against the first process that refers to it. */
export function buildCoverageSettings(
  snapshot: WorkspaceSnapshot,
  lookupTableId: string,
  period: Coverage['period'] = 'month',
): Pick<Widget, 'processId' | 'coverage'> {
  const [referrer] = listReferrers(snapshot, lookupTableId);
  if (!referrer) throw new Error(`No process refers to lookupTableId=${lookupTableId}.`);
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return { processId: lookupTableId, coverage: { processId: referrer.process.id, period, timeZone } };
}
