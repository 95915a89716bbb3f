import { z } from 'zod';
import { belongsToTab, categorySchema, tabSchema } from './catalog';
import { flagQuery, pageQuery } from './common';
import { TEXT_LIMITS } from './limits';
import { dollarsInput } from './money';
import { line, orNull } from './text';

/** The query of `GET /listings` and `GET /listings/count`. Trade-only and free-only switch the bounds off. */
export const listingQuery = pageQuery
  .extend({
    tab: tabSchema,
    q: orNull(line(TEXT_LIMITS.phrase)),
    min: orNull(dollarsInput),
    max: orNull(dollarsInput),
    categories: z
      .string()
      .default('')
      .transform((list) => list.split(',').flatMap((name) => name.trim().toLowerCase() || []))
      .pipe(z.array(categorySchema)),
    trade: flagQuery,
    free: flagQuery,
    college: z.enum(['both', 'mine'], 'Use both or mine').default('both'),
  })
  .transform((query, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { tab, trade, free } = query;
    const { min, max } = trade || free ? { min: null, max: null } : query;

    if (trade && free) refuse('free', 'Choose trade-only or free-only, not both');
    if (min !== null && max !== null && min > max) refuse('min', 'The minimum is above the maximum');
    if (!query.categories.every((category) => belongsToTab(category, tab))) {
      refuse('categories', `Choose categories of ${tab}`);
    }
    return { ...query, min, max };
  });
export type ListingQuery = z.output<typeof listingQuery>;
export type Filters = Pick<ListingQuery, 'min' | 'max' | 'categories' | 'trade' | 'free' | 'college'>;

export const countSchema = z.object({ count: z.number() });
