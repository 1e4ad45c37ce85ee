import { useQuery } from '@tanstack/react-query';

import { getPublicForm } from '@/lib/api/generated';
import { loadVisitorDraft } from '@/lib/public-forms/visitor-submission';

/** Loads the form behind a link, and what the visitor has already typed into it on this device. */
export function usePublicForm(token: string) {
  return useQuery({
    queryKey: ['publicForms', token],
    queryFn: async () => ({
      publicForm: (await getPublicForm({ path: { token } })).data,
      storedDraft: await loadVisitorDraft(token),
    }),
    // A later visit must read the draft again.
    gcTime: 0,
  });
}
