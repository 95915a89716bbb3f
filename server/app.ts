import { campusConfigSchema, LIMITS } from '@campus/contract';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';
import { authRoutes } from './auth/routes';
import { checkAvailable, guardRoutes } from './auth/guard';
import { chatRoutes } from './chats/routes';
import type { Services } from './context';
import { dealRoutes } from './deals/routes';
import { deckRoutes } from './deck/routes';
import { answerFailure } from './http/failures';
import { invalidInput, notFound, unavailable } from './http/refusal';
import { Routes } from './http/routes';
import { serveWebApp } from './http/web';
import { listingRoutes } from './listings/routes';
import { mediaRoutes } from './media/routes';
import { peopleRoutes } from './people/routes';
import type { Hub } from './realtime/hub';
import { socketRoute } from './realtime/socket';
import { requestRoutes } from './requests/routes';
import { reviewRoutes } from './reviews/routes';
import { safetyRoutes } from './safety/routes';
import type { Settings } from './settings';

export interface LogStream {
  write(line: string): void;
}

const FEATURES = [
  authRoutes,
  peopleRoutes,
  mediaRoutes,
  listingRoutes,
  deckRoutes,
  requestRoutes,
  chatRoutes,
  dealRoutes,
  reviewRoutes,
  safetyRoutes,
];

/** The web build needs inline styles and local images, and must also work over plain HTTP on a LAN. */
const CONTENT_SECURITY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Fastify with this server's conventions for input, errors and logs, and no routes yet. */
export function createApp({ trustProxy }: Settings, logStream: LogStream): FastifyInstance {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    trustProxy:
      typeof trustProxy === 'number' ? trustProxy > 0 && ((_ip, hop) => hop < trustProxy) : trustProxy,
    // A call that reaches a draining server is answered as usual, not with Fastify's own error format.
    return503OnClosing: false,
    frameworkErrors: answerFailure,
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: 'warn',
      stream: logStream,
      // The socket's token travels in the query.
      serializers: { req: ({ method, url }) => ({ method, url: url.split('?')[0] }) },
    },
  });

  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((request, reply) => answerFailure(notFound(), request, reply));
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound() : invalidInput(parsed.error) };
  });
  // Responses are typed against their schemas and built field by field, so they need no second pass.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    // Clients label even an absent body, each in its own way.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done();
  });
  return app;
}

function serviceRoutes(routes: Routes): void {
  const { client, settings } = routes.services;
  routes.custom(
    'GET',
    '/health',
    { summary: 'Check that the database answers', access: 'public' },
    async () => {
      checkAvailable(routes.services);
      await client.$executeRaw`SELECT 1`.catch(() => Promise.reject(unavailable()));
    },
  );
  routes.custom(
    'GET',
    '/config',
    {
      summary: 'Get the colleges, meet-up places and support address',
      access: 'public',
      reply: campusConfigSchema,
    },
    async () => settings.campus,
  );
  routes.app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    routes.app.swagger(),
  );
}

export async function addRoutes(
  app: FastifyInstance,
  services: Services,
  hub: Hub,
  webDir?: string,
): Promise<void> {
  const secure = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Campus Marketplace', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
  });
  await app.register(websocket, {
    options: { maxPayload: LIMITS.bodyBytes },
    preClose: () => hub.drain(),
    // ws has already closed the socket, with the code that says why.
    errorHandler: () => {},
  });

  guardRoutes(app, services);
  const routes = new Routes(app, services);
  serviceRoutes(routes);
  for (const addFeature of FEATURES) await addFeature(routes);
  socketRoute(app, services, hub);
  await serveWebApp(app, webDir);
}
