import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { buildServer, SERVER_PROGRAM } from './build';
import { runExpo } from './expo';
import { runNode, say, stopChildren } from './processes';

/** Serves the API to the local network beside Expo's development server. When one ends, so does the other. */
export async function servePhone(expoArgs: string[]): Promise<void> {
  await buildServer();
  const fromFile: NodeJS.Dict<string> = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const PORT = process.env.PORT || fromFile.PORT || '3000';

  say(`Opening port ${PORT} to your local network. Scan the QR code with a phone on the same Wi-Fi.`);
  const both = [
    runNode('The server', [SERVER_PROGRAM], { env: { PORT, HOST: '0.0.0.0' }, stdio: ['ignore', 1, 2] }),
    runExpo(['start', ...expoArgs], { env: { EXPO_PUBLIC_API_PORT: PORT } }),
  ];
  try {
    await Promise.race(both);
  } finally {
    stopChildren('SIGTERM');
    await Promise.allSettled(both);
  }
}
