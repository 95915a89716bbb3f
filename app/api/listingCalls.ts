import type {
  Filters,
  Listing,
  ListingDetail,
  ListingInput,
  ListingPatchInput,
  MarketTab,
  Page,
  SwipeInput,
} from '@campus/contract';
import type { Call } from './client';
import { pageCall, type Cursor } from './paging';

export interface ListingSearch extends Filters {
  tab: MarketTab;
  q?: string;
}

type ListingsCall = Call<Page<Listing>>;

const queryOf = (search: ListingSearch): Record<string, unknown> => ({
  ...search,
  categories: search.categories.join(',') || null,
});
const urlOf = (id: string): string => `/listings/${encodeURIComponent(id)}`;

export const listingCalls = {
  browse: (search: ListingSearch, cursor: Cursor): ListingsCall =>
    pageCall('/listings', cursor, queryOf(search)),
  count: (search: ListingSearch): Call<{ count: number }> => ({
    method: 'GET',
    url: '/listings/count',
    params: queryOf(search),
    proof: 'count',
  }),
  happening: (cursor: Cursor): ListingsCall => pageCall('/happening', cursor),
  mine: (cursor: Cursor): ListingsCall => pageCall('/me/listings', cursor, { limit: 100 }),
  saved: (cursor: Cursor): ListingsCall => pageCall('/saved', cursor),
  ofPerson: (id: string, cursor: Cursor): ListingsCall =>
    pageCall(`/users/${encodeURIComponent(id)}/listings`, cursor),
  one: (id: string): Call<ListingDetail> => ({ method: 'GET', url: urlOf(id), proof: 'id' }),
  post: (data: ListingInput): Call<Listing> => ({ method: 'POST', url: '/listings', data, proof: 'id' }),
  edit: (id: string, data: ListingPatchInput): Call<Listing> => ({
    method: 'PATCH',
    url: urlOf(id),
    data,
    proof: 'id',
  }),
  remove: (id: string): Call => ({ method: 'DELETE', url: urlOf(id) }),
  swipe: (data: SwipeInput): Call => ({ method: 'POST', url: '/swipes', data }),
  undoSwipe: (id: string): Call => ({ method: 'DELETE', url: `/swipes/${id}` }),
  setSaved: (id: string, saved: boolean): Call => ({ method: saved ? 'PUT' : 'DELETE', url: `/saved/${id}` }),
};
