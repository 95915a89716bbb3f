import { conversationSchema, doneInput, meetupInput } from '@campus/contract';
import type { z } from 'zod';
import { readChat } from '../chats/views';
import type { Write } from '../context';
import type { Routes } from '../http/routes';
import { confirmDeal, setHold, setMeetup, unconfirmDeal } from './deals';

export function dealRoutes(routes: Routes): void {
  /** A change to one part of a chat, answered with the whole chat. */
  function chatChange<Body>(
    method: 'POST' | 'PUT' | 'DELETE',
    part: 'meetup' | 'hold' | 'done',
    definition: { summary: string; body?: z.ZodType<Body> },
    change: (write: Write, id: string, body: Body) => Promise<void>,
  ): void {
    routes.write(
      method,
      `/conversations/:id/${part}`,
      { ...definition, reply: conversationSchema },
      async (write, { params, body }) => {
        await change(write, params.id, body);
        return readChat(write, params.id);
      },
    );
  }

  chatChange('PUT', 'meetup', { summary: 'Set or change the meet-up', body: meetupInput }, setMeetup);
  chatChange('POST', 'hold', { summary: 'Hold the listing for this chat' }, (write, id) =>
    setHold(write, id, true),
  );
  chatChange('DELETE', 'hold', { summary: 'Release this chat’s hold' }, (write, id) =>
    setHold(write, id, false),
  );
  chatChange('POST', 'done', { summary: 'Mark the deal done', body: doneInput }, confirmDeal);
  chatChange('DELETE', 'done', { summary: 'Take back your mark' }, unconfirmDeal);
}
