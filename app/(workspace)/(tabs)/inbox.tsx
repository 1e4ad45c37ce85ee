import { InboxScreen } from '@/components/notifications/inbox/inbox-screen';

export default function InboxRoute() {
  return <InboxScreen />;
}
