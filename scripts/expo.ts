import type { SpawnOptions } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { CACHE } from './freshness';
import { runTool } from './processes';

/** Runs Expo's command line in the app, with no telemetry and no need of an account or the internet. */
export function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  // Metro caches in the temp folder under a fixed name, which locks out a machine's second user.
  const TMPDIR = resolve(CACHE, 'metro');
  mkdirSync(TMPDIR, { recursive: true });
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: undefined, TMPDIR, ...options.env };
  return runTool('expo', args, { ...options, cwd: 'app', env });
}
