import type { Listing, SwipeDirection } from '@campus/contract';
import { useEffect, useState, type ReactElement } from 'react';
import type { Pile } from '@/storage/slices/deckSlice';
import { EXIT_MS, SwipeCard, type CardActions } from './SwipeCard';

/** The top card, the one that peeks out, and one drawn ahead of time behind it. */
const DRAWN = 3;

interface Props extends CardActions {
  cards: Listing[];
  lastSwipe: Pile['lastSwipe'];
}

interface History {
  lastSwipe: Pile['lastSwipe'];
  /** The last swipe while its card is still flying off. */
  flying: Pile['lastSwipe'];
  /** The swipe before `lastSwipe` was cleared, so that an undone card comes back from where it went. */
  undone: { id: string; direction: SwipeDirection } | null;
}

/** Draws the first few cards. A swiped one has already left the deck, and stays only for its exit. */
export function CardStack({ cards, lastSwipe, ...actions }: Props): ReactElement {
  const [history, setHistory] = useState<History>({ lastSwipe, flying: null, undone: null });
  if (history.lastSwipe !== lastSwipe) {
    const before = history.lastSwipe;
    setHistory({
      lastSwipe,
      flying: lastSwipe,
      undone: !lastSwipe && before ? { id: before.listing.id, direction: before.direction } : null,
    });
  }
  const { flying, undone } = history;

  useEffect(() => {
    if (!flying) return undefined;
    const timer = setTimeout(() => setHistory((current) => ({ ...current, flying: null })), EXIT_MS + 50);
    return () => clearTimeout(timer);
  }, [flying]);

  const drawn = cards
    .slice(0, DRAWN)
    .map((listing, depth) => (
      <SwipeCard
        key={listing.id}
        listing={listing}
        depth={depth}
        enterFrom={undone?.id === listing.id ? undone.direction : undefined}
        {...actions}
      />
    ))
    .reverse();
  if (flying && !drawn.some(({ key }) => key === flying.listing.id)) {
    drawn.push(
      <SwipeCard
        key={flying.listing.id}
        listing={flying.listing}
        depth={0}
        exitTo={flying.direction}
        {...actions}
      />,
    );
  }
  return <>{drawn}</>;
}
