import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkList } from '@/components/public-forms/link-list';
import { LinkSheet } from '@/components/public-forms/link-sheet';
import { NewLinkSheet } from '@/components/public-forms/new-link-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Screen } from '@/components/ui/layout/screen';
import { usePublicAccess } from '@/hooks/public-forms/use-public-links';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { PublicLink } from '@/lib/api/generated';
import { findProcess, getSubmissionFields } from '@/lib/snapshots/lookups';

export function PublicLinksScreen({ processId }: { processId: string }) {
  const { t } = useTranslation('publicForms');
  const snapshot = useSnapshot();
  const isOnline = useIsOnline();
  const accessQuery = usePublicAccess(processId);
  const [isCreating, setIsCreating] = useState(false);
  const [openLink, setOpenLink] = useState<PublicLink | null>(null);

  const process = findProcess(snapshot, processId);
  if (!process) return <ForbiddenScreen />;
  const fields = getSubmissionFields(snapshot, process);
  const access = accessQuery.data;
  const isPublic = process.status === 'published' && Boolean(access?.links.length);

  function showCreatedLink(link: PublicLink) {
    setIsCreating(false);
    setOpenLink(link);
  }

  return (
    <Screen
      back={{ fallbackHref: '/processes' }}
      overline={process.name}
      title={t('title')}
      titleAccessory={access && <Badge tone={isPublic ? 'success' : 'neutral'} label={t(isPublic ? 'on' : 'off')} />}
      onRefresh={accessQuery.refetch}
      footer={
        access && (
          <Button
            icon="add-link"
            label={t('create.title')}
            isDisabled={!isOnline}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryContent query={accessQuery} isAvailableOffline>
        {(loadedAccess) => <LinkList access={loadedAccess} fields={fields} onOpenLink={setOpenLink} />}
      </QueryContent>
      <NewLinkSheet
        processId={processId}
        fields={fields}
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={showCreatedLink}
      />
      <LinkSheet process={process} link={openLink} onClose={() => setOpenLink(null)} />
    </Screen>
  );
}
