import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/layout/screen';

export default function RecordsRoute() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.records')} />;
}
