import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { Api, freshDatabase, MovableClock, ROOT, runSql, startTestServer } from '../testing';
import { startEmbedded } from './embedded';

const RELEASES = join(ROOT, 'server', 'testing', 'releases');

async function restoreEmbedded(dataDir, dump) {
  const embedded = await startEmbedded({ folder: join(dataDir, 'database') }, () => {});
  await runSql(embedded.connection, dump).finally(embedded.stop);
  // Data folders in use have this version. A PGlite built on another can't open them, and must convert them.
  expect((await readFile(join(dataDir, 'database', 'PG_VERSION'), 'utf8')).trim()).toBe('19');
}

it.for(await readdir(RELEASES))(
  'opens the database and photos saved by release %s',
  async (release, { onTestFinished }) => {
    const saved = (name) => join(RELEASES, release, name);
    const { savedAt, owner, photoUrl, replay, answers } = JSON.parse(
      await readFile(saved('expected.json'), 'utf8'),
    );
    const dump = await readFile(saved('database.sql'), 'utf8');

    const dataDir = await mkdtemp(join(tmpdir(), 'campus-release-'));
    const database = process.env.TEST_DATABASE_URL
      ? await freshDatabase(process.env.TEST_DATABASE_URL)
      : undefined;
    onTestFinished(() => Promise.all([rm(dataDir, { recursive: true }), database?.drop()]));
    await cp(saved('photos'), join(dataDir, 'photos'), { recursive: true });
    await (database ? runSql(database.url, dump) : restoreEmbedded(dataDir, dump));

    const clock = new MovableClock();
    clock.set(savedAt);
    const server = await startTestServer({
      clock,
      onDisk: true,
      env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '' },
    });
    onTestFinished(server.close);

    for (const { token, path, body } of answers)
      expect(await new Api(server.url, token).get(path), path).toMatchObject(body);
    const api = new Api(server.url, replay.token);
    for (const size of ['', '?w=256', '?w=800']) expect(await api.status('GET', photoUrl + size)).toBe(200);
    expect(
      (await api.call('POST', '/listings', replay.body, { 'idempotency-key': replay.key })).body.id,
    ).toBe(replay.id);

    const again = await server.student(null, { email: owner.email });
    expect((await again.list()).ownerId).toBe(owner.id);
  },
);
