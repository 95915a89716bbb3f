import { errorSchema, idSchema } from '@campus/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import { z } from 'zod';
import type { Call, Caller, Services, Write } from '../context';
import { idempotencyKeyOf } from './idempotency';
import { callOf, runWrite } from './writes';

/** Who may call a route. Unless it says otherwise, a signed-in student who isn't suspended. */
export type Access = 'public' | 'evenSuspended' | 'withProfile' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route but the public ones. */
    caller: Caller;
  }
}

/** The names of a path's parameters, each of which is an id. */
type ParamsOf<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamsOf<Tail>
    : Rest
  : never;

interface Input<Path, Query, Body> {
  params: Record<ParamsOf<Path>, string>;
  query: Query;
  body: Body;
}

interface Definition<Query, Body, Reply> {
  summary: string;
  access?: Access;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Without one, the route answers 204. */
  reply?: z.ZodType<Reply>;
  status?: 201;
  /** See `WriteOptions`. */
  oneStatement?: boolean;
  /** More for the API description. */
  describe?: Record<string, unknown>;
}

/** Declares routes, each with its access, its schemas and one operation. */
export class Routes {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  /** A signed-in read. */
  get<Path extends string, Query, Reply>(
    path: Path,
    definition: Definition<Query, never, Reply>,
    read: (call: Call, input: Input<Path, Query, never>) => Promise<NoInfer<Reply>>,
  ): void {
    this.custom('GET', path, definition, (request) => read(callOf(this.services, request.caller), request));
  }

  /** A signed-in write, with its transaction, idempotency key and events. */
  write<Path extends string, Body, Reply = void>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: Path,
    definition: Definition<never, Body, Reply>,
    change: (write: Write, input: Input<Path, never, Body>) => Promise<NoInfer<Reply>>,
  ): void {
    this.custom(method, path, definition, (request) => {
      const options = { key: idempotencyKeyOf(request), oneStatement: definition.oneStatement };
      return runWrite(this.services, request.caller, options, (write) => change(write, request));
    });
  }

  /** A route that needs the request itself: a public one, or one that carries a file. */
  custom<Path extends string, Query, Body, Reply = void>(
    method: HTTPMethods,
    path: Path,
    { summary, access, query, body, reply: replySchema, status, describe }: Definition<Query, Body, Reply>,
    handle: (
      request: FastifyRequest & Input<Path, Query, Body>,
      reply: FastifyReply,
    ) => Promise<NoInfer<Reply>>,
  ): void {
    const params = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, idSchema]);
    const success = replySchema ? (status ?? 200) : 204;
    const schema: FastifySchema = {
      summary,
      ...(access === 'public' && { security: [] }),
      ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { [success]: replySchema ?? z.undefined(), default: errorSchema },
      ...describe,
    };
    this.app.route({
      method,
      url: path,
      schema,
      config: { access },
      handler: (request, reply) => {
        reply.code(success).header('cache-control', 'no-store');
        return handle(request as FastifyRequest & Input<Path, Query, Body>, reply);
      },
    });
  }
}
