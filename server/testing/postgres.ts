import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './waiting';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs: on PATH, named by pg_config, or where Debian keeps them. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => Number(b) - Number(a)) : [];
  const initdb = [
    ...(process.env.PATH ?? '').split(delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debian.map((version) => join(DEBIAN, version, 'bin')),
  ]
    .flatMap((folder) => (folder ? join(folder, 'initdb') : []))
    .find((path) => existsSync(path));
  return initdb && dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throw-away cluster on a free loopback port. `settings` are PostgreSQL's own; fsync is off unless set. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const binaries = findPostgres();
  if (!binaries) throw new Error('PostgreSQL’s initdb was not found');
  const folder = mkdtempSync(join(tmpdir(), 'campus-postgres-'));
  const user = unprivileged();
  if (user.uid !== undefined) chownSync(folder, user.uid, user.gid!);
  const run = async (program: string, ...args: string[]) => {
    await promisify(execFile)(join(binaries, program), ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
    });
  };

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    max_connections: 200,
    fsync: 'off',
    // Not UTC, so that code which relies on the session's zone fails.
    timezone: 'America/Los_Angeles',
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: () => stop().then(start),
    /** Stops it, if it runs, and deletes its files. */
    async remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export async function runSql(connection: string | pg.ClientConfig, statement: string) {
  const client = new pg.Client(connection);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A new, empty database on a running PostgreSQL. */
export async function freshDatabase(clusterUrl: string) {
  const name = `campus_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `CREATE DATABASE ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => void (await runSql(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
