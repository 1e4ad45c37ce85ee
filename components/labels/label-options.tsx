import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelPreview } from '@/components/labels/label-preview';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow, SwitchRow } from '@/components/ui/lists/list-row';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessRecord } from '@/lib/api/generated';
import { buildLabel, buildLabelDocument } from '@/lib/labels/label-document';
import { countLabelsPerPage, LABEL_LAYOUTS } from '@/lib/labels/label-layouts';
import { getRegionalPaperSize, PAPER_SIZES } from '@/lib/platform/files/paper-size';
import { printHtml } from '@/lib/platform/files/printing';

export function LabelOptions({ records }: { records: ProcessRecord[] }) {
  const { t } = useTranslation('lists', { keyPrefix: 'labels' });
  const snapshot = useSnapshot();
  const { formatNumber } = useFormatter();
  const [paperSize, setPaperSize] = useState(getRegionalPaperSize);
  // Anyone can read a label, so values besides the title are opt-in.
  const [hasSummary, setHasSummary] = useState(false);
  const [progress, setProgress] = useState(0);
  const layout = LABEL_LAYOUTS[paperSize];
  const labelsPerPage = countLabelsPerPage(layout);

  const printing = useMutation({
    async mutationFn() {
      const title = t('fileName');
      const labels = records.map((record) => buildLabel(snapshot, record, hasSummary));
      const html = await buildLabelDocument(labels, { title, paperSize, onProgress: setProgress });
      await printHtml(html, title, { paperSize });
    },
  });

  return (
    <>
      {records[0] && <LabelPreview label={buildLabel(snapshot, records[0], hasSummary)} layout={layout} />}
      <SegmentedControl
        label={t('paperSize')}
        options={PAPER_SIZES.map((value) => ({ value, label: t(`paperSizes.${value}`) }))}
        value={paperSize}
        onChange={setPaperSize}
      />
      <ListGroup footnote={t('paperHelp', { labelsPerPage, productName: layout.productName })}>
        <ListRow title={t('pageCount')} value={formatNumber(Math.ceil(records.length / labelsPerPage))} />
        <SwitchRow title={t('includeSummary')} value={hasSummary} onChange={setHasSummary} />
      </ListGroup>
      {printing.isError && <Banner tone="danger" message={t('failed')} />}
      {printing.isPending && <ProgressBar label={t('progress')} progress={progress} />}
      <Button
        icon="print"
        label={t('print', { count: records.length })}
        isLoading={printing.isPending}
        onPress={() => printing.mutate()}
      />
    </>
  );
}
