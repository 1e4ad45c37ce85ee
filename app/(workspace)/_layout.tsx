import { Stack } from 'expo-router';

import { WorkspaceGate } from '@/components/workspaces/workspace-gate';

export default function WorkspaceLayout() {
  return (
    <WorkspaceGate>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* From iOS 26, a swipe to the right anywhere goes back, which would take over a drag from the palette. */}
        <Stack.Screen name="processes/[processId]" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
    </WorkspaceGate>
  );
}
