import { moderationApi } from '@naranhi/domain/moderation/api';

import { type Route, route } from '../http/route';
import { dismiss, restore, uphold } from './decisions.actions';
import { countQueues, listHidden, listReported, listSuspensions } from './queue.actions';
import { fileReport } from './reporting.actions';
import { liftSuspension, revokeAuthorOf, suspendAuthorOf } from './sanctions.actions';

export const moderationRoutes: Route[] = [
  route(moderationApi.report, (deps, { user, body, attempt }) =>
    fileReport(deps, user, body, attempt),
  ),

  route(moderationApi.counts, (deps) => countQueues(deps)),
  route(moderationApi.reported, (deps, { query }) => listReported(deps, query)),
  route(moderationApi.hidden, (deps, { query }) => listHidden(deps, query)),
  route(moderationApi.suspensions, (deps, { query }) => listSuspensions(deps, query)),

  route(moderationApi.uphold, (deps, { user, body }) => uphold(deps, user, body)),
  route(moderationApi.dismiss, (deps, { user, body }) => dismiss(deps, user, body)),
  route(moderationApi.restore, (deps, { user, body }) => restore(deps, user, body)),

  route(moderationApi.revokeVerification, (deps, { user, body }) =>
    revokeAuthorOf(deps, user, body),
  ),
  route(moderationApi.suspend, (deps, { user, body }) => suspendAuthorOf(deps, user, body)),
  route(moderationApi.lift, (deps, { id }) => liftSuspension(deps, id)),
];
