import { accountsApi } from '@naranhi/domain/accounts/api';

import { type Route, route } from '../http/route';
import { signUp } from './accounts.actions';
import { accountView, newcomerView } from './accounts.views';

export const accountRoutes: Route[] = [
  route(accountsApi.me, ({ clock }, { session, user }) =>
    user ? accountView(user, clock.now()) : newcomerView(session),
  ),
  route(accountsApi.signUp, (deps, { session, body }) => signUp(deps, session, body)),
];
