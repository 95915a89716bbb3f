import {
  acceptInput,
  allowanceSchema,
  pageOf,
  requestInput,
  requestSchema,
  requestsQuery,
} from '@campus/contract';
import type { Routes } from '../http/routes';
import { acceptRequest, dropRequest } from './answering';
import { requestAllowance, sendRequest } from './sending';
import { listRequests } from './views';

export function requestRoutes(routes: Routes): void {
  const reply = requestSchema;

  routes.write(
    'POST',
    '/requests',
    {
      summary: 'Ask to connect about a listing',
      access: 'withProfile',
      body: requestInput,
      reply,
      status: 201,
    },
    (write, { body }) => sendRequest(write, body),
  );
  routes.get(
    '/requests',
    { summary: 'List incoming or outgoing requests', query: requestsQuery, reply: pageOf(reply) },
    (call, { query }) => listRequests(call, query),
  );
  routes.get(
    '/requests/allowance',
    { summary: 'Count the requests left today', reply: allowanceSchema },
    requestAllowance,
  );
  routes.write(
    'POST',
    '/requests/:id/accept',
    { summary: 'Accept a request and open its chat', body: acceptInput, reply },
    (write, { params, body }) => acceptRequest(write, params.id, body.hold),
  );
  routes.write(
    'POST',
    '/requests/:id/decline',
    { summary: 'Decline a request', reply },
    (write, { params }) => dropRequest(write, params.id, 'declined'),
  );
  routes.write(
    'POST',
    '/requests/:id/withdraw',
    { summary: 'Withdraw your request', reply },
    (write, { params }) => dropRequest(write, params.id, 'withdrawn'),
  );
}
