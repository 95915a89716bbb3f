import type { Category, Listing, MarketTab, PricingType } from '@campus/contract';

/** The Post form as typed. Times are ISO strings, and an empty field is ''. */
export interface PostFields {
  tab: MarketTab;
  category: Category | null;
  title: string;
  description: string;
  pricingType: PricingType;
  priceUsd: string;
  wantsInTrade: string;
  photoUrls: string[];
  eventStart: string;
  eventEnd: string;
  place: string;
  moveIn: string;
  rentUsd: string;
  roomType: string;
  departAt: string;
  destination: string;
}

/** The form for a listing, or a blank one for a tab. */
export function postFieldsOf(listing: Partial<Listing> & { tab: MarketTab }): PostFields {
  return {
    tab: listing.tab,
    category: listing.category ?? null,
    title: listing.title ?? '',
    description: listing.description ?? '',
    pricingType: listing.pricingType ?? (listing.tab === 'events' ? 'free' : 'price'),
    priceUsd: String(listing.priceUsd || ''),
    wantsInTrade: listing.wantsInTrade ?? '',
    photoUrls: listing.photoUrls ?? [],
    eventStart: listing.eventStart ?? '',
    eventEnd: listing.eventEnd ?? '',
    place: listing.place ?? '',
    moveIn: listing.moveIn ?? '',
    rentUsd: String(listing.rentUsd ?? ''),
    roomType: listing.roomType ?? '',
    departAt: listing.departAt ?? '',
    destination: listing.destination ?? '',
  };
}

/** Whether the form holds nothing worth keeping. */
export function isBlankPost({
  tab: _tab,
  category: _category,
  pricingType: _pricing,
  ...typed
}: PostFields): boolean {
  return Object.values(typed).every((value) => value.length === 0);
}
