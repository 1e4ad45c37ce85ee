import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';

/** With `shouldReturn`, the list opens the current address again in the workspace that the user chooses. */
export function WorkspaceListRedirect({ shouldReturn }: { shouldReturn: boolean }) {
  const pathname = usePathname();
  const params = useGlobalSearchParams<Record<string, string>>();
  // Captured once, because the redirect itself changes the address.
  const [next] = useState(shouldReturn && pathname !== '/' ? `${pathname}?${new URLSearchParams(params)}` : null);

  return <Redirect href={next ? `/workspaces?next=${encodeURIComponent(next)}` : '/workspaces'} />;
}
