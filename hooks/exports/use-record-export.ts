import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { exportRecords, type RecordFilter, type RecordSort } from '@/lib/api/generated';
import { DOWNLOAD_OPTIONS, shareSpreadsheet, type SpreadsheetFormat } from '@/lib/exports/file-formats';
import { getCurrentCalendarDate } from '@/lib/formatting/calendar-dates';
import { showErrorToast } from '@/stores/toast-store';

export type ExportedList = { title: string; filter: RecordFilter; sort: RecordSort };

/** Downloads the list in the format that is passed to `mutate`, and opens the share sheet. */
export function useRecordExport({ title, filter, sort }: ExportedList) {
  const workspaceId = useSnapshot().workspace.id;

  return useMutation({
    async mutationFn(format: SpreadsheetFormat) {
      const body = { workspaceId, filter, sort, format, timeZone: getCalendars()[0].timeZone ?? undefined };
      const response = await exportRecords({ body, ...DOWNLOAD_OPTIONS });
      await shareSpreadsheet(response, `${title} ${getCurrentCalendarDate()}`, format);
    },
    onError: showErrorToast,
  });
}
