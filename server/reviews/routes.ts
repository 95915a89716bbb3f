import { pageOf, pageQuery, reviewInput, reviewPatchInput, reviewSchema } from '@campus/contract';
import type { Routes } from '../http/routes';
import { editReview, writeReview } from './rating';
import { reviewsOf } from './views';

export function reviewRoutes(routes: Routes): void {
  routes.write(
    'POST',
    '/reviews',
    { summary: 'Rate a done deal', body: reviewInput, reply: reviewSchema, status: 201 },
    (write, { body }) => writeReview(write, body),
  );
  routes.write(
    'PATCH',
    '/reviews/:id',
    { summary: 'Edit your review', body: reviewPatchInput, reply: reviewSchema },
    (write, { params, body }) => editReview(write, params.id, body),
  );
  routes.get(
    '/users/:id/reviews',
    { summary: 'List the reviews of a student', query: pageQuery, reply: pageOf(reviewSchema) },
    (call, { params, query }) => reviewsOf(call, params.id, query),
  );
}
