import type { DecisionRequest } from '@saltbush/core/api/moderation';
import { enforceHourlyLimit } from '../auth/rate-limit';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { saveSuspension } from '../submissions/suspension-repository';
import { findSubmission, MODERATION_SOURCES } from './repository';

const REPORTS_PER_USER_PER_HOUR = 30;

function createNotFoundError(): HttpError {
  return new HttpError(404, 'submission_not_found', 'That item is no longer available.');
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
    if (!isApplied) {
      throw new HttpError(409, 'submission_changed', 'This item was edited or decided after you loaded it.');
    }
    await transaction.deleteFrom('abuseReports').where('submissionId', '=', id).execute();
    await transaction
      .insertInto('moderationDecisions')
      .values({ submissionId: id, revision, kind, authorId, moderatorId, decision, reason, decidedAt })
      .execute();
  });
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
  await context.database
    .insertInto('abuseReports')
    .values({
      submissionId: id,
      revision: submission.revision,
      authorId: submission.authorId,
      reporterId,
      reason,
    })
    .onConflict((conflict) =>
      conflict.columns(['submissionId', 'revision', 'reporterId']).doUpdateSet({ reason }),
    )
    .execute();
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
