import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DesignerScreen } from '@/components/designer/designer-screen';
import { FormDesigner, type FormDesignerProps } from '@/components/designer/form-designer';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { createFormDesignQuery } from '@/hooks/designer/form-design-query';
import { useStoredDraft } from '@/hooks/designer/use-stored-draft';
import { formDraftStorage } from '@/lib/designer/draft-storage';

export function FormTab(props: Omit<FormDesignerProps, 'design' | 'storedDraft'>) {
  const designQuery = useQuery(createFormDesignQuery(props.process));
  const storedDraft = useStoredDraft(formDraftStorage, props.process.id);
  // The designer holds the draft, so neither a failed refetch nor a reset of the query cache may unmount it.
  const [design, setDesign] = useState(designQuery.data);
  if (designQuery.data && designQuery.data !== design) setDesign(designQuery.data);

  if (design && storedDraft) return <FormDesigner design={design} storedDraft={storedDraft} {...props} />;

  return (
    <DesignerScreen process={props.process} maxWidth="wide">
      <QueryContent query={designQuery}>{() => null}</QueryContent>
    </DesignerScreen>
  );
}
