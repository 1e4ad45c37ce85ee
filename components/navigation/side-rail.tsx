import { useRouter, useSegments } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButtons } from '@/components/navigation/tab-buttons';
import { Logo } from '@/components/ui/logo';
import { TABS, type Tab } from '@/constants/tabs';
import { SnapshotContext } from '@/hooks/workspaces/use-snapshot';
import { useWorkspaceStore } from '@/stores/workspace-store';

/** The routes of the root stack that show the rail while a workspace is open. */
const ROOT_SEGMENTS_WITH_RAIL = ['(workspace)', 'settings', 'sync-status'];

/** Returns the `routeName` of the tab to which a screen belongs. Home has the screens that its header opens. */
function getSelectedRouteName(segments: string[]): string {
  const firstPathSegment = segments.find((segment) => !segment.startsWith('('));
  if (firstPathSegment === 'imports' || firstPathSegment === 'public-links') return 'processes';
  return TABS.find((tab) => tab.routeName === firstPathSegment)?.routeName ?? 'index';
}

/** The tabs of the wide layout. It is rendered outside the navigators, so that it stays while screens are pushed. */
export function SideRail() {
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const segments: string[] = useSegments();
  const snapshot = useWorkspaceStore((state) => state.snapshot);
  if (!snapshot || !ROOT_SEGMENTS_WITH_RAIL.includes(segments[0] ?? '')) return null;

  function openTab({ href }: Tab) {
    if (segments.includes('(tabs)')) router.navigate(href);
    else router.dismissTo(href);
  }

  return (
    <View style={{ paddingTop: insets.top, paddingLeft: insets.left }} className="bg-tab-bar">
      <View className="items-center py-6">
        <Logo hasWordmark={false} />
      </View>
      <SnapshotContext value={snapshot}>
        <View role="tablist" aria-orientation="vertical" className="w-[88px] px-1">
          <TabButtons selectedRouteName={getSelectedRouteName(segments)} onSelect={openTab} buttonClassName="py-2.5" />
        </View>
      </SnapshotContext>
    </View>
  );
}
