import type { Announcer, Call, Caller, Services, Write } from '../context';
import type { Db } from '../database/client';
import { lostRace } from '../database/failures';
import type { BusEvent } from '../realtime/bus';
import { storedResult, storeResult, type IdempotencyKey } from './idempotency';
import { Refusal } from './refusal';

export interface WriteOptions {
  key?: IdempotencyKey;
  /** The operation changes data in one statement, so without a key it needs no transaction. */
  oneStatement?: boolean;
}

const ATTEMPTS = 4;

export function callOf(services: Services, me: Caller): Call {
  return { me, now: services.clock.now(), db: services.client, services };
}

async function attempt<Result>(
  services: Services,
  call: Call,
  { key, oneStatement }: WriteOptions,
  operation: (write: Write) => Promise<Result>,
): Promise<Result> {
  const events: BusEvent[] = [];
  const announcements = new Map<Announcer, string[]>();
  const tasks: (() => Promise<void>)[] = [];

  const run = async (db: Db): Promise<Result> => {
    const write: Write = {
      ...call,
      db,
      publish: (event) => events.push(event),
      announce: (announcer, ids) =>
        announcements.set(announcer, [...(announcements.get(announcer) ?? []), ...ids]),
      afterCommit: (task) => tasks.push(task),
    };
    const result = await operation(write);
    if (key) await storeResult(write, key, result);
    for (const [announcer, ids] of announcements) if (ids.length > 0) await announcer(write, ids);
    return result;
  };

  const result = await (oneStatement && !key ? run(services.client) : services.client.$transaction(run));
  if (events.length > 0) services.bus.publish(events);
  for (const task of tasks) await task();
  return result;
}

/**
 * Runs every signed-in write: one transaction holds its changes and its idempotency key, and its events go
 * out after the commit. A replay runs too, is refused by its rules or by the stored key, and is undone; so
 * only replays pay for looking a key up.
 */
export async function runWrite<Result>(
  services: Services,
  me: Caller,
  options: WriteOptions,
  operation: (write: Write) => Promise<Result>,
): Promise<Result> {
  for (let attempts = 1; ; attempts++) {
    const call = callOf(services, me);
    try {
      return await attempt(services, call, options, operation);
    } catch (error) {
      if (lostRace(error) && attempts < ATTEMPTS) continue;
      const first =
        options.key && error instanceof Refusal && (await storedResult<Result>(call, options.key));
      if (first) return first.result;
      throw error;
    }
  }
}
