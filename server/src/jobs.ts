import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@naranhi/domain/common/time';

import { forgetOldAttempts } from './attempts/attempts.actions';
import { forgetOldCodes } from './auth/codes.actions';
import { forgetEndedSessions } from './auth/sessions.actions';
import { sendCaseReminders } from './brokerage/reminders.actions';
import type { Dependencies } from './dependencies';
import { remindOfPlusEnding } from './membership/reminders.actions';
import { forgetOldCalls } from './rateLimits/rateLimits.actions';
import { expireRequests } from './requests/expiry.actions';
import { removeUnusedUploads } from './uploads/uploads.actions';

type Job = (deps: Dependencies) => Promise<void>;

/** Timed work. Each is safe to run at any moment, and in several processes at once. */
export const JOBS: Job[] = [
  expireRequests,
  sendCaseReminders,
  remindOfPlusEnding,
  removeUnusedUploads,
  forgetOldCodes,
  forgetEndedSessions,
  forgetOldCalls,
  forgetOldAttempts,
];

const PAUSE = 5 * SECOND;

/** Runs the jobs every few seconds. Gives a way to stop, which waits for the round in hand. */
export function startJobs(deps: Dependencies): () => Promise<void> {
  const stop = new AbortController();

  async function runRounds(): Promise<void> {
    while (!stop.signal.aborted) {
      for (const job of JOBS) {
        await job(deps).catch((err: unknown) =>
          deps.log.error({ err, job: job.name }, 'job failed'),
        );
      }
      await sleep(PAUSE, undefined, { signal: stop.signal }).catch(() => {});
    }
  }

  const rounds = runRounds();
  return () => {
    stop.abort();
    return rounds;
  };
}
