import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { TemplateSheet } from '@/components/templates/template-sheet';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { IconTile } from '@/components/ui/icon-tile';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { useTemplateGallery } from '@/hooks/processes/use-process-queries';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { parseApiError } from '@/lib/api/errors';
import type { Template } from '@/lib/api/generated';
import { mergeClassNames } from '@/lib/ui/class-names';

/** The window width, divided by the text scale, that two cards and the gutters need. */
const TWO_COLUMN_MIN_WIDTH = 360;

type TemplateGalleryProps = {
  /** Shows all templates in a grid, also on a phone. */
  isExpanded: boolean;
  onStartFromScratch: () => void;
};

export function TemplateGallery({ isExpanded, onStartFromScratch }: TemplateGalleryProps) {
  const { t } = useTranslation('processes');
  const isWideLayout = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const isSingleColumn = useWindowDimensions().width / useFontScale() < TWO_COLUMN_MIN_WIDTH;
  const { data: gallery, error, refetch } = useTemplateGallery();
  const [openTemplate, setOpenTemplate] = useState<Template | null>(null);
  const isGrid = isExpanded || isWideLayout;
  const gridCellClassName = isSingleColumn ? 'w-full flex-row items-center' : ['grow', isLargeText ? 'w-72' : 'w-40'];
  const cardClassName = mergeClassNames('gap-2.5', isGrid ? gridCellClassName : 'min-w-[140px]');

  function renderTemplateCards() {
    if (error && !gallery) return null;
    if (!gallery) {
      return range(4).map((index) => (
        <Skeleton key={index} className={mergeClassNames('h-[93px] rounded-card', cardClassName)} />
      ));
    }
    return gallery.templates.map((template) => (
      <Card
        key={template.id}
        aria-label={t('templates.cardLabel', { name: template.name })}
        onPress={() => setOpenTemplate(template)}
        className={cardClassName}
      >
        <ProcessIcon process={template} />
        <Text variant="label" className="shrink">
          {template.name}
        </Text>
      </Card>
    ));
  }

  function renderError() {
    if (!error || gallery) return null;
    return parseApiError(error).isNetworkError ? (
      <Banner tone="neutral" icon="cloud-off" message={t('templates.offline')} onRetry={refetch} />
    ) : (
      <Banner tone="danger" message={t('templates.loadError')} onRetry={refetch} />
    );
  }

  const cards = (
    <>
      {renderTemplateCards()}
      {/* Among the skeletons, this card would move when the templates arrive, and a tap would hit one of them. */}
      {(gallery || error) && (
        <Card aria-label={t('templates.blank')} onPress={onStartFromScratch} className={cardClassName}>
          <IconTile icon="add" />
          <Text variant="label" tone="accent" className="shrink">
            {t('templates.blank')}
          </Text>
        </Card>
      )}
    </>
  );

  return (
    <View className="gap-2">
      <SectionCaption>{t('templates.caption')}</SectionCaption>
      {renderError()}
      {isGrid ? (
        <View className="flex-row flex-wrap gap-2">{cards}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {cards}
        </ScrollView>
      )}
      <TemplateSheet
        template={openTemplate}
        rolesByKey={gallery?.rolesByKey ?? {}}
        onClose={() => setOpenTemplate(null)}
      />
    </View>
  );
}
