import { ProcessListScreen } from '@/components/processes/process-list-screen';

export default function ProcessesRoute() {
  return <ProcessListScreen />;
}
