import { HOUR } from '@campus/contract';
import { afterAll, expect } from 'vitest';
import type { Student } from './client';
import { startTestServer, type TestServerOptions } from './server';

/** One server for a Vitest file, which fails if anything in it caused a 500. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(async () => {
    await server.close();
    expect(server.logs.filter((line) => /"msg":"([A-Z]+ \/|A socket frame)/.test(line))).toEqual([]);
  });

  let moderator: Student | undefined;
  return {
    ...server,
    students: <Names extends string[]>(...names: Names) =>
      Promise.all(names.map((name) => server.student(name))) as Promise<{ [Index in keyof Names]: Student }>,
    /** Has a moderator suspend a student, on a report. */
    async suspend({ id }: Student, days: 7 | 30 | null = 7) {
      if ((await moderator?.status('GET', '/me')) !== 200) moderator = await server.moderator();
      const report = await moderator!.post('/reports', { targetType: 'user', targetId: id, reason: 'scam' });
      await moderator!.post(`/moderation/${report.id}/action`, { action: 'suspend_user', days });
    },
    /** The fields of an event that starts, and perhaps ends, so many hours from now. */
    event: (start: number, end?: number) => ({
      tab: 'events',
      category: 'parties',
      place: 'Quad',
      eventStart: server.clock.in(start * HOUR),
      eventEnd: end === undefined ? null : server.clock.in(end * HOUR),
    }),
  };
}

export const ids = (things: { id: string }[]) => things.map(({ id }) => id);
export const times = <Value>(count: number, make: (index: number) => Value | Promise<Value>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
export const refusal = (status: number, body: object = {}) => ({ status, body });
export const badField = (field: string) => refusal(400, { fields: { [field]: expect.any(String) } });
export const TUTORING = { tab: 'services', category: 'tutoring', title: 'Chemistry tutoring' };
