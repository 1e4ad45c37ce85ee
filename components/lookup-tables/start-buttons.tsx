import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import type { Referrer } from '@/lib/lookup-tables/references';
import { resolveProcessIcon } from '@/lib/processes/process-icons';

const MAX_BUTTON_COUNT = 2;

/** Opens the form of one of `referrers`, with `recordId` in its reference field. */
export function StartButtons({ recordId, referrers }: { recordId: string; referrers: Referrer[] }) {
  const { t } = useTranslation('lists');
  const router = useRouter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = referrers.map(({ process, fieldKey }) => ({
    label: t('start.process', { name: process.name }),
    icon: resolveProcessIcon(process.icon),
    onPress: () =>
      router.push({ pathname: '/records/new', params: { processId: process.id, fieldKey, referenceId: recordId } }),
  }));

  if (actions.length <= MAX_BUTTON_COUNT) {
    return (
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action, index) => (
          <Button key={index} variant={index === 0 ? 'primary' : 'tinted'} className="max-w-full grow" {...action} />
        ))}
      </View>
    );
  }
  return (
    <>
      <Button icon="add" label={t('start.menu')} onPress={() => setIsMenuOpen(true)} />
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={t('start.menu')} actions={actions} />
    </>
  );
}
