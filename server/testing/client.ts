/* eslint-disable @typescript-eslint/no-explicit-any -- tests read whatever the server sent */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import type { Inbox } from './inbox';
import { until } from './waiting';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, a Buffer for anything else, or undefined if empty. */
  body: any;
}

export const BOOK = {
  tab: 'products',
  category: 'textbooks',
  title: 'Calculus',
  pricingType: 'price',
  priceUsd: 25,
};

export function plainPhoto(width = 40, height = 30, background = '#395884'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function photoForm(content: Buffer): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  return form;
}

/** A socket that keeps what it receives. */
export async function openSocket(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`);
  const frames: { type: string; data: any }[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  let onPong = () => {};
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type === 'pong') onPong();
    else frames.push(frame);
  });
  await once(socket, 'open');
  socket.on('error', () => {});

  const send = (type: string, data?: unknown) => socket.send(JSON.stringify({ type, data }));
  /** Everything that the server has sent since the last time. */
  const drain = async () => {
    send('ping');
    const answered = new Promise<void>((resolve) => (onPong = resolve));
    const code = await Promise.race([answered, closed]);
    if (code) throw new Error(`The socket closed with ${code}`);
    return frames.splice(0);
  };
  await drain();
  return {
    socket,
    frames,
    /** The close code. */
    closed,
    send,
    drain,
    /** Waits for a frame of this type, and takes it. */
    async next(type: string) {
      const frame = await until(() => frames.find((received) => received.type === type), `a ${type} frame`);
      frames.splice(frames.indexOf(frame), 1);
      return frame.data;
    },
  };
}

/** Calls the API over HTTP. `call` gives any answer; the other methods give the body of a 2xx, or throw. */
export class Api {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isRaw = body === undefined || body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      body: isRaw ? (body as any) : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const parsed = bytes.length === 0 ? undefined : isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: parsed };
  }

  async ok(method: string, path: string, body?: unknown): Promise<any> {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  status = async (method: string, path: string, body?: unknown) =>
    (await this.call(method, path, body)).status;
  get = (path: string) => this.ok('GET', path);
  post = (path: string, body?: unknown) => this.ok('POST', path, body);
  put = (path: string, body?: unknown) => this.ok('PUT', path, body);
  patch = (path: string, body?: unknown) => this.ok('PATCH', path, body);
  delete = (path: string) => this.ok('DELETE', path);

  /** The items of every page of a list. */
  async all(path: string): Promise<any[]> {
    const items = [];
    for (let cursor = ''; ;) {
      const page = await this.get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
      items.push(...page.items);
      if (!page.nextCursor) return items;
      cursor = encodeURIComponent(page.nextCursor);
    }
  }
}

export class Student extends Api {
  constructor(
    url: string,
    override readonly token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(url, token);
  }

  /** The same student, calling another server. */
  at = (url: string) => new Student(url, this.token, this.id, this.email);
  connect = () => openSocket(this.url, this.token);
  /** Uploads a photo and gives its URL. */
  upload = async (content?: Buffer): Promise<string> =>
    (await this.post('/media', photoForm(content ?? (await plainPhoto())))).url;
  /** Posts a $25 textbook, or what `fields` make of it. */
  list = (fields: object = {}) => this.post('/listings', { ...BOOK, ...fields });
  request = (listing: { id: string }, fields: object = {}) =>
    this.post('/requests', { listingId: listing.id, ...fields });
  say = (chatId: string, text: string | null, fields: object = {}) =>
    this.post(`/conversations/${chatId}/messages`, { text, clientId: randomUUID(), ...fields });
}

export interface StudentOptions {
  email?: string;
  college?: 'A' | 'B';
}

/** Signs in by emailed code. Without a name, the profile is left as it is. */
export async function signIn(url: string, inbox: Inbox, name: string | null, options: StudentOptions = {}) {
  const { college = options.email?.includes('@birch.') ? 'B' : 'A' } = options;
  const { email = `s${randomUUID().slice(0, 8)}@${college === 'A' ? 'alder' : 'birch'}.example.edu` } =
    options;
  const guest = new Api(url);
  await guest.post('/auth/request-code', { email, college });
  const { token, user } = await guest.post('/auth/verify', { email, code: inbox.codeFor(email) });
  const student = new Student(url, token, user.id, user.email);
  if (name) await student.patch('/me', { displayName: name });
  return student;
}

/** Has `requester` ask about a listing, or a new one, and `owner` accept. Gives the chat's id. */
export async function chatBetween(owner: Student, requester: Student, listing?: { id: string }, fields = {}) {
  const request = await requester.request(listing ?? (await owner.list()), fields);
  return (await owner.post(`/requests/${request.id}/accept`)).conversationId as string;
}

/** A chat whose deal both have confirmed. */
export async function dealBetween(
  owner: Student,
  requester: Student,
  listing?: { id: string },
  answers = {},
) {
  const chatId = await chatBetween(owner, requester, listing);
  for (const member of [owner, requester]) await member.post(`/conversations/${chatId}/done`, answers);
  return chatId;
}
