import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { reasonInput } from '../common/text';
import { historyEntry, membership, plusRequest, queuedPlusRequest } from './membership';
import { plusTerm } from './plus';

export const termInput = z.object({ months: plusTerm });

export const membershipApi = {
  mine: {
    method: 'get',
    path: '/me/membership',
    summary: 'Read my tier, my slots and what each tier allows',
    access: ['consumer'],
    reply: membership,
  },
  history: {
    method: 'get',
    path: '/me/membership/history',
    summary: 'List the changes to my membership, newest first',
    access: ['consumer'],
    query: pageQuery,
    reply: pageOf(historyEntry),
  },
  leave: {
    method: 'post',
    path: '/me/membership/leave',
    summary: 'Leave Plus at once. Open requests stay open',
    access: ['consumer'],
  },
  request: {
    method: 'post',
    path: '/plus-requests',
    summary: 'Ask staff for Plus, or to renew it',
    access: ['consumer'],
    creates: true,
    body: termInput,
    reply: plusRequest,
  },
  withdraw: {
    method: 'post',
    path: '/plus-requests/:id/withdraw',
    summary: 'Withdraw my request for Plus',
    access: ['consumer'],
  },
  queue: {
    method: 'get',
    path: '/plus-requests',
    summary: 'List the requests for Plus that await a decision, oldest first',
    access: ['staff'],
    query: pageQuery,
    reply: pageOf(queuedPlusRequest),
  },
  grant: {
    method: 'post',
    path: '/plus-requests/:id/grant',
    summary: 'Grant Plus for a term, added to any time left',
    access: ['staff'],
    body: termInput,
  },
  decline: {
    method: 'post',
    path: '/plus-requests/:id/decline',
    summary: 'Decline a request for Plus, with a reason that the consumer reads',
    access: ['staff'],
    body: reasonInput,
  },
} as const satisfies Endpoints;
