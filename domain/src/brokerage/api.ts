import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf } from '../api/page';
import { reasonInput } from '../common/text';
import { brokerageCase, caseSummary } from './case';
import { noteInput } from './history';
import { moveInput } from './moves';
import { item, plannedDates } from './progress';
import { queueCounts, queueQuery } from './queue';
import { caseMessage, caseMessageInput, threadChoice, threadQuery } from './thread';
import { visitInput, visitOutcome } from './visits';

const handOverInput = z.object({
  /** The fee that the client was shown, before VAT. If it no longer holds, nothing is handed over. */
  quotedFeeKrw: z.int().optional(),
});
export type HandOverInput = z.output<typeof handOverInput>;

const tickInput = z.object({ item, isTicked: z.boolean() });
export type TickInput = z.output<typeof tickInput>;

const staffChange = { method: 'post', access: ['staff'], reply: brokerageCase } as const;

export const brokerageApi = {
  handOver: {
    method: 'post',
    path: '/deals/:id/brokerage',
    summary: 'Hand an apartment deal of mine to the platform, and become the case’s client',
    access: ['consumer'],
    creates: true,
    body: handOverInput,
    reply: brokerageCase,
  },
  queue: {
    method: 'get',
    path: '/brokerage-cases',
    summary: 'List live cases by nearest deadline, or ended ones newest first',
    access: ['staff'],
    query: queueQuery,
    reply: pageOf(caseSummary),
  },
  counts: {
    method: 'get',
    path: '/brokerage-case-counts',
    summary: 'Count the cases at each stage, and those that need attention',
    access: ['staff'],
    reply: queueCounts,
  },
  read: {
    method: 'get',
    path: '/brokerage-cases/:id',
    summary: 'Read a case, as one of its parties or as staff',
    access: 'account',
    reply: brokerageCase,
  },
  move: {
    method: 'post',
    path: '/brokerage-cases/:id/stage',
    summary: 'Move a case one stage forward or back, or cancel it. Staff claim it by moving it',
    access: 'account',
    body: moveInput,
    reply: brokerageCase,
  },
  claim: {
    ...staffChange,
    path: '/brokerage-cases/:id/claim',
    summary: 'Claim a case that nobody holds. Repeating it changes nothing',
  },
  release: {
    ...staffChange,
    path: '/brokerage-cases/:id/release',
    summary: 'Put a case of mine back in the queue',
  },
  takeOver: {
    ...staffChange,
    path: '/brokerage-cases/:id/take-over',
    summary: 'Take a colleague’s case. Only staff read the reason',
    body: reasonInput,
  },
  scheduleVisit: {
    ...staffChange,
    path: '/brokerage-cases/:id/visits',
    summary: 'Schedule a visit. Repeating it changes nothing',
    body: visitInput,
  },
  settleVisit: {
    ...staffChange,
    path: '/brokerage-cases/:id/visit-outcome',
    summary: 'Record that a scheduled visit was held, or call it off',
    body: visitOutcome,
  },
  plan: {
    ...staffChange,
    method: 'put',
    path: '/brokerage-cases/:id/planned-dates',
    summary: 'Replace the planned dates',
    body: plannedDates,
  },
  tick: {
    ...staffChange,
    path: '/brokerage-cases/:id/ticks',
    summary: 'Tick a checklist item, or open it again',
    body: tickInput,
  },
  note: {
    ...staffChange,
    path: '/brokerage-cases/:id/notes',
    summary: 'Write a note for both parties, or for staff only',
    creates: true,
    body: noteInput,
  },
  messages: {
    method: 'get',
    path: '/brokerage-cases/:id/messages',
    summary: 'List a party’s thread with staff, newest first',
    access: 'account',
    query: threadQuery,
    reply: pageOf(caseMessage),
  },
  write: {
    method: 'post',
    path: '/brokerage-cases/:id/messages',
    summary: 'Write in a party’s thread with staff',
    access: 'account',
    creates: true,
    body: caseMessageInput,
    reply: caseMessage,
  },
  markRead: {
    method: 'post',
    path: '/brokerage-cases/:id/messages/read',
    summary: 'Say that I have read a thread',
    access: 'account',
    body: threadChoice,
  },
} as const satisfies Endpoints;
