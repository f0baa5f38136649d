import type { ClientEvents } from '@naranhi/domain/api/events';
import { parseInput } from '@naranhi/domain/api/validation';
import { chatApi } from '@naranhi/domain/chat/api';
import { messageInput } from '@naranhi/domain/chat/message';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { type Route, route } from '../http/route';
import { joinChat, listMessages, markRead, sendMessage } from './chat.actions';

export const chatRoutes: Route[] = [
  route(chatApi.messages, (deps, { user, id, query }) => listMessages(deps, user, id, query)),
  route(chatApi.markRead, (deps, { user, id, body }) => markRead(deps, user, id, body.seq)),
];

type EventHandler = (core: Core, user: User, payload: unknown) => Promise<object>;

const joinInput = messageInput.pick({ chatId: true });

export const chatEvents: Record<keyof ClientEvents, EventHandler> = {
  join: (core, user, payload) => joinChat(core, user, parseInput(joinInput, payload).chatId),
  message: async (core, user, payload) => ({
    message: await sendMessage(core, user, parseInput(messageInput, payload)),
  }),
};
