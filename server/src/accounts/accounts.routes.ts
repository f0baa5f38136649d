import { accountsApi } from '@naranhi/domain/accounts/api';

import { type Route, route } from '../http/route';
import { accountView, newcomerView } from './accounts.views';
import { signUp } from './signUp.actions';

export const accountRoutes: Route[] = [
  route(accountsApi.me, ({ clock }, { session, user }) =>
    user ? accountView(user, clock.now()) : newcomerView(session),
  ),
  route(accountsApi.signUp, (deps, { session, body }) => signUp(deps, session, body)),
];
