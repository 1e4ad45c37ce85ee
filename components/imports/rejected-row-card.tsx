import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { RejectedRow } from '@/lib/api/generated';
import { getIssueReason, getIssueSubject } from '@/lib/imports/row-issues';

export function RejectedRowCard({ row }: { row: RejectedRow }) {
  const { t } = useTranslation('imports');
  const formatter = useFormatter();

  return (
    <Card accessible className="flex-row items-start gap-3 py-3">
      <View className="flex-1 gap-2">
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
