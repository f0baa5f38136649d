import type { CodesRepository } from '@naranhi/server/auth/codes.repository';
import type { SessionsRepository } from '@naranhi/server/auth/sessions.repository';

import type { Tables } from '../tables';

export function codesRepository({ codes }: Tables): CodesRepository {
  return {
    lock: async (contactHash) => codes.first({ contactHash }),

    async replace(code, unlessSentAfter) {
      const { contactHash } = code;
      const last = codes.first({ contactHash });
      if (last && last.sentAt > unlessSentAfter) return false;
      codes.put({ contactHash }, code);
      return true;
    },

    async spendTry(contactHash) {
      const { triesLeft } = codes.one({ contactHash });
      codes.update({ contactHash }, { triesLeft: triesLeft - 1 });
    },

    async remove(contactHash) {
      codes.remove({ contactHash });
    },

    async removeSentBefore(moment) {
      codes.remove(({ sentAt }) => sentAt < moment);
    },
  };
}

export function sessionsRepository({ sessions, users }: Tables): SessionsRepository {
  return {
    add: async (session) => sessions.add(session),

    async findWithUser(id) {
      const session = sessions.first({ id });
      return session && { session, user: users.first((user) => user.id === session.userId) };
    },

    async advance(id, generation) {
      const advanced = sessions.update(
        (session) => session.id === id && session.generation <= generation,
        { generation },
      );
      return advanced.length > 0;
    },

    async attachUser(id, userId) {
      sessions.update({ id }, { userId, provenContact: null });
    },

    async remove(id) {
      sessions.remove({ id });
    },

    async removeAllOf(userId) {
      sessions.remove({ userId });
    },

    async removeExpired(now) {
      sessions.remove(({ expiresAt }) => expiresAt <= now);
    },
  };
}
