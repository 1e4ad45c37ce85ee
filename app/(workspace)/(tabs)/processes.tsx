import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/layout/screen';

export default function ProcessesRoute() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.processes')} />;
}
