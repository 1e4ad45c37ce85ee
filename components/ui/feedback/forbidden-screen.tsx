import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { Screen, type ScreenProps } from '@/components/ui/layout/screen';

export function ForbiddenScreen({ back = {}, message }: Pick<ScreenProps, 'back'> & { message?: string }) {
  return (
    <Screen back={back}>
      <ForbiddenState message={message} />
    </Screen>
  );
}
