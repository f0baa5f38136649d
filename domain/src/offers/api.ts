import { z } from 'zod';

import { MARKET_ROLES } from '../accounts/roles';
import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { instant } from '../common/time';
import { offerDetail, offerInput, receivedOffer } from './offer';
import { OFFER_STATUSES } from './status';

const myOffersQuery = pageQuery.extend({ status: z.enum(OFFER_STATUSES).optional() });
export type MyOffersQuery = z.output<typeof myOffersQuery>;

export const offersApi = {
  send: {
    method: 'post',
    path: '/requests/:id/offers',
    summary: 'Send an offer on a request',
    access: MARKET_ROLES,
    creates: true,
    body: offerInput,
    reply: offerDetail,
  },
  received: {
    method: 'get',
    path: '/requests/:id/offers',
    summary: 'List all the offers on my request, oldest first, withdrawn ones too',
    access: ['consumer'],
    reply: pageOf(receivedOffer),
  },
  markSeen: {
    method: 'post',
    path: '/requests/:id/offers/seen',
    summary: 'Say that I have seen the offers sent up to a time',
    access: ['consumer'],
    body: z.object({ upTo: instant }),
  },
  mine: {
    method: 'get',
    path: '/me/offers',
    summary: 'List the offers that I sent, newest first',
    access: 'account',
    query: myOffersQuery,
    reply: pageOf(offerDetail),
  },
  counts: {
    method: 'get',
    path: '/me/offers/counts',
    summary: 'Count the offers that I sent, by outcome',
    access: 'account',
    reply: z.record(z.enum(OFFER_STATUSES), z.int()),
  },
  read: {
    method: 'get',
    path: '/offers/:id',
    summary: 'Read an offer that I sent or received',
    access: MARKET_ROLES,
    reply: offerDetail,
  },
  withdraw: {
    method: 'post',
    path: '/offers/:id/withdraw',
    summary: 'Withdraw my offer',
    access: MARKET_ROLES,
    reply: offerDetail,
  },
} as const satisfies Endpoints;
