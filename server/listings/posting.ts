import {
  isOpenListing,
  LIMITS,
  listingEndsAt,
  listingInput,
  type ListingContent,
  type ListingDetail,
  type listingPatchInput,
} from '@campus/contract';
import type { z } from 'zod';
import type { Write } from '../context';
import type { Prisma } from '../database/generated/client';
import { checkDailyLimit, lastDay } from '../http/limits';
import { conflict, forbidden, invalid, parseInput } from '../http/refusal';
import { checkOwnPhotos } from '../media/photos';
import { lockStudents } from '../people/access';
import { announceListings, endListing, releaseListing, type ListingRow } from './lifecycle';
import { termsOf } from './terms';
import { readListing } from './views';

type Edit = Omit<z.output<typeof listingPatchInput>, 'status'>;
type ContentColumns = Pick<
  Prisma.ListingCreateInput,
  keyof ListingContent | 'endsAt' | 'titleTerms' | 'terms'
>;

function dateOf(time: string | number | null): Date | null {
  return time === null ? null : new Date(time);
}

function columnsOf(content: ListingContent): ContentColumns {
  return {
    ...content,
    eventStart: dateOf(content.eventStart),
    eventEnd: dateOf(content.eventEnd),
    departAt: dateOf(content.departAt),
    moveIn: dateOf(content.moveIn),
    endsAt: dateOf(listingEndsAt(content)),
    titleTerms: termsOf(content.title),
    terms: termsOf(`${content.title} ${content.description}`),
  };
}

async function checkListingLimits({ db, me, now }: Write): Promise<void> {
  const posted = await db.listing.findMany(lastDay({ ownerId: me.id }, now));
  checkDailyLimit(posted, LIMITS.listingsPerDay, 'new listings', now);
  const open = await db.listing.count({ where: { ownerId: me.id, status: { in: ['active', 'pending'] } } });
  if (open >= LIMITS.activeListings) {
    throw conflict(`The limit is ${LIMITS.activeListings} active listings. Complete or delete one first.`);
  }
}

export async function postListing(
  write: Write,
  input: z.output<typeof listingInput>,
): Promise<ListingDetail> {
  const { db, me, now } = write;
  const { id: ownId, ...content } = input;
  await lockStudents(write);

  // The app names a listing when it queues it, so the same id from the same student is the same post.
  const earlier = ownId && (await db.listing.findUnique({ where: { id: ownId } }));
  if (earlier) {
    if (earlier.ownerId !== me.id || earlier.deleted) throw conflict('This id is taken');
    return readListing(write, earlier.id);
  }

  await checkOwnPhotos(write, 'photoUrls', content.photoUrls);
  await checkListingLimits(write);
  const { id } = await db.listing.create({
    data: {
      ...columnsOf(content),
      id: ownId,
      ownerId: me.id,
      college: me.college,
      createdAt: now,
      updatedAt: now,
    },
    select: { id: true },
  });
  // No chat is about a new listing, so only an event is news.
  if (content.tab === 'events') await announceListings(write, [id]);
  return readListing(write, id);
}

async function lockOwnListing(write: Write, id: string): Promise<ListingDetail> {
  await lockStudents(write);
  const shown = await readListing(write, id);
  if (shown.ownerId !== write.me.id) throw forbidden('Only its owner can change a listing');
  return shown;
}

function rowOf({ db }: Write, id: string): Promise<ListingRow> {
  return db.listing.findUniqueOrThrow({ where: { id } });
}

async function editContent(write: Write, listing: ListingDetail, edit: Edit): Promise<void> {
  if (edit.tab && edit.tab !== listing.tab) throw invalid('tab', 'A listing can’t move to another tab');
  if (!isOpenListing(listing)) throw conflict(`A ${listing.status} listing can’t be edited`);

  // A price sent alone makes a free or trade-only listing a priced one.
  const pricingType = edit.priceUsd == null ? listing.pricingType : 'price';
  const content = parseInput(listingInput, { ...listing, pricingType, ...edit });
  await checkOwnPhotos(write, 'photoUrls', content.photoUrls);
  await write.db.listing.update({
    where: { id: listing.id },
    data: { ...columnsOf(content), updatedAt: write.now },
    select: { id: true },
  });
  await announceListings(write, [listing.id]);
}

async function setStatus(write: Write, listing: ListingRow, status: 'active' | 'completed'): Promise<void> {
  if (listing.status === status) return;
  if (!isOpenListing(listing)) throw conflict(`A ${listing.status} listing can’t become ${status}`);
  await (status === 'active'
    ? releaseListing(write, listing)
    : endListing(write, listing, 'completedByHand'));
}

export async function editListing(
  write: Write,
  id: string,
  { status, ...edit }: z.output<typeof listingPatchInput>,
): Promise<ListingDetail> {
  const shown = await lockOwnListing(write, id);
  if (Object.keys(edit).length > 0) await editContent(write, shown, edit);
  if (status) await setStatus(write, await rowOf(write, id), status);
  return readListing(write, id);
}

export async function deleteOwnListing(write: Write, id: string): Promise<void> {
  await lockOwnListing(write, id);
  await endListing(write, await rowOf(write, id), 'deleted');
}
