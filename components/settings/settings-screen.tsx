import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarEditor } from '@/components/settings/avatar-editor';
import { ChangePasswordSheet } from '@/components/settings/change-password-sheet';
import { PreferenceList } from '@/components/settings/preference-list';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/layout/screen';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { NameSheet } from '@/components/ui/sheets/name-sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/accounts/use-account';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { updateAccount } from '@/lib/api/generated';
import { mergeClassNames } from '@/lib/ui/class-names';
import { setCurrentUser, signOut } from '@/stores/auth-store';
import { confirmAction } from '@/stores/confirmation-store';
import { usePendingChangeStore } from '@/stores/pending-change-store';

async function saveDisplayName(displayName: string) {
  const { data: user } = await updateAccount({ body: { displayName } });
  await setCurrentUser(user);
}

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const isLargeText = useIsLargeText();
  const router = useRouter();
  const user = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  if (!user) return null;

  async function confirmSignOut() {
    const unsentChangeCount = usePendingChangeStore.getState().entries.length;
    const isConfirmed = await confirmAction({
      title: t('signOut.confirmTitle'),
      message: unsentChangeCount > 0 ? t('signOut.unsentChanges', { count: unsentChangeCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen back={{}} title={t('title')}>
      <Card className={mergeClassNames('gap-4 p-4', isLargeText ? 'items-start' : 'flex-row items-center')}>
        <AvatarEditor user={user} />
        <View className={mergeClassNames('gap-0.5', isLargeText ? 'self-stretch' : 'flex-1')}>
          <Text variant="subheading">{user.displayName}</Text>
          <Text variant="secondary" tone="muted" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.5}>
            {user.email}
          </Text>
        </View>
      </Card>
      <ListGroup caption={t('profile')}>
        <ListRow icon="person" title={t('name.title')} onPress={() => setOpenSheet('name')} />
        <ListRow icon="lock" title={t('password.title')} onPress={() => setOpenSheet('password')} />
      </ListGroup>
      <PreferenceList />
      <ListGroup caption={t('account')}>
        <ListRow icon="logout" title={t('signOut.action')} hasChevron={false} onPress={confirmSignOut} />
        <ListRow
          isDestructive
          hasChevron
          icon="delete"
          title={t('deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>

      <NameSheet
        isOpen={openSheet === 'name'}
        onClose={() => setOpenSheet(null)}
        title={t('name.title')}
        subtitle={t('name.description')}
        label={t('accounts:fields.name')}
        initialName={user.displayName}
        submitLabel={t('common:actions.save')}
        saveName={saveDisplayName}
      />
      <ChangePasswordSheet isOpen={openSheet === 'password'} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
