import type { Page } from '@saltbush/core/api/common';
import type { DecisionRequest, QueueItem } from '@saltbush/core/api/moderation';
import { getPoiValues } from '@saltbush/core/pois/edits';
import { enforceHourlyLimit } from '../auth/rate-limit';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { requireMapVersion } from '../map-data/versions';
import { listPoiDetails } from '../submissions/poi-details';
import { saveSuspension } from '../submissions/suspension-repository';
import {
  findSubmission,
  insertDecision,
  listQueueItems,
  MODERATION_SOURCES,
  revokeDecision,
  saveReport,
} from './repository';

const REPORTS_PER_USER_PER_HOUR = 30;

function createNotFoundError(): HttpError {
  return new HttpError(404, 'submission_not_found', 'That item is no longer available.');
}

function createChangedError(): HttpError {
  return new HttpError(409, 'submission_changed', 'This item was edited or decided after you loaded it.');
}

/** Applies and logs a decision. Throws 409 unless `revision` is the submission's current one. */
export function decideSubmission(
  { database, getTime }: StorageContext,
  moderatorId: string,
  id: string,
  { decision, revision, ...request }: DecisionRequest,
): Promise<void> {
  const decidedAt = getTime().toISOString();
  const reason = request.reason || null;
  const outcome =
    decision === 'approve'
      ? ({ status: 'approved', rejectionReason: null } as const)
      : ({ status: 'rejected', rejectionReason: reason } as const);
  return database.transaction().execute(async (transaction) => {
    const submission = await findSubmission(transaction, id);
    if (!submission) throw createNotFoundError();
    const { kind, authorId } = submission;
    const isApplied =
      submission.revision === revision &&
      (await MODERATION_SOURCES[kind].updateStatus(transaction, {
        id,
        authorId,
        revision,
        decidedAt,
        ...outcome,
      }));
    if (!isApplied) throw createChangedError();
    await insertDecision(transaction, {
      submissionId: id,
      revision,
      kind,
      authorId,
      moderatorId,
      decision,
      reason,
      decidedAt,
      previousStatus: submission.status,
      nextRevision: (await findSubmission(transaction, id))?.revision,
    });
  });
}

/**
 * Returns the item that was decided at `revision` to the queue, with its reports, and resolves to its new
 * revision. Throws 409 when it has changed since that decision.
 */
export function undoDecision(
  { database, getTime }: StorageContext,
  id: string,
  revision: number,
): Promise<{ revision: number }> {
  const decidedAt = getTime().toISOString();
  return database.transaction().execute(async (transaction) => {
    const decision = await revokeDecision(transaction, id, revision, decidedAt);
    const isApplied =
      decision?.nextRevision &&
      (decision.previousStatus === 'pending' || decision.previousStatus === 'approved') &&
      (await MODERATION_SOURCES[decision.kind].updateStatus(transaction, {
        id,
        authorId: decision.authorId,
        revision: decision.nextRevision,
        status: decision.previousStatus,
        rejectionReason: null,
        decidedAt,
      }));
    const submission = isApplied && (await findSubmission(transaction, id));
    if (!submission) throw createChangedError();
    return { revision: submission.revision };
  });
}

/** A page of the queue. Each correction of a POI comes with that POI's present values. */
export async function listQueue(
  context: StorageContext,
  query: Parameters<typeof listQueueItems>[1],
): Promise<Page<QueueItem>> {
  const page = await listQueueItems(context.database, query);
  const corrections = page.items.filter(({ content }) => content.changes && !content.poiKind);
  if (corrections.length === 0) return page;
  const poiIds = corrections.flatMap(({ subject }) => subject?.id ?? []);
  const pois = await listPoiDetails(context.database, await requireMapVersion(context), poiIds);
  for (const { subject, content } of corrections) {
    const poi = pois.find(({ id }) => id === subject?.id);
    content.previousValues = poi && getPoiValues(poi);
  }
  return page;
}

/** Returns an approved item to the queue. It stays public meanwhile, so that no traveller can hide content alone. */
export async function reportSubmission(
  context: StorageContext,
  reporterId: string,
  id: string,
  reason: string,
): Promise<void> {
  await enforceHourlyLimit(context, `abuse-report:${reporterId}`, REPORTS_PER_USER_PER_HOUR);
  const submission = await findSubmission(context.database, id);
  if (submission?.status !== 'approved') throw createNotFoundError();
  const { revision, authorId, text: reportedText } = submission;
  await saveReport(context.database, {
    submissionId: id,
    revision,
    authorId,
    reporterId,
    reason,
    reportedText,
  });
}

/** Stops `authorId` from posting. Their approved items stay public, and their trips keep syncing. */
export async function suspendAuthor(
  { database, getTime }: StorageContext,
  moderatorId: string,
  authorId: string,
  reason: string,
): Promise<void> {
  if (
    !(await saveSuspension(database, { authorId, moderatorId, reason, suspendedAt: getTime().toISOString() }))
  ) {
    throw new HttpError(409, 'not_suspendable', 'That account is a moderator’s or no longer exists.');
  }
}
