import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RecentSearches } from '@/components/search/recent-searches';
import { SearchResults } from '@/components/search/search-results';
import { SearchField } from '@/components/ui/inputs/search-field';
import { Screen } from '@/components/ui/layout/screen';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useRecentSearches } from '@/hooks/search/use-recent-searches';
import { MAX_SEARCH_TEXT_LENGTH, useSearchText } from '@/hooks/search/use-search-text';

export function SearchScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { typedText, setTypedText, searchText } = useSearchText();
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();

  function submitSearch() {
    Keyboard.dismiss();
    addRecentSearch(typedText.trim());
  }

  return (
    <Screen
      headerLeading={
        <SearchField
          autoFocus
          placeholder={t('actions.search')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={submitSearch}
          className="flex-1"
        />
      }
      actions={
        <Pressable onPress={() => goBack()} className="min-h-11 justify-center rounded-field pl-1">
          <Text tone="accent" maxFontSizeMultiplier={1.5}>
            {t('actions.cancel')}
          </Text>
        </Pressable>
      }
    >
      {searchText ? (
        <SearchResults query={searchText} onOpenResult={submitSearch} />
      ) : (
        <RecentSearches searches={recentSearches} onSelect={setTypedText} onClear={clearRecentSearches} />
      )}
    </Screen>
  );
}
