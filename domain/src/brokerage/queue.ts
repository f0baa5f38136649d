import { z } from 'zod';

import { pageQuery } from '../api/page';
import { type Day, type Instant, seoulMoment } from '../common/time';
import { stage, STEPS } from './stages';

export const QUEUE_FILTERS = ['unclaimed', 'mine', 'overdue'] as const;

export const queueQuery = pageQuery.extend({
  filter: z.enum(QUEUE_FILTERS).optional(),
  /** Every live stage if left out. */
  stage: stage.optional(),
});
export type QueueQuery = z.output<typeof queueQuery>;
export type QueueChoice = Pick<QueueQuery, 'filter' | 'stage'>;

export const queueCounts = z.object({
  stages: z.record(z.enum(STEPS), z.int()),
  unclaimed: z.int(),
  overdue: z.int(),
  /** Today and the six days after it. */
  dueThisWeek: z.int(),
});
export type QueueCounts = z.output<typeof queueCounts>;

const END_OF_QUEUE = '2999-12-31T00:00:00.000Z';

/** Orders the queue by nearest deadline. An unclaimed case is due from when it began to wait. */
export function placeInQueue(dueOn: Day | null, waitingSince: Instant | null): Instant {
  const dueAt = dueOn ? seoulMoment(dueOn, '00:00') : END_OF_QUEUE;
  return waitingSince && waitingSince < dueAt ? waitingSince : dueAt;
}
