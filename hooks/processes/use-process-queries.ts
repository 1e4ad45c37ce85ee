import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getOpenRecordCounts, listTemplates } from '@/lib/api/generated';

export function useOpenRecordCounts() {
  const workspaceId = useSnapshot().workspace.id;
  return useQuery({
    queryKey: ['records', workspaceId, 'openCounts'],
    queryFn: async () => (await getOpenRecordCounts({ query: { workspaceId } })).data.countByProcessId,
  });
}

export function useTemplateGallery() {
  const { i18n } = useTranslation();
  const { workspace, roles } = useSnapshot();
  return useQuery({
    // The server translates the templates and matches their roles to those of the workspace.
    queryKey: ['templates', workspace.id, i18n.language, roles],
    queryFn: async () => (await listTemplates({ query: { workspaceId: workspace.id } })).data,
    placeholderData: keepPreviousData,
  });
}
