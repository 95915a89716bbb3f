import { accountSchema, badgesSchema, personSchema, profileInput } from '@campus/contract';
import type { Routes } from '../http/routes';
import { eraseAccount } from './deletion';
import { countBadges, editProfile } from './profile';
import { readAccount, readProfile } from './views';

export function peopleRoutes(routes: Routes): void {
  routes.get('/me', { summary: 'Get your account', reply: accountSchema }, ({ db, me, now }) =>
    readAccount(db, me.id, now),
  );
  routes.write(
    'PATCH',
    '/me',
    { summary: 'Edit your profile', body: profileInput, reply: accountSchema },
    (write, { body }) => editProfile(write, body),
  );
  routes.write('DELETE', '/me', { summary: 'Delete your account', access: 'evenSuspended' }, eraseAccount);
  routes.get(
    '/me/badges',
    { summary: 'Count waiting requests and unread messages', reply: badgesSchema },
    countBadges,
  );
  routes.get('/users/:id', { summary: 'Get a profile', reply: personSchema }, (call, { params }) =>
    readProfile(call, params.id),
  );
}
