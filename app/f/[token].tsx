import { useLocalSearchParams } from 'expo-router';

import { VisitorScreen } from '@/components/public-forms/visitor-screen';

/** Needs no session. The short path keeps a poster's QR code easy to scan. */
export default function PublicFormRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <VisitorScreen key={token} token={token} />;
}
