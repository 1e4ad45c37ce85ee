import { act, screen } from 'expo-router/testing-library';

import { Text } from '@/components/ui/text';
import { FakeApiError } from '@/dev/fake-api/fake-api-server';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { refreshSnapshot } from '@/stores/workspace-store';
import { renderInWorkspace } from '@/tests/render-in-workspace';

function WorkspaceName() {
  return <Text>{useSnapshot().workspace.name}</Text>;
}

describe('workspace gate', () => {
  it('keeps the cached snapshot when the server is unreachable', async () => {
    const { server } = await renderInWorkspace(<WorkspaceName />);
    server.isOffline = true;

    await act(refreshSnapshot);

    expect(screen.getByText('Facilities')).toBeOnTheScreen();
  });

  it('shows the forbidden state after removal from the workspace', async () => {
    const { server } = await renderInWorkspace(<WorkspaceName />);
    server.forcedError = new FakeApiError(403, 'forbidden');

    await act(refreshSnapshot);

    expect(screen.getByText('Not available to you')).toBeOnTheScreen();
  });
});
