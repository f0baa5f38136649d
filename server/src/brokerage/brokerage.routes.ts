import { brokerageApi as api } from '@naranhi/domain/brokerage/api';

import { type Route, route } from '../http/route';
import { planDates, scheduleVisit, settleVisit, tickItem, writeNote } from './casework.actions';
import { handOver } from './handOver.actions';
import { claimCase, releaseCase, takeOverCase } from './holding.actions';
import { moveCase } from './moving.actions';
import { countQueue, listQueue, readCase } from './reading.actions';
import { listThread, markThreadRead, writeInThread } from './threads.actions';

export const brokerageRoutes: Route[] = [
  route(api.handOver, (deps, { user, id, body, attempt }) =>
    handOver(deps, user, id, body, attempt),
  ),
  route(api.queue, (deps, { user, query }) => listQueue(deps, user, query)),
  route(api.counts, (deps) => countQueue(deps)),
  route(api.read, ({ database }, { user, id }) => readCase(database, user, id)),
  route(api.move, (deps, { user, id, body }) => moveCase(deps, user, id, body)),

  route(api.claim, (deps, { user, id }) => claimCase(deps, user, id)),
  route(api.release, (deps, { user, id }) => releaseCase(deps, user, id)),
  route(api.takeOver, (deps, { user, id, body }) => takeOverCase(deps, user, id, body.reason)),

  route(api.scheduleVisit, (deps, { user, id, body }) => scheduleVisit(deps, user, id, body)),
  route(api.settleVisit, (deps, { user, id, body }) => settleVisit(deps, user, id, body)),
  route(api.plan, (deps, { user, id, body }) => planDates(deps, user, id, body)),
  route(api.tick, (deps, { user, id, body }) => tickItem(deps, user, id, body)),
  route(api.note, (deps, { user, id, body, attempt }) => writeNote(deps, user, id, body, attempt)),

  route(api.messages, (deps, { user, id, query }) => listThread(deps, user, id, query)),
  route(api.write, (deps, { user, id, body, attempt }) =>
    writeInThread(deps, user, id, body, attempt),
  ),
  route(api.markRead, (deps, { user, id, body }) => markThreadRead(deps, user, id, body.side)),
];
