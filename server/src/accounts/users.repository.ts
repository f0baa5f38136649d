import type { Account } from '@naranhi/domain/accounts/account';
import type { Role } from '@naranhi/domain/accounts/roles';
import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface User extends Omit<Account, 'membership'> {
  plusUntil: Instant | null;
  suspendedAt: Instant | null;
}

/** Deleted accounts are never found. */
export interface UsersRepository {
  /** False if another account has the phone or the e-mail address. */
  add(user: User): Promise<boolean>;
  find(id: string): Promise<User | undefined>;
  findByContact(contact: string): Promise<User | undefined>;
  idsWithRole(role: Role): Promise<string[]>;
  lock(id: string): Promise<User | undefined>;
  /** Writes back a user that this transaction has locked. */
  save(user: User): Promise<void>;
  countCompletedDeal(id: string): Promise<void>;
}

export const USER_COLUMNS = sql`
  users.id, users.role, users.provider_category AS "providerCategory",
  users.display_name AS "displayName", users.nickname, users.phone, users.email, users.verification,
  users.plus_until AS "plusUntil", users.suspended_at AS "suspendedAt",
  users.created_at AS "createdAt"`;

const LIVE_USERS = sql`SELECT ${USER_COLUMNS} FROM users WHERE deleted_at IS NULL`;

export function usersRepository(db: Connection): UsersRepository {
  return {
    async add(user) {
      const added = await db.run(sql`
        INSERT INTO users (id, role, provider_category, display_name, nickname, phone, email,
          verification, plus_until, consented_at, created_at)
        VALUES (${user.id}, ${user.role}, ${user.providerCategory}, ${user.displayName},
          ${user.nickname}, ${user.phone}, ${user.email}, ${user.verification}, ${user.plusUntil},
          ${user.createdAt}, ${user.createdAt})
        ON CONFLICT DO NOTHING`);
      return added > 0;
    },

    find: (id) => db.first(sql`${LIVE_USERS} AND id = ${id}`),

    findByContact: (contact) =>
      db.first(sql`${LIVE_USERS} AND (phone = ${contact} OR email = ${contact})`),

    async idsWithRole(role) {
      const users = await db.all<User>(sql`${LIVE_USERS} AND role = ${role}`);
      return users.map(({ id }) => id);
    },

    // NO KEY lets other transactions go on adding rows that refer to this one.
    lock: (id) => db.first(sql`${LIVE_USERS} AND id = ${id} FOR NO KEY UPDATE`),

    async save(user) {
      await db.run(sql`
        UPDATE users SET role = ${user.role}, provider_category = ${user.providerCategory},
          display_name = ${user.displayName}, nickname = ${user.nickname}, phone = ${user.phone},
          email = ${user.email}, verification = ${user.verification},
          plus_until = ${user.plusUntil}, suspended_at = ${user.suspendedAt}
        WHERE id = ${user.id}`);
    },

    async countCompletedDeal(id) {
      await db.run(sql`UPDATE users SET completed_deals = completed_deals + 1 WHERE id = ${id}`);
    },
  };
}
