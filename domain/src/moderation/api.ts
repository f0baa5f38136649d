import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { writingTarget } from '../community/post';
import { queueItem, report, suspension, target, targetWithReason } from './report';

const queueCounts = z.object({ reported: z.int(), hidden: z.int(), suspended: z.int() });
export type QueueCounts = z.output<typeof queueCounts>;

export const moderationApi = {
  report: {
    method: 'post',
    path: '/reports',
    summary: 'Report a post, a comment, an offer or a request',
    access: 'account',
    creates: true,
    body: targetWithReason,
    reply: report,
  },
  counts: {
    method: 'get',
    path: '/moderation/counts',
    summary: 'Count what is reported, hidden and suspended',
    access: ['moderator'],
    reply: queueCounts,
  },
  reported: {
    method: 'get',
    path: '/moderation/reported',
    summary: 'List what has open reports, the longest waiting first',
    access: ['moderator'],
    query: pageQuery,
    reply: pageOf(queueItem),
  },
  hidden: {
    method: 'get',
    path: '/moderation/hidden',
    summary: 'List hidden posts and comments, the last hidden first',
    access: ['moderator'],
    query: pageQuery,
    reply: pageOf(queueItem),
  },
  uphold: {
    method: 'post',
    path: '/moderation/uphold',
    summary: 'Hide a post or comment, withdraw an offer or close a request, resolving its reports',
    access: ['moderator'],
    body: targetWithReason,
  },
  dismiss: {
    method: 'post',
    path: '/moderation/dismiss',
    summary: 'Dismiss the open reports on something, and show it again if they hid it',
    access: ['moderator'],
    body: target,
  },
  restore: {
    method: 'post',
    path: '/moderation/restore',
    summary: 'Show a hidden post or comment again, and dismiss any open reports on it',
    access: ['moderator'],
    body: writingTarget,
  },
  revokeVerification: {
    method: 'post',
    path: '/moderation/revoke-verification',
    summary: 'Revoke the verification of whoever wrote something',
    access: ['moderator'],
    body: targetWithReason,
  },
  suspend: {
    method: 'post',
    path: '/suspensions',
    summary: 'Suspend whoever wrote something',
    access: ['moderator'],
    body: targetWithReason,
  },
  suspensions: {
    method: 'get',
    path: '/suspensions',
    summary: 'List the suspensions in force, newest first',
    access: ['moderator'],
    query: pageQuery,
    reply: pageOf(suspension),
  },
  lift: {
    method: 'post',
    path: '/suspensions/:id/lift',
    summary: 'Lift a suspension',
    access: ['moderator'],
  },
} as const satisfies Endpoints;
