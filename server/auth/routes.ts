import { codeRequestInput, signedInSchema, verifyInput } from '@campus/contract';
import type { Routes } from '../http/routes';
import { sendCode } from './codes';
import { signOut } from './sessions';
import { signIn } from './signIn';

export function authRoutes(routes: Routes): void {
  routes.custom(
    'POST',
    '/auth/request-code',
    { summary: 'Email a sign-in code to a college address', access: 'public', body: codeRequestInput },
    ({ body, log }) => sendCode(routes.services, body, log),
  );
  routes.custom(
    'POST',
    '/auth/verify',
    { summary: 'Exchange a code for a token', access: 'public', body: verifyInput, reply: signedInSchema },
    ({ body, ip }) => signIn(routes.services, body, ip),
  );
  routes.write('POST', '/auth/sign-out', { summary: 'Revoke this token', access: 'evenSuspended' }, signOut);
}
