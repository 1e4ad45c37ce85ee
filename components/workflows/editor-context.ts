import { createContext, useContext } from 'react';

import type { WorkflowDraftController } from '@/hooks/workflows/use-workflow-draft';
import type { FieldDef, Process, Step, WorkflowDraft } from '@/lib/api/generated';
import type { EditableTransition, WorkflowDefinition } from '@/lib/workflows/definition';

/** Without `step` or `transition`, the sheet creates one. */
export type SheetRequest =
  | { type: 'step'; step?: Step }
  | { type: 'transition'; step: Step; transition?: EditableTransition }
  | { type: 'transitionOrder'; step: Step }
  | { type: 'invite'; roleId?: string }
  | { type: 'simulation' | 'unsavedForm' | 'replay' | 'accessReview' | 'moveRecords' };

/** `request` outlives `isOpen` for the closing animation. `key` changes with each request and resets the sheet. */
export type SheetState = { key: number; isOpen: boolean; request: SheetRequest | null };

type EditorContextValue = {
  process: Process;
  /** The fields of the saved form. */
  fields: FieldDef[];
  workflow: WorkflowDraftController;
  /** The last saved state, which the validation issues describe. */
  draft: WorkflowDraft;
  /** The state on screen. */
  definition: WorkflowDefinition;
  sheet: SheetState;
  openSheet: (request: SheetRequest) => void;
  closeSheet: () => void;
};

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const context = useContext(EditorContext);
  if (!context) throw new Error('useEditorContext must be called inside WorkflowTab.');
  return context;
}
