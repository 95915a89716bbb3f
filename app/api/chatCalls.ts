import type {
  Conversation,
  DoneInput,
  MeetupInput,
  Message,
  MessageInput,
  Page,
  Review,
  ReviewInput,
} from '@campus/contract';
import type { Call } from './client';
import { pageCall, type Cursor } from './paging';

export const MESSAGE_PAGE = 40;

export interface ChatSelection {
  listingId?: string;
  done?: boolean;
}

const urlOf = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const chatCalls = {
  list: (selection: ChatSelection, cursor: Cursor): Call<Page<Conversation>> =>
    pageCall('/conversations', cursor, { ...selection, limit: 30 }),
  one: (id: string): Call<Conversation> => ({ method: 'GET', url: urlOf(id), proof: 'id' }),
  /** A page of messages: those after a `seq`, or else the newest. */
  messages: (id: string, after?: number): Call<Page<Message>> =>
    pageCall(`${urlOf(id)}/messages`, null, { after, limit: MESSAGE_PAGE }),
  send: (id: string, data: MessageInput): Call<Message> => ({
    method: 'POST',
    url: `${urlOf(id)}/messages`,
    data,
    proof: 'seq',
  }),
  markRead: (id: string, seq: number): Call => ({ method: 'POST', url: `${urlOf(id)}/read`, data: { seq } }),
  setMeetup: (id: string, data: MeetupInput): Call<Conversation> => ({
    method: 'PUT',
    url: `${urlOf(id)}/meetup`,
    data,
    proof: 'id',
  }),
  setHold: (id: string, held: boolean): Call<Conversation> => ({
    method: held ? 'POST' : 'DELETE',
    url: `${urlOf(id)}/hold`,
    proof: 'id',
  }),
  markDone: (id: string, data: DoneInput): Call<Conversation> => ({
    method: 'POST',
    url: `${urlOf(id)}/done`,
    data,
    proof: 'id',
  }),
  takeBackDone: (id: string): Call<Conversation> => ({
    method: 'DELETE',
    url: `${urlOf(id)}/done`,
    proof: 'id',
  }),
};

export const reviewCalls = {
  ofPerson: (id: string, cursor: Cursor): Call<Page<Review>> =>
    pageCall(`/users/${encodeURIComponent(id)}/reviews`, cursor),
  write: (data: ReviewInput): Call<Review> => ({ method: 'POST', url: '/reviews', data, proof: 'id' }),
  edit: (id: string, { stars, comment }: ReviewInput): Call<Review> => ({
    method: 'PATCH',
    url: `/reviews/${id}`,
    data: { stars, comment },
    proof: 'id',
  }),
};
