import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller, Services } from '../context';
import { forbidden, Refusal, signedOut, unavailable } from '../http/refusal';
import type { Access } from '../http/routes';
import { hashToken } from './hashes';

export function checkAvailable({ bus }: Services): void {
  if (!bus.connected) throw unavailable();
}

/** The student behind a token, if they may make a call that needs `access`. */
export async function admit(services: Services, tokenHash: string, access?: Access): Promise<Caller> {
  checkAvailable(services);
  const session = await services.findSession(tokenHash);
  const now = services.clock.now();
  if (!session) throw signedOut();
  if (session.expiresAt <= now)
    throw new Refusal('reverify', 'It’s been a year. Verify your college email again.');
  services.limits.calls.take(session.id, now);

  if (session.suspended && access !== 'evenSuspended') {
    const suspendedUntil = session.suspendedUntil?.toISOString() ?? null;
    throw new Refusal('suspended', 'Your account is suspended', { suspendedUntil });
  }
  if (access === 'withProfile' && !session.hasProfile) {
    throw new Refusal('profile_incomplete', 'Set up your profile first');
  }
  if (access === 'moderator' && !session.isModerator) throw forbidden('Only moderators can do this');
  return session;
}

/** Browsers can't set a header on a socket, so there alone the token comes in the query. */
function tokenOf(request: FastifyRequest): unknown {
  if (request.routeOptions.url === '/ws') return (request.query as { token?: unknown }).token;
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Puts every route behind a token, before its body is read, unless it declares itself public. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = tokenOf(request);
    if (typeof token !== 'string') throw signedOut();
    request.caller = await admit(services, hashToken(token), access);
  });
}
