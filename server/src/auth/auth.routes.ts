import { authApi } from '@naranhi/domain/accounts/api';
import { contactIn } from '@naranhi/domain/accounts/contact';
import { CODE_RESEND_DELAY } from '@naranhi/domain/accounts/session';
import { SECOND } from '@naranhi/domain/common/time';

import { type Route, route } from '../http/route';
import { sendCode } from './codes.actions';
import { refresh, signIn, signOut } from './sessions.actions';

export const authRoutes: Route[] = [
  route(authApi.sendCode, async (deps, { body, http }) => {
    const address = String(http.request.ip);
    await sendCode(deps, { contact: contactIn(body), language: body.language, address });
    return { resendAfterSeconds: CODE_RESEND_DELAY / SECOND };
  }),
  route(authApi.verify, (deps, { body }) => signIn(deps, contactIn(body), body.code)),
  route(authApi.refresh, (deps, { body }) => refresh(deps, body.refreshToken)),
  route(authApi.signOut, (deps, { body }) => signOut(deps, body.refreshToken)),
];
