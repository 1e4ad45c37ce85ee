import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/use-theme-colors';

export function Spinner({ tone = 'muted', size = 'small' }: { tone?: ColorName; size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[tone]} size={size} />;
}
