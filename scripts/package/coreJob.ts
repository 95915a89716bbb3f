import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import type { ContactRequest, Listing, Page, Person, ServerFrame } from '@campus/contract';
import WebSocket from 'ws';
import { signIn, type ApiClient, type SignInDesk } from '../../server/demo/client';
import { renderPicture } from '../../server/demo/pictures';
import { STUDENTS, type SampleStudent } from '../../server/demo/students';

async function enrol(desk: SignInDesk, { email, college, displayName }: SampleStudent): Promise<ApiClient> {
  const student = await signIn(desk, email, college);
  await student.call('PATCH', '/me', { displayName });
  return student;
}

async function connect({ origin, token }: ApiClient): Promise<WebSocket> {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws?token=${token}`);
  await once(socket, 'open');
  return socket;
}

async function nextMessageText(socket: WebSocket): Promise<string | null> {
  for await (const [raw] of on(socket, 'message', { signal: AbortSignal.timeout(30_000) })) {
    const frame = JSON.parse(String(raw)) as ServerFrame;
    if (frame.type === 'message:new') return frame.data.text;
  }
  return null;
}

/** Checks that the web app is served whole: its page, its script (precompressed) and its fonts and images. */
export async function loadApp(origin: string): Promise<void> {
  const page = await fetch(origin);
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  assert.ok(scriptPath, `${page.url} loads no script`);
  const script = await fetch(origin + scriptPath, { headers: { 'accept-encoding': 'br' } });
  assert.equal(script.headers.get('content-encoding'), 'br');

  const assets = (await script.text()).match(/(?<=")\/app\/assets\/[^"]+/g);
  assert.ok(assets, 'The script names no font or image');
  for (const path of assets)
    assert.ok((await fetch(origin + path, { method: 'HEAD' })).ok, `${path} is missing`);
}

/** Two students sign in, post, swipe, request, chat over the socket, close the deal and rate. */
export async function runCoreJob(desk: SignInDesk): Promise<void> {
  const seller = await enrol(desk, STUDENTS.maya);
  const buyer = await enrol(desk, STUDENTS.theo);

  const photoUrls = [await seller.upload(await renderPicture('calculus'))];
  const book = { tab: 'products', category: 'textbooks', title: 'Calculus', priceUsd: 25, photoUrls };
  const { id: listingId, ownerId } = await seller.post<Listing>('/listings', book);
  const deck = await buyer.get<Page<Listing>>('/listings?tab=products&max=30');
  assert.deepEqual(
    deck.items.map((listing) => listing.photoUrls),
    [photoUrls],
  );

  await buyer.post('/swipes', { listingId, direction: 'right' });
  const request = await buyer.post<ContactRequest>('/requests', { listingId, note: 'Still available?' });
  const { conversationId } = await seller.post<ContactRequest>(`/requests/${request.id}/accept`);

  const [sending, receiving] = await Promise.all([connect(seller), connect(buyer)]);
  const received = nextMessageText(receiving);
  sending.send(
    JSON.stringify({ type: 'message:send', data: { conversationId, text: 'Yes', clientId: '1' } }),
  );
  assert.equal(await received, 'Yes');
  sending.close();
  receiving.close();

  for (const member of [seller, buyer]) await member.post(`/conversations/${conversationId}/done`);
  await buyer.post('/reviews', { conversationId, stars: 4 });
  const { ratingSum, ratingCount } = await buyer.get<Person>(`/users/${ownerId}`);
  assert.deepEqual({ ratingSum, ratingCount }, { ratingSum: 4, ratingCount: 1 });
}
