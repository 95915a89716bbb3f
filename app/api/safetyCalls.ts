import type { ModerationInput, Page, Person, Report, ReportCase, ReportInput } from '@campus/contract';
import type { Call } from './client';
import { pageCall, type Cursor } from './paging';

export const safetyCalls = {
  report: (data: ReportInput): Call<Report> => ({ method: 'POST', url: '/reports', data, proof: 'id' }),
  blocked: (cursor: Cursor): Call<Page<Person>> => pageCall('/blocks', cursor),
  block: (blockedId: string): Call<Person> => ({
    method: 'POST',
    url: '/blocks',
    data: { blockedId },
    proof: 'id',
  }),
  unblock: (id: string): Call => ({ method: 'DELETE', url: `/blocks/${id}` }),
  cases: (cursor: Cursor): Call<Page<ReportCase>> => pageCall('/moderation', cursor),
  moderate: (id: string, data: ModerationInput): Call<Report> => ({
    method: 'POST',
    url: `/moderation/${id}/action`,
    data,
    proof: 'id',
  }),
};
