import {
  conversationSchema,
  conversationsQuery,
  messageInput,
  messageSchema,
  messagesQuery,
  pageOf,
  readInput,
} from '@campus/contract';
import type { Routes } from '../http/routes';
import { listMessages, moveReadMark, storeMessage } from './messages';
import { listChats, readChat } from './views';

export function chatRoutes(routes: Routes): void {
  routes.get(
    '/conversations',
    {
      summary: 'List your chats by latest activity',
      query: conversationsQuery,
      reply: pageOf(conversationSchema),
    },
    (call, { query }) => listChats(call, query),
  );
  routes.get('/conversations/:id', { summary: 'Get a chat', reply: conversationSchema }, (call, { params }) =>
    readChat(call, params.id),
  );
  routes.get(
    '/conversations/:id/messages',
    { summary: 'List a chat’s messages', query: messagesQuery, reply: pageOf(messageSchema) },
    (call, { params, query }) => listMessages(call, params.id, query),
  );
  routes.write(
    'POST',
    '/conversations/:id/messages',
    { summary: 'Send a message', body: messageInput, reply: messageSchema, status: 201, oneStatement: true },
    (write, { params, body }) => storeMessage(write, params.id, body),
  );
  routes.write(
    'POST',
    '/conversations/:id/read',
    { summary: 'Mark messages as read', body: readInput },
    (write, { params, body }) => moveReadMark(write, params.id, body.seq),
  );
}
