import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import type { RejectedRow } from '@/lib/api/generated';
import { getIssueReason, getIssueSubject } from '@/lib/imports/row-issues';
import { mergeClassNames } from '@/lib/ui/class-names';

export function RejectedRowCard({ row }: { row: RejectedRow }) {
  const { t } = useTranslation('imports');
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();

  return (
    <Card
      accessible
      className={mergeClassNames('items-start gap-x-3 gap-y-1 py-3', isLargeText ? 'flex-col-reverse' : 'flex-row')}
    >
      <View className={mergeClassNames('gap-2', isLargeText ? 'self-stretch' : 'flex-1')}>
        {row.issues.map((issue, index) => (
          <View key={index}>
            <Text variant="secondary" numberOfLines={2} className="font-medium">
              {getIssueSubject(issue)}
            </Text>
            <Text variant="meta" tone="muted">
              {getIssueReason(issue, formatter)}
            </Text>
          </View>
        ))}
      </View>
      <Badge tone="warning" label={t('rowNumber', { number: row.number })} className="shrink-0" />
    </Card>
  );
}
