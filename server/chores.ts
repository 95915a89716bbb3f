import { HOUR, MINUTE } from '@campus/contract';
import type { FastifyBaseLogger } from 'fastify';
import { cleanUp } from './cleanUp';
import type { Services } from './context';
import { sendDigests } from './digest/digest';
import { logFailure } from './http/failures';
import { SWEEP_INTERVAL, type Hub } from './realtime/hub';

export interface Chores {
  /** Runs a chore now, after any run in progress. */
  run(name: 'sweepSockets' | 'sendDigests' | 'cleanUp' | 'vacuum'): Promise<void>;
  stop(): Promise<void>;
}

/** The background work. No rule waits for it, and any number of processes may do it at once. */
export function startChores(services: Services, hub: Hub, log: FastifyBaseLogger): Chores {
  const stopping = new AbortController();
  const chores = {
    sweepSockets: { every: SWEEP_INTERVAL, work: () => hub.sweep() },
    sendDigests: { every: MINUTE, work: () => sendDigests(services, log, stopping.signal) },
    cleanUp: { every: HOUR, work: () => cleanUp(services) },
    // The embedded database has no autovacuum.
    vacuum: {
      every: 10 * MINUTE,
      work: async () =>
        void (services.settings.databaseUrl || (await services.client.$executeRaw`VACUUM ANALYZE`)),
    },
  };
  const running = new Map<string, Promise<void>>();

  const run: Chores['run'] = async (name) => {
    while (running.has(name)) await running.get(name);
    const work = chores[name].work();
    running.set(
      name,
      work.catch((error: unknown) => logFailure(log, error, name)).finally(() => running.delete(name)),
    );
    await running.get(name);
  };

  const timers = (Object.keys(chores) as (keyof typeof chores)[]).map((name) =>
    setInterval(() => running.has(name) || void run(name), chores[name].every),
  );
  // A server that is restarted more often than hourly must clean up too.
  timers.push(setTimeout(() => void run('cleanUp'), MINUTE));

  return {
    run,
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
