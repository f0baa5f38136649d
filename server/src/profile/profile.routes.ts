import { profileApi } from '@naranhi/domain/profile/api';

import { type Route, route } from '../http/route';
import { deleteAccount } from './deletion.actions';
import { changeContact, countActivity, rename } from './profile.actions';

export const profileRoutes: Route[] = [
  route(profileApi.activity, (deps, { user }) => countActivity(deps, user)),
  route(profileApi.rename, (deps, { user, body }) => rename(deps, user, body)),
  route(profileApi.changeContact, (deps, { user, body }) => changeContact(deps, user, body)),
  route(profileApi.deleteAccount, (deps, { user }) => deleteAccount(deps, user)),
];
