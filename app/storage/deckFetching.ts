import type { MarketTab } from '@campus/contract';
import { nanoid } from '@reduxjs/toolkit';
import { listingCalls } from '@/api/listingCalls';
import { unsentSwipes } from './queue/pending';
import { deckSlice, type Pile } from './slices/deckSlice';
import type { AppThunk } from './store';

/** With this many cards left, the next page is asked for. */
const LOW_CARDS = 15;
/** With this many left and no next page, the deck looks for newer listings. */
const LAST_CARDS = 2;

/** What a pile should fetch now, if anything. */
export function pileNeed({ cards, cursor, upToDate, awaited, failure }: Pile): 'next' | 'start' | null {
  if (awaited || failure) return null;
  if (cursor) return cards.length <= LOW_CARDS ? 'next' : null;
  return cards.length <= LAST_CARDS && !upToDate ? 'start' : null;
}

/** Fetches the next page, or lays the deck anew from the newest listings, behind the top card. */
export function fetchCards(tab: MarketTab, from: 'next' | 'start'): AppThunk<Promise<void>> {
  return async (dispatch, getState, client) => {
    const { choices, deck, queue } = getState();
    const fromStart = from === 'start';
    const fetchId = nanoid();
    dispatch(deckSlice.actions.fetching({ tab, fetchId }));

    const search = { tab, ...choices.filters[tab] };
    const { data: page, error } = await client(
      listingCalls.browse(search, fromStart ? null : deck.piles[tab].cursor),
    );
    if (error) {
      dispatch(deckSlice.actions.failed({ tab, fetchId, failure: error }));
      return;
    }
    const unsent = unsentSwipes([...queue.items, ...getState().queue.items]);
    dispatch(deckSlice.actions.arrived({ tab, fetchId, page, fromStart, unsent }));
  };
}
