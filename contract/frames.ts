import { z } from 'zod';
import { messageInput, type Conversation, type Message } from './chats';
import { idSchema } from './common';
import type { ErrorBody } from './errors';
import type { ContactRequest } from './requests';

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message:send'), data: messageInput.safeExtend({ conversationId: idSchema }) }),
  /** Answered with `pong`. Apps can't see the protocol's own pings, so this is their heartbeat. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.input<typeof clientFrameSchema>;

export type ServerFrame =
  | { type: 'message:ack'; data: { clientId: string; id: string; seq: number } }
  | { type: 'error'; data: ErrorBody & { clientId?: string } }
  | { type: 'pong'; data: Record<string, never> }
  | { type: 'message:new'; data: Message }
  | { type: 'message:read'; data: { conversationId: string; readerId: string; seq: number } }
  | { type: 'request:new'; data: ContactRequest }
  | { type: 'request:update'; data: ContactRequest }
  | { type: 'deal:update'; data: Conversation }
  | { type: 'happening:update'; data: Record<string, never> };

/** Why the server closed a socket. After any other code, a client reconnects and fetches what it missed. */
export const CLOSE_CODES = {
  /** The token was revoked or lapsed, or the student is suspended; `GET /me` says which. */
  refused: 4401,
  /** The student opened too many sockets, and this was the oldest. */
  replaced: 4409,
} as const;
