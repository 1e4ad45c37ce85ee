import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow, SwitchRow } from '@/components/ui/lists/list-row';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { LANGUAGES, type LanguagePreference } from '@/lib/i18n/languages';
import { usePreferencesStore, type ThemePreference } from '@/stores/preferences-store';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];
const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferenceList() {
  const { t } = useTranslation('settings');
  const { language, theme, areAlertsEnabled, setLanguage, setTheme, setAlertsEnabled } = usePreferencesStore();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <>
      <ListGroup caption={t('preferences')}>
        <ListRow
          icon="language"
          title={t('language.title')}
          value={t(`language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="dark-mode"
          title={t('theme.title')}
          value={t(`theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SwitchRow
          icon="notifications"
          title={t('notifications.title')}
          subtitle={t('notifications.description')}
          value={areAlertsEnabled}
          onChange={setAlertsEnabled}
        />
      </ListGroup>
      <OptionSheet
        isOpen={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        title={t('language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <OptionSheet
        isOpen={openSheet === 'theme'}
        onClose={() => setOpenSheet(null)}
        title={t('theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
    </>
  );
}
