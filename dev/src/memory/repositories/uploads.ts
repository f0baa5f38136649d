import type { UploadsRepository } from '@naranhi/server/uploads/uploads.repository';

import type { Tables } from '../tables';

export function uploadsRepository({ uploads }: Tables): UploadsRepository {
  return {
    add: async (upload) => uploads.add(upload),

    find: async (id) => uploads.first({ id }),

    lockAll: async (ids) => uploads.all(({ id }) => ids.includes(id)),

    lockUnattachedOf: async (uploaderId) =>
      uploads.all({ uploaderId }).filter(({ removeAt }) => removeAt !== null),

    lockDue: async (now, limit) =>
      uploads.all(({ removeAt }) => removeAt !== null && removeAt <= now).slice(0, limit),

    async setPublic(ids, isPublic) {
      uploads.update(({ id }) => ids.includes(id), { isPublic });
    },

    async setRemoveAt(ids, removeAt) {
      uploads.update(({ id }) => ids.includes(id), { removeAt });
    },

    async removeAll(ids) {
      uploads.remove(({ id }) => ids.includes(id));
    },
  };
}
