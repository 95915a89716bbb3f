// The test server for the app's Jest tests, which can't load it themselves. It takes orders from its parent.
import { startTestServer } from '../../server/testing';

const server = await startTestServer();
process.on('message', (order: { codeFor?: string; advance?: number }) => {
  server.clock.advance(order.advance ?? 0);
  process.send!(order.codeFor ? server.inbox.codeFor(order.codeFor) : 'done');
});
process.on('disconnect', () => server.close());
process.send!(server.url);
