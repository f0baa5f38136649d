import { chatApi } from '@naranhi/domain/chat/api';

import { type Route, route } from '../http/route';
import { listMessages, markRead } from './chat.actions';

export const chatRoutes: Route[] = [
  route(chatApi.messages, (deps, { user, id, query }) => listMessages(deps, user, id, query)),
  route(chatApi.markRead, (deps, { user, id, body }) => markRead(deps, user, id, body.seq)),
];
