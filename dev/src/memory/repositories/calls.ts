import type { AttemptsRepository } from '@naranhi/server/attempts/attempts.repository';
import type { RateLimitsRepository } from '@naranhi/server/rateLimits/rateLimits.repository';

import type { Tables } from '../tables';

export function attemptsRepository({ attempts }: Tables): AttemptsRepository {
  return {
    async claim(attempt) {
      const { userId, route, key } = attempt;
      if (!attempts.has({ userId, route, key })) attempts.add(attempt);
      return attempts.one({ userId, route, key });
    },

    async removeBefore(moment) {
      attempts.remove(({ createdAt }) => createdAt < moment);
    },
  };
}

export function rateLimitsRepository({ rateLimits }: Tables): RateLimitsRepository {
  return {
    async count(key, now, resetsAtIfNew) {
      const last = rateLimits.first({ key });
      const tally =
        last && last.resetsAt > now
          ? { calls: last.calls + 1, resetsAt: last.resetsAt }
          : { calls: 1, resetsAt: resetsAtIfNew };
      rateLimits.put({ key }, { key, ...tally });
      return tally;
    },

    async removeEnded(now) {
      rateLimits.remove(({ resetsAt }) => resetsAt <= now);
    },
  };
}
