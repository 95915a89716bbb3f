import { isOpenListing, listingEndsAt, type Listing } from '@campus/contract';

/** Whether an event is over, or a ride has left. */
export function hasEnded(listing: Listing, now: number): boolean {
  return (listingEndsAt(listing) ?? Infinity) <= now;
}

export function takesRequests(listing: Listing, now: number): boolean {
  return isOpenListing(listing) && !hasEnded(listing, now);
}
