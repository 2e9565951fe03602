import type { PoiEdit, PoiEditInput } from '@saltbush/core/api/poi-edits';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { DAY_MS } from '@saltbush/core/format/dates';
import { applyPoiEdits, findPositionError, getAddedPoiId } from '@saltbush/core/pois/edits';
import { getPoiKind, NATIONWIDE_POI_KINDS } from '@saltbush/core/pois/kinds';
import { enforceHourlyLimit } from '../auth/rate-limit';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { requireMapVersion } from '../map-data/versions';
import { requirePoiDetails } from '../submissions/poi-details';
import { deleteUnapprovedEdit, findPoiEdit, insertPoiEdit } from './edit-repository';
import { readSurroundings } from './surroundings';

const EDITS_PER_AUTHOR_PER_HOUR = 500;

async function createPoiEdit(context: StorageContext, authorId: string, input: PoiEditInput): Promise<void> {
  const { database } = context;
  const { id, kind, changes } = input;
  await enforceHourlyLimit(context, `poi-edit:${authorId}`, EDITS_PER_AUTHOR_PER_HOUR);
  const current = input.poiId ? await requirePoiDetails(context, input.poiId) : null;
  // The input schema guarantees a kind when there is no current POI.
  const poi = applyPoiEdits({
    id: current?.id ?? getAddedPoiId(id),
    mapped: current,
    edits: [input],
  }) as PoiDetails;
  const positionError = changes.position && findPositionError(changes.position, current);
  if (positionError) throw new HttpError(422, 'invalid_position', positionError);

  const now = context.getTime();
  // A date from a fast device clock would outrank every later edit. Australian dates run up to a day ahead of UTC.
  const isFutureDate = Date.parse(input.observedOn) > now.getTime() + DAY_MS;
  const edit = {
    id,
    kind,
    changes,
    authorId,
    poiId: poi.id,
    poiName: (current ?? poi).name,
    surroundings:
      changes.position && (await readSurroundings(database, await requireMapVersion(context), poi)),
    isNationwide: NATIONWIDE_POI_KINDS.includes(getPoiKind(poi)),
    observedOn: isFutureDate ? now.toISOString().slice(0, 10) : input.observedOn,
    submittedAt: now.toISOString(),
  };
  await insertPoiEdit(database, edit, poi);
}

/** Stores an edit as pending. An id that the author has used before returns that edit unchanged. */
export async function savePoiEdit(
  context: StorageContext,
  authorId: string,
  input: PoiEditInput,
): Promise<PoiEdit> {
  if (!(await findPoiEdit(context.database, input.id))) await createPoiEdit(context, authorId, input);
  const edit = await findPoiEdit(context.database, input.id);
  if (edit?.authorId !== authorId) throw new HttpError(409, 'id_in_use', 'That edit id is already in use.');
  return edit;
}

export async function withdrawPoiEdit(
  { database }: StorageContext,
  authorId: string,
  id: string,
): Promise<void> {
  if (await deleteUnapprovedEdit(database, authorId, id)) return;
  throw (await findPoiEdit(database, id))?.authorId === authorId
    ? new HttpError(409, 'edit_approved', 'This is on the map now. Suggest a correction to change it.')
    : new HttpError(404, 'edit_not_found', 'That edit no longer exists.');
}
