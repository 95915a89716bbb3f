import type { ModerationInput, Page, Person, Report, ReportCase, ReportInput } from '@campus/contract';
import type { Cursor } from '@/api/paging';
import { safetyCalls } from '@/api/safetyCalls';
import { PAGED, serverCache, TAGS } from './base';

export const safetyEndpoints = serverCache.injectEndpoints({
  endpoints: (build) => ({
    blocked: build.infiniteQuery<Page<Person>, void, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => safetyCalls.blocked(pageParam),
      providesTags: ['Blocks'],
    }),
    cases: build.infiniteQuery<Page<ReportCase>, void, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => safetyCalls.cases(pageParam),
      providesTags: ['Reports'],
    }),
    report: build.mutation<Report, ReportInput>({ query: safetyCalls.report, invalidatesTags: ['Reports'] }),
    block: build.mutation<Person, string>({ query: safetyCalls.block, invalidatesTags: TAGS }),
    unblock: build.mutation<null, string>({ query: safetyCalls.unblock, invalidatesTags: TAGS }),
    moderate: build.mutation<Report, { id: string } & ModerationInput>({
      query: ({ id, ...action }) => safetyCalls.moderate(id, action),
      invalidatesTags: TAGS,
    }),
  }),
});
