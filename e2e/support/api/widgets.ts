import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import type { TestWorkspace } from './workspaces';

export async function addWidgets(workspace: TestWorkspace, widgets: Omit<api.WidgetInput, 'workspaceId'>[]) {
  for (const widget of widgets) {
    await api.saveWidget({
      client: workspace.owner.client,
      path: { widgetId: randomUUID() },
      body: { ...widget, workspaceId: workspace.id },
    });
  }
}
