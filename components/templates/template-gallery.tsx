import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { TemplateSheet } from '@/components/templates/template-sheet';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { useTemplateGallery } from '@/hooks/processes/use-process-queries';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { parseApiError } from '@/lib/api/errors';
import type { Template } from '@/lib/api/generated';

export function TemplateGallery() {
  const { t } = useTranslation('processes');
  const isWideLayout = useIsWideLayout();
  const { data: gallery, error, refetch } = useTemplateGallery();
  const [openTemplate, setOpenTemplate] = useState<Template | null>(null);

  function renderCards() {
    if (!gallery)
      return range(3).map((index) => <Skeleton key={index} className="h-[93px] w-[140px] grow rounded-card" />);
    return gallery.templates.map((template) => (
      <Card
        key={template.id}
        aria-label={t('templates.cardLabel', { name: template.name })}
        onPress={() => setOpenTemplate(template)}
        className={isWideLayout ? 'w-[30%] grow gap-2.5' : 'min-w-[140px] gap-2.5'}
      >
        <ProcessIcon process={template} />
        <Text variant="label">{template.name}</Text>
      </Card>
    ));
  }

  function renderBody() {
    if (error && !gallery) {
      return parseApiError(error).isNetworkError ? (
        <Banner tone="neutral" icon="cloud-off" message={t('templates.offline')} onRetry={refetch} />
      ) : (
        <Banner tone="danger" message={t('templates.loadError')} onRetry={refetch} />
      );
    }
    if (isWideLayout) return <View className="flex-row flex-wrap gap-2">{renderCards()}</View>;
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {renderCards()}
      </ScrollView>
    );
  }

  return (
    <View className="gap-2">
      <SectionCaption>{t('templates.caption')}</SectionCaption>
      {renderBody()}
      <TemplateSheet
        template={openTemplate}
        rolesByKey={gallery?.rolesByKey ?? {}}
        onClose={() => setOpenTemplate(null)}
      />
    </View>
  );
}
