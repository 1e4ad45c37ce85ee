import { DashboardScreen } from '@/components/dashboard/dashboard-screen';

export default function HomeRoute() {
  return <DashboardScreen />;
}
