import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/layout/screen';
import { HomeHeader } from '@/components/workspaces/home-header';

export default function HomeRoute() {
  const { t } = useTranslation();
  return <Screen headerLeading={<HomeHeader />} title={t('tabs.home')} />;
}
