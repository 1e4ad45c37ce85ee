import { Stack } from 'expo-router';
import { View } from 'react-native';

import { SideRail } from '@/components/navigation/side-rail';
import { useDeferredLink } from '@/hooks/accounts/use-deferred-link';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { useAuthStore } from '@/stores/auth-store';

/** When the session starts or ends, the history is replaced with the first screen of the group that becomes available. */
export function RootStack() {
  const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
  const isWideLayout = useIsWideLayout();
  useDeferredLink(isSignedIn);

  return (
    <View className="flex-1 flex-row">
      {isWideLayout && <SideRail />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="workspaces" />
            <Stack.Screen name="(workspace)" />
            <Stack.Screen name="record/[workspaceId]/[recordId]" />
            <Stack.Screen name="start/[workspaceId]/[processId]" />
            <Stack.Screen name="sync-status" />
            <Stack.Screen name="settings/index" />
            <Stack.Screen name="settings/delete-account" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </View>
    </View>
  );
}
