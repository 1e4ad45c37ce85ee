import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewInviteSheet } from '@/components/members/new-invite-sheet';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';

type SetupStep = { name: 'process' | 'invite' | 'widget'; icon: IconName; isDone: boolean; onPress: () => void };

/** A Builder's first steps in a workspace. Renders nothing once all of them are done. */
export function SetupChecklist({ hasWidgets, onAddWidget }: { hasWidgets: boolean; onAddWidget: () => void }) {
  const { t } = useTranslation('dashboard');
  const router = useRouter();
  const { processes, members, currentMember } = useSnapshot();
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  const steps = compact<SetupStep | false>([
    {
      name: 'process',
      icon: 'account-tree',
      isDone: processes.some((process) => process.currentWorkflowVersionId),
      onPress: () => router.navigate('/processes'),
    },
    currentMember.isOwner && {
      name: 'invite',
      icon: 'person-add',
      isDone: members.length > 1,
      onPress: () => setIsInviteOpen(true),
    },
    { name: 'widget', icon: 'dashboard-customize', isDone: hasWidgets, onPress: onAddWidget },
  ]);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <>
      <ListGroup>
        <View className="gap-2.5 p-3.5">
          <View className="flex-row items-baseline gap-3">
            <Text role="heading" aria-level={2} variant="bodyStrong" className="flex-1">
              {t('setup.title')}
            </Text>
            <Text variant="meta" tone="muted">
              {t('setup.progress', { doneCount, stepCount: steps.length })}
            </Text>
          </View>
          <ProgressBar label={t('setup.title')} progress={doneCount / steps.length} />
        </View>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={isDone ? 'check' : icon} tone={isDone ? 'success' : 'accent'} />}
            title={t(`setup.${name}.title`)}
            subtitle={t(isDone ? 'setup.done' : `setup.${name}.hint`)}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </ListGroup>
      <NewInviteSheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </>
  );
}
