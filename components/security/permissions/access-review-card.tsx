import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { AccessReviewEntry, FieldDef, ProcessAccess } from '@/lib/api/generated';
import { describeAccess } from '@/lib/security/descriptions';
import { getHiddenFieldLabels } from '@/lib/security/permissions';

function getAccessTile(access: ProcessAccess) {
  if (access.admin) return { icon: 'admin-panel-settings', tone: 'accent' } as const;
  if (access.act) return { icon: 'task-alt', tone: 'success' } as const;
  return { icon: access.create ? 'edit-note' : 'visibility', tone: 'info' } as const;
}

type AccessReviewCardProps = {
  entry: AccessReviewEntry;
  roleName: string;
  fields: readonly FieldDef[];
  onPress: () => void;
};

export function AccessReviewCard({ entry, roleName, fields, onPress }: AccessReviewCardProps) {
  const { t } = useTranslation('security');

  return (
    <Card className="gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-2.5">
        <IconTile size="small" {...getAccessTile(entry.permission)} />
        <Text variant="bodyStrong" className="flex-1">
          {roleName}
        </Text>
        {entry.isProposed && <Badge tone="accent" label={t('review.new')} />}
        <Icon name="chevron-right" size={20} tone="muted" />
      </View>
      <Text variant="meta" tone="muted">
        {describeAccess(entry.permission, getHiddenFieldLabels(fields, entry.permission))}
      </Text>
    </Card>
  );
}
