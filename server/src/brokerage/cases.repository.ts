import type { QueueCounts } from '@naranhi/domain/brokerage/queue';
import type { Stage } from '@naranhi/domain/brokerage/stages';
import type { Day, Instant } from '@naranhi/domain/common/time';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { countOf } from '../database/counting';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import type { FiledCase } from './caseRecord';

export interface CaseFilter {
  stage?: Stage;
  isUnclaimed?: boolean;
  staffId?: string;
  dueBefore?: Day;
}

export interface CasesRepository {
  find(id: string): Promise<FiledCase | undefined>;
  /** By `queueAt` and then id, both rising. The slice's position holds a `queueAt`. */
  listLive(filter: CaseFilter, slice: Slice): Promise<FiledCase[]>;
  /** Newest first. */
  listEnded(filter: CaseFilter, slice: Slice): Promise<FiledCase[]>;
  count(week: { first: Day; last: Day }): Promise<QueueCounts>;
  lock(id: string): Promise<FiledCase | undefined>;
  /** Every case on the user's deals, and the live ones that they hold as staff. */
  lockAllOf(userId: string): Promise<FiledCase[]>;
  /** Passes over cases that another transaction holds. */
  lockToRemind(now: Instant, limit: number): Promise<FiledCase[]>;
  /** Adds a case, or writes back one that this transaction has locked. */
  save(filed: FiledCase): Promise<void>;
  /** The number in a staff member's alias, given out when it is first asked for. */
  staffNumberOf(userId: string): Promise<number>;
}

const CASES = sql`
  SELECT id, deal_id AS "dealId", subject, client_side AS "clientSide", parties,
    staff_id AS "staffId", staff_alias AS "staffAlias", waiting_since AS "waitingSince", stage,
    agreed, transaction, quote, stage_dates AS "stageDates", planned_dates AS "plannedDates",
    visits, ticked, sent_reminders AS "sentReminders", created_at AS "createdAt",
    due_on AS "dueOn", queue_at AS "queueAt", remind_at AS "remindAt"
  FROM brokerage_cases`;

function matching({ stage, isUnclaimed, staffId, dueBefore }: CaseFilter): Sql {
  return sql`
    ${andIf(stage, sql`stage = ${stage}`)}
    ${andIf(isUnclaimed, sql`staff_id IS NULL`)}
    ${andIf(staffId, sql`staff_id = ${staffId}`)}
    ${andIf(dueBefore, sql`due_on < ${dueBefore}`)}`;
}

function countWhere(condition: Sql): Sql {
  return countOf(sql`SELECT FROM brokerage_cases WHERE ${condition}`);
}

export function casesRepository(db: Connection): CasesRepository {
  return {
    find: (id) => db.first(sql`${CASES} WHERE id = ${id}`),

    listLive: (filter, { after, limit }) =>
      db.all(sql`
        ${CASES} WHERE is_live ${matching(filter)}
        ${andIf(after, sql`(queue_at, id) > (${after?.createdAt}, ${after?.id})`)}
        ORDER BY queue_at, id LIMIT ${limit}`),

    listEnded: (filter, slice) =>
      db.all(sql`
        ${CASES} WHERE NOT is_live ${matching(filter)} ${newestFirst('brokerage_cases', slice)}`),

    count: ({ first, last }) =>
      db.one(sql`
        SELECT
          json_build_object(
            'visit', ${countWhere(sql`stage = 'visit'`)},
            'contract', ${countWhere(sql`stage = 'contract'`)},
            'registration', ${countWhere(sql`stage = 'registration'`)},
            'done', ${countWhere(sql`stage = 'done'`)}
          ) AS stages,
          ${countWhere(sql`is_live AND staff_id IS NULL`)} AS unclaimed,
          ${countWhere(sql`is_live AND due_on < ${first}`)} AS overdue,
          ${countWhere(sql`is_live AND due_on BETWEEN ${first} AND ${last}`)} AS "dueThisWeek"`),

    lock: (id) => db.first(sql`${CASES} WHERE id = ${id} FOR NO KEY UPDATE`),

    lockAllOf: (userId) =>
      db.all(sql`
        ${CASES}
        WHERE (is_live AND staff_id = ${userId}) OR deal_id = ANY(ARRAY(
          SELECT id FROM deals WHERE owner_id = ${userId} OR offerer_id = ${userId}))
        ORDER BY id FOR NO KEY UPDATE`),

    lockToRemind: (now, limit) =>
      db.all(sql`
        ${CASES} WHERE remind_at <= ${now}
        ORDER BY remind_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`),

    async save(filed) {
      await db.run(sql`
        INSERT INTO brokerage_cases (id, deal_id, subject, client_side, parties, staff_id,
          staff_alias, waiting_since, stage, agreed, transaction, quote, stage_dates, planned_dates,
          visits, ticked, sent_reminders, created_at, due_on, queue_at, remind_at)
        VALUES (${filed.id}, ${filed.dealId}, ${filed.subject}, ${filed.clientSide},
          ${JSON.stringify(filed.parties)}, ${filed.staffId}, ${filed.staffAlias},
          ${filed.waitingSince}, ${filed.stage}, ${filed.agreed}, ${filed.transaction},
          ${filed.quote}, ${filed.stageDates}, ${filed.plannedDates},
          ${JSON.stringify(filed.visits)}, ${filed.ticked}, ${filed.sentReminders},
          ${filed.createdAt}, ${filed.dueOn}, ${filed.queueAt}, ${filed.remindAt})
        ON CONFLICT (id) DO UPDATE SET parties = excluded.parties, staff_id = excluded.staff_id,
          staff_alias = excluded.staff_alias, waiting_since = excluded.waiting_since,
          stage = excluded.stage, transaction = excluded.transaction, quote = excluded.quote,
          stage_dates = excluded.stage_dates, planned_dates = excluded.planned_dates,
          visits = excluded.visits, ticked = excluded.ticked,
          sent_reminders = excluded.sent_reminders, due_on = excluded.due_on,
          queue_at = excluded.queue_at, remind_at = excluded.remind_at`);
    },

    async staffNumberOf(userId) {
      // Looking first keeps the numbers short: an insert uses one up even when it adds no row.
      const { number } =
        (await db.first<{ number: number }>(
          sql`SELECT number FROM staff_numbers WHERE user_id = ${userId}`,
        )) ??
        (await db.one<{ number: number }>(sql`
          INSERT INTO staff_numbers (user_id) VALUES (${userId})
          ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id RETURNING number`));
      return number;
    },
  };
}
