import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { Screen } from '@/components/ui/layout/screen';

export function ForbiddenScreen() {
  return (
    <Screen back={{}}>
      <ForbiddenState />
    </Screen>
  );
}
