import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveFilterChip, type FilterProps } from '@/components/records/list/filter-chip';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { DateField } from '@/components/ui/inputs/pickers/date-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { serializeCalendarDate } from '@/lib/formatting/calendar-dates';
import { getDateRange, setDateRange, type DateRange } from '@/lib/records/presentation/date-range';

const PRESET_DAY_COUNTS = [1, 7, 30];

export function DateFilterChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation(['records', 'common']);
  const { formatCalendarDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [range, setRange] = useState<DateRange>({});

  function describeRange({ firstDate, lastDate }: DateRange): string | undefined {
    const [first, last] = [firstDate, lastDate].map((date) => date && formatCalendarDate(date));
    if (first && last) return first === last ? first : `${first} – ${last}`;
    return first ? t('dates.since', { date: first }) : last && t('dates.until', { date: last });
  }

  function applyRange(newRange: DateRange) {
    setIsOpen(false);
    onChange(setDateRange(filter, newRange));
  }

  const rangeLabel = describeRange(getDateRange(filter));

  return (
    <>
      {rangeLabel ? (
        <ActiveFilterChip label={rangeLabel} onClear={() => applyRange({})} />
      ) : (
        <Chip label={t('filters.date')} trailingIcon="expand-more" onPress={() => setIsOpen(true)} />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('dates.title')}
        footer={<Button label={t('common:actions.apply')} onPress={() => applyRange(range)} />}
      >
        <ChipRow isWrapping>
          {PRESET_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={dayCount === 1 ? t('common:time.today') : t('dates.lastDays', { dayCount })}
              onPress={() => applyRange({ firstDate: serializeCalendarDate(subDays(Date.now(), dayCount - 1)) })}
            />
          ))}
        </ChipRow>
        <DateField
          label={t('dates.from')}
          value={range.firstDate}
          maximumDate={range.lastDate}
          onChange={(firstDate) => setRange({ ...range, firstDate })}
          onClear={() => setRange({ ...range, firstDate: undefined })}
        />
        <DateField
          label={t('dates.to')}
          value={range.lastDate}
          minimumDate={range.firstDate}
          onChange={(lastDate) => setRange({ ...range, lastDate })}
          onClear={() => setRange({ ...range, lastDate: undefined })}
        />
      </Sheet>
    </>
  );
}
