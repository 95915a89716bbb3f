import type { Allowance, ContactRequest, Page, RequestBox, RequestInput } from '@campus/contract';
import type { Call } from './client';
import { pageCall, type Cursor } from './paging';

export interface RequestAnswer {
  id: string;
  answer: 'accept' | 'decline' | 'withdraw';
  hold?: boolean;
}

export const requestCalls = {
  list: (box: RequestBox, cursor: Cursor): Call<Page<ContactRequest>> =>
    pageCall('/requests', cursor, { box, limit: 50 }),
  allowance: (): Call<Allowance> => ({ method: 'GET', url: '/requests/allowance', proof: 'left' }),
  send: (data: RequestInput): Call<ContactRequest> => ({
    method: 'POST',
    url: '/requests',
    data,
    proof: 'id',
  }),
  answer: ({ id, answer, hold }: RequestAnswer): Call<ContactRequest> => ({
    method: 'POST',
    url: `/requests/${id}/${answer}`,
    data: { hold },
    proof: 'id',
  }),
};
