import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import { createAccount, type TestAccount } from './accounts';

export type TestWorkspace = { id: string; name: string; owner: TestAccount };
export type TestMember = TestAccount & { roleId: string };

export async function createWorkspace(name = 'Facilities', account?: TestAccount): Promise<TestWorkspace> {
  const owner = account ?? (await createAccount());
  const { data } = await api.createWorkspace({ client: owner.client, body: { name } });
  return { id: data.id, name, owner };
}

/** Returns the id of the role with `name`, which is created if the workspace has none. */
export async function findOrCreateRole({ id: workspaceId, owner: { client } }: TestWorkspace, name: string) {
  const { data: snapshot } = await api.getWorkspaceSnapshot({ client, path: { workspaceId } });
  const existingRole = snapshot.roles.find((role) => role.name === name);
  if (existingRole) return existingRole.id;
  const { data: role } = await api.saveRole({ client, path: { roleId: randomUUID() }, body: { workspaceId, name } });
  return role.id;
}

export async function addMember(workspace: TestWorkspace, displayName: string, roleName: string): Promise<TestMember> {
  const { client } = workspace.owner;
  const roleId = await findOrCreateRole(workspace, roleName);
  const { data: invite } = await api.createInvite({ client, body: { workspaceId: workspace.id, roleId } });
  const account = await createAccount(displayName, client.getConfig().baseURL);
  await api.acceptInvite({ client: account.client, body: { inviteCode: invite.inviteCode } });
  return { ...account, roleId };
}
