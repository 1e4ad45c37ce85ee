import { NewInviteSheet } from '@/components/members/new-invite-sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { MoveRecordsSheet } from '@/components/workflows/publishing/move-records-sheet';
import { SimulationSheet } from '@/components/workflows/simulation/simulation-sheet';
import { StepSheet } from '@/components/workflows/steps/step-sheet';
import { TransitionOrderSheet } from '@/components/workflows/transitions/transition-order-sheet';
import { TransitionSheet } from '@/components/workflows/transitions/transition-sheet';

/** Renders the requested sheet, except for those of PublishSheets. */
export function EditorSheet() {
  const { sheet, closeSheet } = useEditorContext();
  const { request } = sheet;

  switch (request?.type) {
    case 'step':
      return <StepSheet step={request.step} />;
    case 'transition':
      return <TransitionSheet step={request.step} transition={request.transition} />;
    case 'transitionOrder':
      return <TransitionOrderSheet step={request.step} />;
    case 'invite':
      return <NewInviteSheet initialRoleId={request.roleId} isOpen={sheet.isOpen} onClose={closeSheet} />;
    case 'simulation':
      return <SimulationSheet />;
    case 'moveRecords':
      return <MoveRecordsSheet />;
    default:
      return null;
  }
}
