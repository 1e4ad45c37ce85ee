import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Pressable } from '@/components/ui/pressable';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';

type RecentSearchesProps = { searches: string[]; onSelect: (query: string) => void; onClear: () => void };

/** Without `searches`, it explains what can be searched. */
export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps) {
  const { t } = useTranslation(['search', 'common']);

  if (searches.length === 0) {
    return <EmptyState icon="search" title={t('intro.title')} message={t('intro.message')} className="grow-0" />;
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionCaption className="pt-0">{t('recent.title')}</SectionCaption>
        <Pressable
          aria-label={t('recent.clear')}
          onPress={() => onClear()}
          className="min-h-11 min-w-11 justify-center"
        >
          <Text variant="label" tone="accent" className="text-right">
            {t('common:actions.clear')}
          </Text>
        </Pressable>
      </View>
      <ListGroup>
        {searches.map((query) => (
          <ListRow key={query} icon="history" title={query} hasChevron={false} onPress={() => onSelect(query)} />
        ))}
      </ListGroup>
    </View>
  );
}
