import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { node } from './network';

/** The real server in a process of its own, with a new database. */
export async function forkServer() {
  const child = fork(join(__dirname, '../../e2e/support/forkedServer.ts'), { execArgv: ['--import', 'tsx'] });
  const [url] = await once(child, 'message');

  async function order(message: object) {
    child.send(message);
    return (await once(child, 'message'))[0];
  }
  const codeFor = (email: string) => order({ codeFor: email });
  const advance = (milliseconds: number) => order({ advance: milliseconds });

  const caller = (token?: string) => async (method: string, path: string, body?: object) => {
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await node.fetch(url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? null : JSON.parse(await response.text());
  };

  /** A student on another phone, who calls the API directly. */
  async function student(displayName: string) {
    const email = `s${randomUUID().slice(0, 8)}@alder.example.edu`;
    await caller()('POST', '/auth/request-code', { email, college: 'A' });
    const { token, user } = await caller()('POST', '/auth/verify', { email, code: await codeFor(email) });
    const call = caller(token);
    await call('PATCH', '/me', { displayName });
    return {
      id: user.id,
      email,
      token,
      call,
      items: async (path: string) => (await call('GET', path)).items,
    };
  }

  return { url, codeFor, advance, student, close: () => (child.disconnect(), once(child, 'exit')) };
}
