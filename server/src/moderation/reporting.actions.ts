import { found, Refusal } from '@naranhi/domain/api/refusal';
import { isWriting, type Report, type TargetWithReason } from '@naranhi/domain/moderation/report';
import { REPORTS_TO_HIDE, tallyReasons } from '@naranhi/domain/moderation/rules';
import { refusalToSee } from '@naranhi/domain/offers/eligibility';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import { type LockedWriting, lockWriting } from '../community/access';
import type { Dependencies } from '../dependencies';
import { enforceSeal } from '../offers/access';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import { hideForReview } from './hiding.actions';

export async function fileReport(
  deps: Dependencies,
  caller: User,
  input: TargetWithReason,
  attempt?: Attempt,
): Promise<Report> {
  await countCall(deps, ACCOUNT_LIMITS.reports, caller.id);
  return transact(deps, async (work) => {
    const reporter = await lockActor(work, caller);
    const id = await createOnce(work, attempt, async (id) => {
      const report: Report = {
        id,
        reporterId: reporter.id,
        status: 'open',
        createdAt: work.now,
        ...input,
      };
      if (isWriting(report)) {
        const locked = await lockWriting(work, reporter, report);
        await addReport(work, report, locked.writing.authorId);
        await hideIfMuchReported(work, locked);
      } else {
        await addReport(work, report, await lockOnMarket(work, reporter, report));
      }
    });
    return found(await work.reports.find(id));
  });
}

/** Locks an offer or a request that the reporter may see, and gives the id of its author. */
async function lockOnMarket(work: Work, reporter: User, report: Report): Promise<string> {
  if (report.targetType === 'offer') {
    const { offer, request } = found(await work.offers.lock(report.targetId));
    enforceSeal(reporter, offer, request);
    return offer.offererId;
  }

  const { ownerId, terms } = found(await work.requests.lock(report.targetId));
  if (ownerId !== reporter.id && refusalToSee(reporter, terms)) throw new Refusal('not_found');
  return ownerId;
}

async function addReport(work: Work, report: Report, authorId: string): Promise<void> {
  if (authorId === report.reporterId) throw new Refusal('cannot_report_own');
  if (!(await work.reports.add(report))) throw new Refusal('already_reported');
  work.refresh({ role: 'moderator' });
}

async function hideIfMuchReported(work: Work, locked: LockedWriting): Promise<void> {
  const reasons = await work.reports.reasonsThatCount(locked.writing.id);
  if (reasons.length < REPORTS_TO_HIDE || locked.writing.hiddenAt !== null) return;
  const [commonest] = tallyReasons(reasons);
  await hideForReview(work, locked, found(commonest).reason);
}
