import type { ClientEvents } from '@naranhi/domain/api/events';
import { parseInput } from '@naranhi/domain/api/validation';
import { messageInput } from '@naranhi/domain/chat/message';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { joinChat, sendMessage } from './chat.actions';

type EventHandler = (core: Core, user: User, payload: unknown) => Promise<object>;

const joinInput = messageInput.pick({ chatId: true });

export const chatEvents: Record<keyof ClientEvents, EventHandler> = {
  join: (core, user, payload) => joinChat(core, user, parseInput(joinInput, payload).chatId),
  message: async (core, user, payload) => ({
    message: await sendMessage(core, user, parseInput(messageInput, payload)),
  }),
};
