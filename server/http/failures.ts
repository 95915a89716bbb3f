import { ERROR_STATUS, LIMITS, type ErrorBody } from '@campus/contract';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { failureCodes, isOutage } from '../database/failures';
import { invalid, Refusal, unavailable } from './refusal';

/** Logs what failed and where. A database error's message can quote what students wrote, so it is left out. */
export function logFailure(log: FastifyBaseLogger, error: unknown, doing: string): void {
  const { name, message, stack } = error instanceof Error ? error : new Error(String(error));
  const detail = /^(Prisma|Driver)/.test(name) ? undefined : message;
  const frames = stack
    ?.replace(message, '')
    .match(/^\s+at .*$/gm)
    ?.map((frame) => frame.trim());
  log.error({ failure: { name, codes: failureCodes(error), detail, frames } }, `${doing} failed`);
}

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error as Partial<FastifyError>;
  if (statusCode === 413) return new Refusal('too_large', `Send at most ${LIMITS.bodyBytes / 1024} KB`);
  if (statusCode === 415) return new Refusal('unsupported_format', 'Send JSON, as application/json');
  if (statusCode >= 500) return undefined;
  return code.startsWith('FST_ERR_CTP')
    ? invalid('body', 'The body is not valid JSON')
    : new Refusal('invalid', 'The request is malformed');
}

/** The answer to any failure, over HTTP or the socket. */
export function explain(error: unknown, log: FastifyBaseLogger, doing: string): ErrorBody {
  const refusal = refusalFor(error);
  if (refusal) return refusal.body;
  logFailure(log, error, doing);
  return isOutage(error)
    ? unavailable().body
    : { code: 'internal', message: 'Something went wrong. Try again.' };
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = explain(error, request.log, `${request.method} ${request.routeOptions.url}`);
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  reply.code(ERROR_STATUS[body.code]).header('cache-control', 'no-store').send(body);
}
