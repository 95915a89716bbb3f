import { meetupInput, TEXT_LIMITS, type Conversation } from '@campus/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChipChoice } from '@/components/Chip/Chip';
import { Field, TextField } from '@/components/Field/Field';
import { TimeField } from '@/components/Field/TimeField';
import { FormBody } from '@/components/Screen/FormBody';
import { Screen } from '@/components/Screen/Screen';
import { Awaiting } from '@/components/States/States';
import { attempt } from '@/hooks/useAttempt';
import { useConversation } from '@/hooks/useConversation';
import { useFields } from '@/hooks/useFields';
import { useCampus } from '@/hooks/useRuntime';
import { chatEndpoints } from '@/storage/cache/chatEndpoints';
import type { PageProps } from '@/types/navigation';

function MeetupForm({ chat }: { chat: Conversation }): ReactElement {
  const navigation = useNavigation();
  const form = useFields(chat.meetup ?? { at: '', place: '' });
  const places = useCampus()?.meetupPlaces ?? [];
  const [setMeetup] = chatEndpoints.useSetMeetupMutation();

  async function save(): Promise<void> {
    const input = form.check(meetupInput);
    if (input && (await attempt(setMeetup({ id: chat.id, ...input }), form.refuse))) navigation.goBack();
  }

  return (
    <FormBody problem={form.problem} submitLabel="Set meet-up" onSubmit={save}>
      <TimeField label="When" mode="moment" {...form.bind('at')} />
      <TextField label="Where" max={TEXT_LIMITS.phrase.max} {...form.bind('place')} />
      {places.length > 0 && (
        <Field label="Public places">
          <ChipChoice label="Public places" options={places} labelOf={String} {...form.bind('place')} />
        </Field>
      )}
    </FormBody>
  );
}

export function MeetupPage({ route }: PageProps<'Meetup'>): ReactElement {
  const { chat, error, refetch } = useConversation(route.params.id);
  return (
    <Screen title="Meet-up">
      {chat ? <MeetupForm chat={chat} /> : <Awaiting error={error} onRetry={refetch} />}
    </Screen>
  );
}
