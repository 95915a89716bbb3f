import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import type { Dice } from './random';

const LOGIN_PAGE = '<!doctype html><h1>Campus Wi-Fi: log in</h1>';
const CALL_FAULTS = {
  none: 80,
  'dropped request': 4,
  'dropped reply': 6,
  'cut reply': 2,
  stall: 1,
  'late request': 2,
  'login page': 5,
};
const SEND_FAULTS = { none: 94, 'dropped frame': 1, 'cut socket': 3, 'silent socket': 1 };
const ACK_FAULTS = { none: 96, 'dropped ack': 2, 'cut before ack': 2 };

/** Bad Wi-Fi between the app and one server, all on loopback. `lateBy` should exceed the app's time-out. */
export async function startFaultyProxy(target: string, random: Dice, lateBy: number) {
  const counts: Record<string, number> = {};
  function roll<Fault extends string>(weights: Record<Fault, number>) {
    const fault = random.weighted(weights);
    if (fault !== 'none') counts[fault] = (counts[fault] ?? 0) + 1;
    return fault;
  }

  const proxy = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    const fault = roll(CALL_FAULTS);
    if (!body || fault === 'dropped request') return response.destroy();
    if (fault === 'login page')
      return response.writeHead(200, { 'content-type': 'text/html' }).end(LOGIN_PAGE);
    if (fault === 'late request') await sleep(lateBy);

    const { method, headers } = request;
    const upstream = forward(target + request.url, { method, headers, agent: false }, async (reply) => {
      const content = await buffer(reply).catch(() => null);
      if (!content || fault === 'dropped reply') return response.destroy();
      if (fault === 'stall') return;
      response.writeHead(reply.statusCode!, reply.headers);
      if (fault === 'cut reply' && content.length > 0)
        response.write(content.subarray(0, content.length / 2), () => response.destroy());
      else response.end(content);
    });
    upstream.on('error', () =>
      response.headersSent ? response.destroy() : response.writeHead(502).end('Bad Gateway'),
    );
    upstream.end(body);
  });

  const sockets = new WebSocketServer({ noServer: true });
  proxy.on('upgrade', (request, line, head) => {
    const server = new WebSocket(target.replace('http', 'ws') + request.url);
    const cut = () => (line.destroy(), server.terminate());
    line.on('error', cut).on('close', cut);
    server.on('error', cut).on('close', cut);
    server.on('open', () =>
      sockets.handleUpgrade(request, line, head, (app) => {
        let isSilent = false;
        app.on('error', cut).on('message', (data) => {
          const fault = roll(SEND_FAULTS);
          isSilent ||= fault === 'silent socket';
          if (fault === 'cut socket') cut();
          else if (fault === 'none' && !isSilent) server.send(String(data));
        });
        server.on('message', (data) => {
          const fault = JSON.parse(String(data)).type === 'message:ack' ? roll(ACK_FAULTS) : 'none';
          if (fault === 'cut before ack') cut();
          else if (fault === 'none' && !isSilent) app.send(String(data));
        });
      }),
    );
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    counts,
    close() {
      for (const app of sockets.clients) app.terminate();
      proxy.close().closeAllConnections();
    },
  };
}
