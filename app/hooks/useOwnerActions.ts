import type { Listing } from '@campus/contract';
import { useNavigation } from '@react-navigation/native';
import { chatCalls } from '@/api/chatCalls';
import { listingEndpoints } from '@/storage/cache/listingEndpoints';
import { askChoice, askToConfirm, showToast } from '@/utils/prompts';
import { attempt } from './useAttempt';
import { useDealActions } from './useDealActions';
import { useRuntime } from './useRuntime';

type OwnerActions = Record<'complete' | 'release' | 'remove', () => Promise<void>>;

/** What the owner can do to a listing, besides editing it. All of it needs a connection. */
export function useOwnerActions({ id, title }: Listing): OwnerActions {
  const navigation = useNavigation();
  const { client } = useRuntime();
  const { markDone } = useDealActions();
  const [setStatus] = listingEndpoints.useSetListingStatusMutation();
  const [deleteListing] = listingEndpoints.useDeleteListingMutation();

  return {
    async complete() {
      const { data, error } = await client(chatCalls.list({ listingId: id }, null));
      if (error) return showToast(error.message);
      const chats = data.items.filter((chat) => chat.dealOpen && !chat.closed);
      const taker = await askChoice<(typeof chats)[number] | 'nobody'>(
        chats.length === 0
          ? {
              title: 'Mark as completed?',
              message: `“${title}” leaves the deck for good.`,
              choices: [{ label: 'Mark completed', value: 'nobody', tone: 'primary' }],
            }
          : {
              title: 'Who got it?',
              message: 'They’ll be asked to confirm, and then you can rate each other.',
              choices: [
                ...chats.map((chat) => ({ label: chat.other.displayName, value: chat })),
                { label: 'Someone else', value: 'nobody' },
              ],
            },
      );
      if (taker === 'nobody') await attempt(setStatus({ id, status: 'completed' }));
      else if (taker && (await markDone(taker))) navigation.navigate('Chat', { id: taker.id });
    },
    release: async () => void (await attempt(setStatus({ id, status: 'active' }))),
    async remove() {
      if (
        !(await askToConfirm(
          'Delete this listing?',
          `“${title}” is removed for good, and its open requests end.`,
          'Delete',
        ))
      )
        return;
      if ((await attempt(deleteListing(id))) !== undefined) navigation.goBack();
    },
  };
}
