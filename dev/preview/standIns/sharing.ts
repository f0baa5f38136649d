import type { Sharing } from '../../../app/src/device/sharing';

export const sharing: Sharing = {
  share: async ({ message }) => window.alert(message),
};
