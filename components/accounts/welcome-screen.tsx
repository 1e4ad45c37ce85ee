import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureIllustration } from '@/components/accounts/feature-illustration';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Screen } from '@/components/ui/layout/screen';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { mergeClassNames } from '@/lib/ui/class-names';
import { useAuthStore } from '@/stores/auth-store';

export function WelcomeScreen() {
  const { t } = useTranslation('accounts');
  const router = useRouter();
  const isWideLayout = useIsWideLayout();
  const signOutReason = useAuthStore((state) => state.signOutReason);

  return (
    <Screen maxWidth="narrow">
      <View className={mergeClassNames('grow justify-center py-2', isWideLayout ? 'gap-10' : 'gap-6')}>
        <Logo />
        {!isWideLayout && <FeatureIllustration className="grow" />}
        <View className="gap-3">
          <Text role="heading" variant="figure">
            {t('welcome.title')}
          </Text>
          <Text tone="muted">{t('welcome.description')}</Text>
        </View>
        <View className="gap-3">
          {signOutReason === 'unauthorized' && <Banner message={t('welcome.sessionEnded')} />}
          {signOutReason === 'accountDeleted' && <Banner tone="success" message={t('welcome.accountDeleted')} />}
          <Button label={t('signIn.submit')} onPress={() => router.navigate('/sign-in/email')} />
        </View>
      </View>
    </Screen>
  );
}
