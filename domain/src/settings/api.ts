import type { Endpoints } from '../api/endpoint';
import { settings } from './settings';

export const settingsApi = {
  read: {
    method: 'get',
    path: '/settings',
    summary: 'Read the limits that an operator can change',
    access: 'account',
    reply: settings,
  },
} as const satisfies Endpoints;
