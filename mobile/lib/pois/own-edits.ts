import { poiIdSchema } from '@saltbush/core/api/common';
import {
  type EditMarker,
  type PoiEdit,
  poiEditInputSchema,
  poiEditSchema,
} from '@saltbush/core/api/poi-edits';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { defineOutbox, type OutboxItem } from '../outbox/outbox';
import type { SendContext } from '../outbox/queue';
import { defineOwnSubmissions } from '../submissions/own-submissions';

/** `poiId` is the id that an added POI will have. */
const queuedEditSchema = z.object({ ...poiEditInputSchema.shape, poiId: poiIdSchema, poiName: z.string() });

export type OwnEdit = PoiEdit | OutboxItem<z.infer<typeof queuedEditSchema>>;

export const sentEdits = defineOwnSubmissions('poiEdit', '/account/poi-edits', poiEditSchema);

export async function withdrawEdit(
  { runtime, api, ownerId }: SendContext,
  { id }: { id: string },
): Promise<void> {
  await api.requestNoContent(`/account/poi-edits/${id}`, { method: 'DELETE' });
  await sentEdits.replaceItems(runtime, ownerId, { id }, []);
}

export const editOutbox = defineOutbox({
  kind: 'poiEdit',
  schema: queuedEditSchema,
  getKey: ({ id }) => id,
  async send({ runtime, api, ownerId }, { poiId, poiName, ...input }) {
    const edit = await api.requestJson('/poi-edits', poiEditSchema, {
      body: input.kind ? input : { ...input, poiId },
    });
    await sentEdits.replaceItems(runtime, ownerId, { id: edit.id }, [edit]);
  },
  retract: withdrawEdit,
});

/** The active account's edits of `poiId`, or of every POI, newest first. */
export async function listOwnEdits(executor: SqlExecutor, poiId?: string): Promise<OwnEdit[]> {
  const queuedEdits = await editOutbox.listItems(executor);
  const edits = await sentEdits.listItems(executor, poiId);
  const sentIds = new Set(edits.map(({ id }) => id));
  return [
    ...queuedEdits.filter((edit) => (!poiId || edit.poiId === poiId) && !sentIds.has(edit.id)).reverse(),
    ...edits,
  ];
}

export function isAwaitingDecision(edit: OwnEdit): boolean {
  return 'status' in edit ? edit.status === 'pending' : edit.sendError === null;
}

/** The POIs that the undecided ones of `edits` would add. */
export function listPendingPois(edits: OwnEdit[] = []): Omit<EditMarker, 'state'>[] {
  return edits
    .filter(isAwaitingDecision)
    .flatMap(({ kind, poiId: id, poiName: name, changes: { position } }) =>
      kind && position ? { ...position, id, kind, name } : [],
    );
}
