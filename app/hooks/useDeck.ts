import type { Listing, MarketTab, SwipeDirection } from '@campus/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Failure } from '@/api/client';
import { fetchCards } from '@/storage/deckFetching';
import { unsentSwipes } from '@/storage/queue/pending';
import { deckSlice, type Pile } from '@/storage/slices/deckSlice';
import { hasEnded } from '@/utils/availability';
import { prefetchPhoto } from '@/utils/device/prefetchPhoto';
import { useEnqueue } from './useAttempt';
import { useNow } from './useNow';
import { serverPhotoSource } from './usePhotoSource';
import { useAppDispatch, useAppSelector, useRuntime } from './useRuntime';

/** How many cards ahead have their first photo loaded. */
const PHOTOS_AHEAD = 12;

export interface DeckView {
  cards: Listing[];
  /** Whether more cards may be on their way. */
  isLoading: boolean;
  failure: Failure | null;
  lastSwipe: Pile['lastSwipe'];
  /** Swipes the top card and gives it. With an id, does so only if that card is still on top. */
  swipe: (direction: SwipeDirection, id?: string) => Listing | undefined;
  undo: () => void;
  reload: () => void;
}

function usePhotosAhead(cards: Listing[]): void {
  const token = useAppSelector((state) => state.session.token);
  const askedRef = useRef(new Set<string>());
  useEffect(() => {
    const asked = askedRef.current;
    const wanted = [
      ...cards.slice(0, PHOTOS_AHEAD).map(({ photoUrls }) => photoUrls[0]),
      ...(cards[0]?.photoUrls ?? []),
    ];
    for (const photo of wanted) {
      if (!photo || asked.has(photo)) continue;
      asked.add(photo);
      const { uri, headers } = serverPhotoSource(photo, token, 800);
      void prefetchPhoto(uri, headers).then((loaded) => loaded || asked.delete(photo));
    }
  }, [cards, token]);
}

/** Drops cards whose event has ended, and cards swiped in another tab or just before a restart. */
function useStaleCardsDropped(cards: Listing[]): void {
  const dispatch = useAppDispatch();
  const now = useNow();
  const stale = useAppSelector(({ queue }) => {
    const unsent = unsentSwipes(queue.items);
    return cards
      .filter((card) => hasEnded(card, now) || unsent[card.id] === 'swipe')
      .map(({ id }) => id)
      .join();
  });
  useEffect(() => {
    if (stale) dispatch(deckSlice.actions.dropped(stale.split(',')));
  }, [stale, dispatch]);
}

export function useDeck(tab: MarketTab): DeckView {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const enqueue = useEnqueue();
  const pile = useAppSelector((state) => state.deck.piles[tab]);
  const catchUps = useAppSelector((state) => state.link.catchUps);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) dispatch(deckSlice.actions.refreshAsked(tab));
  }, [tab, catchUps, isFocused, dispatch]);

  useEffect(() => {
    void dispatch(fetchCards(tab));
  }, [pile, tab, dispatch]);

  usePhotosAhead(pile.cards);
  useStaleCardsDropped(pile.cards);

  return {
    cards: pile.cards,
    isLoading: !pile.upToDate || pile.cursor !== null,
    failure: pile.failure,
    lastSwipe: pile.lastSwipe,
    reload: () => dispatch(deckSlice.actions.refreshAsked(tab)),
    swipe(direction, id) {
      const listing = store.getState().deck.piles[tab].cards[0];
      if (!listing || (id && id !== listing.id)) return undefined;
      dispatch(deckSlice.actions.swiped({ listing, direction }));
      void enqueue({ kind: 'swipe', listingId: listing.id, title: listing.title, direction }).then(
        (stored) => stored || dispatch(deckSlice.actions.restored(listing)),
      );
      return listing;
    },
    undo() {
      const listing = store.getState().deck.piles[tab].lastSwipe?.listing;
      if (!listing) return;
      dispatch(deckSlice.actions.undoAsked(tab));
      // The card returns once the undo is queued; before that, its queued swipe would hide it again.
      void enqueue({ kind: 'undo', listingId: listing.id, title: listing.title }).then(
        (stored) => stored && dispatch(deckSlice.actions.restored(listing)),
      );
    },
  };
}
