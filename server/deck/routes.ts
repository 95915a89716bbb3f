import { countSchema, listingQuery, listingSchema, pageOf, pageQuery, swipeInput } from '@campus/contract';
import { idempotencyKeyOf } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { browse, countListings, happeningNow } from './browse';
import { savedListings, saveListing, swipeRecorder, undoSwipe, unsaveListing } from './swipes';

export function deckRoutes(routes: Routes): void {
  const reply = pageOf(listingSchema);

  routes.get(
    '/listings',
    { summary: 'Get the deck, or search with q', query: listingQuery, reply },
    (call, { query }) => browse(call, query),
  );
  routes.get(
    '/listings/count',
    { summary: 'Count the deck or a search', query: listingQuery, reply: countSchema },
    (call, { query }) => countListings(call, query),
  );
  routes.get(
    '/happening',
    { summary: 'List the events around now', query: pageQuery, reply },
    (call, { query }) => happeningNow(call, query),
  );

  const recordSwipe = swipeRecorder(routes.services);
  routes.custom('POST', '/swipes', { summary: 'Swipe a card', body: swipeInput }, (request) =>
    recordSwipe(request.caller, request.body, idempotencyKeyOf(request)),
  );
  routes.write('DELETE', '/swipes/:listingId', { summary: 'Undo a swipe' }, (write, { params }) =>
    undoSwipe(write, params.listingId),
  );

  routes.get('/saved', { summary: 'List your saved listings', query: pageQuery, reply }, (call, { query }) =>
    savedListings(call, query),
  );
  routes.write(
    'PUT',
    '/saved/:listingId',
    { summary: 'Save a listing', oneStatement: true },
    (write, { params }) => saveListing(write, params.listingId),
  );
  routes.write(
    'DELETE',
    '/saved/:listingId',
    { summary: 'Unsave a listing', oneStatement: true },
    (write, { params }) => unsaveListing(write, params.listingId),
  );
}
