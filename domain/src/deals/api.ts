import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { reasonInput } from '../common/text';
import { deal } from './deal';

export const dealsApi = {
  select: {
    method: 'post',
    path: '/offers/:id/select',
    summary: 'Select an offer and decline the others. Repeating it gives the same deal',
    access: ['consumer'],
    reply: deal,
  },
  mine: {
    method: 'get',
    path: '/me/deals',
    summary: 'List my deals, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(deal),
  },
  read: {
    method: 'get',
    path: '/deals/:id',
    summary: 'Read a deal of mine, with both contacts',
    access: 'account',
    reply: deal,
  },
  complete: {
    method: 'post',
    path: '/deals/:id/complete',
    summary: 'Mark the deal on my request completed',
    access: 'account',
    reply: deal,
  },
  cancel: {
    method: 'post',
    path: '/deals/:id/cancel',
    summary: 'Cancel a deal of mine, which makes its chat read-only',
    access: 'account',
    body: reasonInput,
    reply: deal,
  },
} as const satisfies Endpoints;
