import type { Listing, MarketTab, Page, Person, SwipeDirection } from '@campus/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/api/client';
import type { Cursor } from '@/api/paging';
import { accountEndpoints } from '../cache/accountEndpoints';
import { chatEndpoints } from '../cache/chatEndpoints';
import { listingEndpoints } from '../cache/listingEndpoints';
import { safetyEndpoints } from '../cache/safetyEndpoints';
import { choicesSlice } from './choicesSlice';

export interface Pile {
  /** The top card first. */
  cards: Listing[];
  /** Where the next page starts; null at the end. */
  cursor: Cursor;
  /** Whether the newest listings were asked for since the last swipe, so that "no cards" is the truth. */
  upToDate: boolean;
  /** Whether the deck should be laid anew, as soon as no fetch is under way. */
  refreshWanted: boolean;
  /** The one fetch whose reply counts. A reply to any other is late, and ignored. */
  awaited: string | null;
  failure: Failure | null;
  lastSwipe: { listing: Listing; direction: SwipeDirection } | null;
}

export interface DeckState {
  piles: Record<MarketTab, Pile>;
  /** The latest swipes, which a page that was already on its way can't know of. */
  swiped: string[];
}

interface Arrival {
  tab: MarketTab;
  fetchId: string;
  page: Page<Listing>;
  fromStart: boolean;
  /** Swipes and undos that the server may not have had when it made the page. */
  unsent: Record<string, 'swipe' | 'undo'>;
}

const REMEMBERED_SWIPES = 200;
export const EMPTY_PILE: Pile = {
  cards: [],
  cursor: null,
  upToDate: false,
  refreshWanted: true,
  awaited: null,
  failure: null,
  lastSwipe: null,
};
const initialState: DeckState = {
  piles: { products: EMPTY_PILE, services: EMPTY_PILE, events: EMPTY_PILE, housing: EMPTY_PILE },
  swiped: [],
};

/** The card that stays on top while the deck is laid anew, unless the fresh page shows that it is gone. */
function keptTop(top: Listing | undefined, { page, unsent }: Arrival): Listing[] {
  if (!top) return [];
  const fresh = page.items.find(({ id }) => id === top.id);
  const oldest = page.items.at(-1);
  const isBeyondPage = page.nextCursor !== null && oldest !== undefined && top.createdAt <= oldest.createdAt;
  return fresh || isBeyondPage || unsent[top.id] === 'undo' ? [fresh ?? top] : [];
}

function dropCards(state: DeckState, isGone: (card: Listing) => boolean): void {
  for (const pile of Object.values(state.piles)) {
    if (pile.cards.some(isGone)) pile.cards = pile.cards.filter((card) => !isGone(card));
    if (pile.lastSwipe && isGone(pile.lastSwipe.listing)) pile.lastSwipe = null;
  }
}

function updateOwner(state: DeckState, owner: Person): void {
  for (const card of Object.values(state.piles).flatMap((pile) => pile.cards)) {
    if (card.ownerId === owner.id) Object.assign(card.owner, owner);
  }
}

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    refreshAsked(state, { payload: tab }: PayloadAction<MarketTab>) {
      state.piles[tab].refreshWanted = true;
    },
    fetching(state, { payload: { tab, fetchId } }: PayloadAction<{ tab: MarketTab; fetchId: string }>) {
      Object.assign(state.piles[tab], { awaited: fetchId, failure: null, refreshWanted: false });
    },
    failed(state, { payload }: PayloadAction<{ tab: MarketTab; fetchId: string; failure: Failure }>) {
      const pile = state.piles[payload.tab];
      if (pile.awaited === payload.fetchId) Object.assign(pile, { awaited: null, failure: payload.failure });
    },
    arrived(state, { payload }: PayloadAction<Arrival>) {
      const { tab, fetchId, page, fromStart, unsent } = payload;
      const pile = state.piles[tab];
      if (pile.awaited !== fetchId) return;
      const kept = fromStart ? keptTop(pile.cards[0], payload) : pile.cards;
      const known = new Set([...state.swiped, ...kept.map(({ id }) => id)]);
      pile.cards = [...kept, ...page.items.filter(({ id }) => !known.has(id) && unsent[id] !== 'swipe')];
      pile.cursor = page.nextCursor;
      pile.upToDate ||= fromStart;
      pile.awaited = null;
    },
    swiped(state, { payload }: PayloadAction<NonNullable<Pile['lastSwipe']>>) {
      const { id, tab } = payload.listing;
      dropCards(state, (card) => card.id === id);
      Object.assign(state.piles[tab], { lastSwipe: payload, upToDate: false });
      state.swiped = [...state.swiped.slice(-REMEMBERED_SWIPES), id];
    },
    undoAsked(state, { payload: tab }: PayloadAction<MarketTab>) {
      state.piles[tab].lastSwipe = null;
    },
    restored(state, { payload: listing }: PayloadAction<Listing>) {
      dropCards(state, (card) => card.id === listing.id);
      state.piles[listing.tab].cards.unshift(listing);
      state.swiped = state.swiped.filter((id) => id !== listing.id);
    },
    dropped(state, { payload: ids }: PayloadAction<string[]>) {
      dropCards(state, (card) => ids.includes(card.id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(choicesSlice.actions.filtersSet, (state, { payload }) => {
        state.piles[payload.tab] = EMPTY_PILE;
      })
      .addMatcher(listingEndpoints.endpoints.listing.matchFulfilled, (state, { payload }) => {
        if (payload.status !== 'active') dropCards(state, ({ id }) => id === payload.id);
        updateOwner(state, payload.owner);
      })
      .addMatcher(listingEndpoints.endpoints.listing.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === 'not_found') dropCards(state, ({ id }) => id === meta.arg.originalArgs);
      })
      .addMatcher(safetyEndpoints.endpoints.block.matchFulfilled, (state, { meta }) => {
        dropCards(state, ({ ownerId }) => ownerId === meta.arg.originalArgs);
      })
      .addMatcher(accountEndpoints.endpoints.person.matchFulfilled, (state, { payload }) =>
        updateOwner(state, payload),
      )
      .addMatcher(chatEndpoints.endpoints.chat.matchFulfilled, (state, { payload }) =>
        updateOwner(state, payload.other),
      ),
});
