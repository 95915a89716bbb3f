import { collegesOfEmail, type SignedIn, type VerifyInput } from '@campus/contract';
import type { Services } from '../context';
import { Refusal } from '../http/refusal';
import { readAccount } from '../people/views';
import { codeHashes, redeemCode } from './codes';
import { collegeAddress } from './colleges';
import { openSession } from './sessions';

/** Turns a right code into a token, making the account on first use and after a deletion. */
export async function signIn(services: Services, input: VerifyInput, ip: string): Promise<SignedIn> {
  const { client, clock, keyedHash } = services;
  const { colleges } = services.settings.campus;
  const email = collegeAddress(input.email, colleges);
  const guess = { ...codeHashes(services, email, input.code), ipHash: keyedHash(ip) };
  const { addressHash } = guess;

  const outcome = await client.$transaction(async (db) => {
    const now = clock.now();
    const picked = await redeemCode(db, guess, now);
    if (picked instanceof Refusal) return picked;

    const known = await db.user.findUnique({ where: { email } });
    const kept = collegesOfEmail(email, colleges).find(({ id }) => id === known?.college);
    const verified = { email, college: kept?.id ?? picked, verifiedAt: now };
    const { id } = await db.user.upsert({
      where: { addressHash },
      create: { ...verified, addressHash, createdAt: now },
      update: verified,
    });
    return { token: await openSession(db, id, now), user: await readAccount(db, id, now) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
