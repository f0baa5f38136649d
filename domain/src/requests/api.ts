import { z } from 'zod';

import { MARKET_ROLES } from '../accounts/roles';
import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { browseQuery } from './browse';
import { listedRequest, ownRequest, requestInput } from './request';

const myRequestsQuery = pageQuery.extend({ state: z.enum(['open', 'past']).optional() });
export type MyRequestsQuery = z.output<typeof myRequestsQuery>;

export const requestsApi = {
  post: {
    method: 'post',
    path: '/requests',
    summary: 'Post a request, open for 14 days',
    access: ['consumer'],
    creates: true,
    body: requestInput,
    reply: ownRequest,
  },
  browse: {
    method: 'get',
    path: '/requests',
    summary: 'List the open requests that my role may answer, newest first',
    access: MARKET_ROLES,
    query: browseQuery,
    reply: pageOf(listedRequest),
  },
  mine: {
    method: 'get',
    path: '/me/requests',
    summary: 'List my requests, newest first',
    access: 'account',
    query: myRequestsQuery,
    reply: pageOf(ownRequest),
  },
  read: {
    method: 'get',
    path: '/requests/:id',
    summary: 'Read a request of mine, or one that my role may answer',
    access: MARKET_ROLES,
    reply: z.union([ownRequest, listedRequest]),
  },
  edit: {
    method: 'put',
    path: '/requests/:id',
    summary: 'Change a request that has no offers',
    access: ['consumer'],
    body: requestInput,
    reply: ownRequest,
  },
  close: {
    method: 'post',
    path: '/requests/:id/close',
    summary: 'Close a request and decline its offers',
    access: ['consumer'],
    reply: ownRequest,
  },
} as const satisfies Endpoints;
