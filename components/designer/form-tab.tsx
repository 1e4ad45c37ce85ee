import { useQuery } from '@tanstack/react-query';

import { DesignerScreen } from '@/components/designer/designer-screen';
import { FormDesigner, type FormDesignerProps } from '@/components/designer/form-designer';
import { QueryContent } from '@/components/security/query-content';
import { createFormDesignQuery } from '@/hooks/designer/form-design-query';

export function FormTab(props: Omit<FormDesignerProps, 'design'>) {
  const designQuery = useQuery(createFormDesignQuery(props.process));
  // A failed refetch must not unmount the designer, which holds the draft.
  if (designQuery.data) return <FormDesigner design={designQuery.data} {...props} />;

  return (
    <DesignerScreen process={props.process} maxWidth="wide">
      <QueryContent query={designQuery}>{() => null}</QueryContent>
    </DesignerScreen>
  );
}
