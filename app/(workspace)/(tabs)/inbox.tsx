import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/layout/screen';

export default function InboxRoute() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.inbox')} />;
}
