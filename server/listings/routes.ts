import {
  listingDetailSchema,
  listingInput,
  listingPatchInput,
  listingSchema,
  pageOf,
  pageQuery,
} from '@campus/contract';
import type { Routes } from '../http/routes';
import { deleteOwnListing, editListing, postListing } from './posting';
import { ownListings, profileListings, readListing } from './views';

export function listingRoutes(routes: Routes): void {
  const one = { reply: listingDetailSchema };
  const list = { query: pageQuery, reply: pageOf(listingSchema) };

  routes.write(
    'POST',
    '/listings',
    { summary: 'Post a listing', access: 'withProfile', body: listingInput, status: 201, ...one },
    (write, { body }) => postListing(write, body),
  );
  routes.get('/listings/:id', { summary: 'Get a listing', ...one }, (call, { params }) =>
    readListing(call, params.id),
  );
  routes.write(
    'PATCH',
    '/listings/:id',
    { summary: 'Edit, complete or release your listing', body: listingPatchInput, ...one },
    (write, { params, body }) => editListing(write, params.id, body),
  );
  routes.write('DELETE', '/listings/:id', { summary: 'Delete your listing' }, (write, { params }) =>
    deleteOwnListing(write, params.id),
  );
  routes.get('/me/listings', { summary: 'List your listings', ...list }, (call, { query }) =>
    ownListings(call, query),
  );
  routes.get(
    '/users/:id/listings',
    { summary: 'List a student’s active listings', ...list },
    (call, { params, query }) => profileListings(call, params.id, query),
  );
}
