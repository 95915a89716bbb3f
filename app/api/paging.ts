import type { Page } from '@campus/contract';
import type { Call } from './client';

export type Cursor = string | null;

export function pageCall<Item>(url: string, cursor: Cursor, params: object = {}): Call<Page<Item>> {
  return { method: 'GET', url, params: { ...params, cursor }, proof: 'items' };
}
