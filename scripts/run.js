// The entry of every npm script. It is plain JavaScript with no dependencies, since it runs before the install.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const INSTALLED = 'node_modules/.package-lock.json';
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** npm writes its record of node_modules last, so an install that was cut short doesn't count. */
function isInstalled() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

function install() {
  console.error('> Installing dependencies. The first time takes a minute or two.');
  const verb = existsSync(INSTALLED) ? 'install --no-save' : 'ci';
  const flags = '--include=dev --ignore-scripts --no-dry-run --no-audit --no-fund --loglevel=error';
  const parent = process.ppid;
  const { status } = spawnSync(`npm ${verb} ${flags}`, { shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  // The command was stopped meanwhile, and its shell didn't pass the signal on.
  if (process.ppid !== parent) process.exit(1);
}

/** npm runs `prepare` to pack, to install from git, and after an install in a clone, which needs no build. */
function isInstallInClone() {
  const { npm_command: command, npm_config_local_prefix: project } = process.env;
  return project === process.cwd() && !['pack', 'publish', 'link'].includes(command);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
if (process.argv[2] === 'prepare' && isInstallInClone()) process.exit(0);
if (!isInstalled()) install();

const { register } = await import('tsx/esm/api');
register();
await import('./main.ts');
