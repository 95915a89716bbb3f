import {
  clientFrameSchema,
  CLOSE_CODES,
  ERROR_STATUS,
  type Message,
  type ServerFrame,
} from '@campus/contract';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { z } from 'zod';
import { admit, checkAvailable } from '../auth/guard';
import { isSignedIn } from '../auth/sessions';
import { storeIfNew, storeMessage, type MessageContent } from '../chats/messages';
import type { Caller, Services } from '../context';
import { explain, logFailure } from '../http/failures';
import { invalid, invalidInput, Refusal } from '../http/refusal';
import { runWrite } from '../http/writes';
import type { Connection, Hub } from './hub';

/** With this many frames unanswered, the server stops reading from a socket until it has caught up. */
const MOST_WAITING = 32;

const withClientId = z.object({ data: z.object({ clientId: z.string().max(100) }) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('frame', 'A frame must be JSON');
  }
}

/**
 * The statement that saves a message also checks the socket's token, which spares a trip to the database.
 * A message that it doesn't save goes the way of an HTTP call, which finds the reason.
 */
async function send(
  services: Services,
  caller: Caller,
  chatId: string,
  content: MessageContent,
): Promise<Message> {
  const options = { oneStatement: true } as const;
  let giveBack: (() => void) | undefined;
  try {
    checkAvailable(services);
    giveBack = services.limits.calls.take(caller.id, services.clock.now());
    const saved = await runWrite(services, caller, options, (write) =>
      storeIfNew(write, chatId, content, isSignedIn(write)),
    );
    if (saved) return saved;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  giveBack?.();
  const me = await admit(services, caller.tokenHash);
  return runWrite(services, me, options, (write) => storeMessage(write, chatId, content));
}

async function perform(services: Services, { caller }: Connection, json: unknown): Promise<ServerFrame> {
  const { data: frame, error } = clientFrameSchema.safeParse(json);
  if (!frame) {
    // Fields are named as over HTTP, without the frame's envelope.
    for (const { path } of error.issues) if (path.length > 1) path.shift();
    throw invalidInput(error);
  }
  if (frame.type === 'ping') return { type: 'pong', data: {} };

  const { conversationId, ...content } = frame.data;
  const { id, seq } = await send(services, caller, conversationId, content);
  return { type: 'message:ack', data: { clientId: content.clientId, id, seq } };
}

async function answer(
  services: Services,
  connection: Connection,
  text: string,
  log: FastifyBaseLogger,
): Promise<ServerFrame> {
  let json: unknown;
  try {
    json = parseJson(text);
    return await perform(services, connection, json);
  } catch (error) {
    const clientId = withClientId.safeParse(json).data?.data.clientId;
    return { type: 'error', data: { clientId, ...explain(error, log, 'A socket frame') } };
  }
}

function endsSession(frame: ServerFrame): boolean {
  return frame.type === 'error' && (ERROR_STATUS[frame.data.code] === 401 || frame.data.code === 'suspended');
}

export function socketRoute(app: FastifyInstance, services: Services, hub: Hub): void {
  app.get('/ws', { websocket: true }, (socket, { caller, log }) => {
    const connection = hub.add(socket, caller);
    // A sign-out or suspension between the token check and now found no socket to close.
    connection.work = hub
      .confirm([connection])
      .catch((error: unknown) => logFailure(log, error, 'Opening a socket'));

    let waiting = 0;
    socket.on('message', (data: Buffer) => {
      if (hub.draining) return;
      if (++waiting === MOST_WAITING) socket.pause();
      // One frame at a time, so that messages are saved in the order sent.
      connection.work = connection.work.then(async () => {
        const frame = await answer(services, connection, data.toString(), log);
        hub.send(connection, frame);
        if (endsSession(frame)) hub.close(connection, CLOSE_CODES.refused);
        if (--waiting === 0 && socket.isPaused) socket.resume();
      });
    });
  });
}
