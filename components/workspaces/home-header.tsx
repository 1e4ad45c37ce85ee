import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountButton } from '@/components/accounts/account-button';
import { DelegationSheet } from '@/components/approvals/delegation-sheet';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuAction } from '@/components/ui/sheets/menu-sheet';
import { WorkspaceSwitcher } from '@/components/workspaces/workspace-switcher';
import { useDelegationSummary } from '@/hooks/approvals/use-delegation-summary';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canManageSecurity } from '@/lib/access/process-access';
import { useAuthStore } from '@/stores/auth-store';

/** Pass it as the `headerLeading` of a Screen. It fills the header row. */
export function HomeHeader() {
  const { t } = useTranslation(['workspaces', 'common', 'settings', 'approvals']);
  const router = useRouter();
  const snapshot = useSnapshot();
  const user = useAuthStore((state) => state.user);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDelegationOpen, setIsDelegationOpen] = useState(false);
  const { userId } = snapshot.currentMember;
  const delegationSummary = useDelegationSummary(userId);

  function createLink(label: string, icon: IconName, href: string): MenuAction {
    return { label, icon, onPress: () => router.navigate(href) };
  }

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View className="flex-1 flex-row">
        <WorkspaceSwitcher />
      </View>
      <IconButton icon="search" label={t('common:actions.search')} onPress={() => router.navigate('/search')} />
      <AccountButton label={t('menu.label')} onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={user?.displayName ?? t('menu.label')}
        subtitle={user?.email}
        actions={compact<MenuAction | false>([
          createLink(t('settings:title'), 'settings', '/settings'),
          {
            label: t('approvals:delegation.title'),
            description: delegationSummary,
            icon: 'beach-access',
            onPress: () => setIsDelegationOpen(true),
          },
          canManageSecurity(snapshot) && createLink(t('menu.security'), 'shield', '/security'),
          createLink(t('settings.title'), 'workspaces', '/workspace-settings'),
          createLink(t('menu.syncStatus'), 'sync', '/sync-status'),
        ])}
      />
      <DelegationSheet userId={userId} isOpen={isDelegationOpen} onClose={() => setIsDelegationOpen(false)} />
    </View>
  );
}
