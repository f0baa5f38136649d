import type { Role } from '@naranhi/domain/accounts/roles';
import type { ServerEvents } from '@naranhi/domain/api/events';
import type { Server } from 'socket.io';

export type Audience = { userId: string } | { sessionId: string } | { role: Role };

export interface Events {
  emit<Name extends keyof ServerEvents>(
    audience: Audience,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  disconnect(audience: Audience): void;
}

export function roomOf(audience: Audience): string {
  if ('userId' in audience) return `user:${audience.userId}`;
  return 'sessionId' in audience ? `session:${audience.sessionId}` : `role:${audience.role}`;
}

export function socketEvents(io: Pick<Server, 'to' | 'in'>): Events {
  return {
    emit: (audience, name: string, payload) => io.to(roomOf(audience)).emit(name, payload),
    disconnect: (audience) => io.in(roomOf(audience)).disconnectSockets(true),
  };
}
