import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { ProcessStatusBadge } from '@/components/processes/process-status-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import type { Process } from '@/lib/api/generated';
import { findWorkflowVersion } from '@/lib/snapshots/lookups';

/** Below this window width, divided by the text scale, Start and the status move under the name. */
const SINGLE_LINE_MIN_WIDTH = 316;
const MENU_BUTTON_WIDTH = 34;

type ProcessRowProps = { process: Process; openCount: number | undefined; onOpenMenu: () => void };

export function ProcessRow({ process, openCount, onOpenMenu }: ProcessRowProps) {
  const { t } = useTranslation(['processes', 'lists']);
  const formatter = useFormatter();
  const snapshot = useSnapshot();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { openProcess, startRecord } = useProcessNavigation();
  const access = getProcessAccess(snapshot, process.id);
  const isSingleLine = width / fontScale >= SINGLE_LINE_MIN_WIDTH + (access.admin ? MENU_BUTTON_WIDTH : 0);

  const { isLookupTable } = process;
  const steps = findWorkflowVersion(snapshot, process.currentWorkflowVersionId)?.steps;
  const summary = compact([
    isLookupTable && t('lists:row.kind'),
    steps && !isLookupTable && t('list.stepCount', { count: steps.filter((step) => !step.terminal).length }),
    !steps && t('list.edited', { time: formatter.formatRelativeTime(process.editedAt) }),
    steps && process.isAvailableOffline && t('lists:settings.offline'),
    openCount && t('list.openCount', { count: openCount }),
  ]).join(' · ');

  const accessory =
    process.status === 'published' ? (
      access.create && (
        <Button
          variant="tinted"
          size="pill"
          label={t(isLookupTable ? 'lists:row.add' : 'list.start')}
          aria-label={t(isLookupTable ? 'lists:row.addTo' : 'list.startProcess', { name: process.name })}
          onPress={() => startRecord(process)}
        />
      )
    ) : (
      <ProcessStatusBadge status={process.status} />
    );

  return (
    <Card className="p-0 pr-3">
      <View className="flex-row items-center">
        <Pressable
          aria-label={process.name}
          accessibilityHint={summary}
          onPress={() => openProcess(process)}
          className="flex-1 flex-row items-center gap-3 rounded-card p-3 pr-2"
        >
          <ProcessIcon process={process} size="large" />
          <View className="flex-1">
            <Text variant="bodyMedium" numberOfLines={2}>
              {process.name}
            </Text>
            <Text variant="meta" tone="muted">
              {summary}
            </Text>
          </View>
        </Pressable>
        {isSingleLine && accessory}
        {access.admin && (
          <IconButton
            variant="plain"
            icon="more-vert"
            label={t('list.options', { name: process.name })}
            onPress={onOpenMenu}
            className="-mr-3 ml-0"
          />
        )}
      </View>
      {!isSingleLine && accessory && <View className="-mt-1 flex-row pb-3 pl-[68px]">{accessory}</View>}
    </Card>
  );
}
