import { Stack } from 'expo-router';

import { WorkspaceGate } from '@/components/workspaces/workspace-gate';

export default function WorkspaceLayout() {
  return (
    <WorkspaceGate>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </WorkspaceGate>
  );
}
