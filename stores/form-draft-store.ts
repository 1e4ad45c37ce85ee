import { z } from 'zod';

import type { FieldDef } from '@/lib/api/generated';
import { zFieldDef, zFormVersion } from '@/lib/api/generated/zod.gen';
import type { FormDraft } from '@/lib/designer/form-draft';
import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import { getFormDraftPrefix } from '@/lib/sync/storage-keys';
import { useWorkspaceStore } from '@/stores/workspace-store';

/** An unsaved definition may break the rules of `zFieldDef`, as an empty label does. */
const definitionSchema = z.object({ key: z.string(), label: z.string(), type: zFieldDef.shape.type });

const formDraftFormat = defineStorageFormat<FormDraft>(
  1,
  z.object({
    baseVersion: zFormVersion.nullable(),
    titleFieldId: z.string().nullable(),
    fields: z.array(
      z.object({
        id: z.string(),
        definition: z.custom<FieldDef>((definition) => definitionSchema.safeParse(definition).success),
        savedKey: z.string().nullable(),
        sourceKey: z.string().nullable(),
        referenceKey: z.string().optional(),
        isKeySuggested: z.boolean(),
        isHiddenByRoleId: z.record(z.string(), z.boolean()),
      }),
    ),
  }),
);

function getFormDraftKey(processId: string): string {
  const { scope } = useWorkspaceStore.getState();
  if (!scope) throw new Error(`No workspace is open for processId=${processId}`);
  return getFormDraftPrefix(scope) + processId;
}

export async function saveFormDraft(processId: string, draft: FormDraft): Promise<void> {
  await storage.writeEntries([[getFormDraftKey(processId), formDraftFormat.serialize(draft)]]);
}

export async function loadFormDraft(processId: string): Promise<FormDraft | null> {
  const [text] = await storage.readValues([getFormDraftKey(processId)]);
  return formDraftFormat.parse(text) ?? null;
}

export async function deleteFormDraft(processId: string): Promise<void> {
  await storage.removeKeys([getFormDraftKey(processId)]);
}
