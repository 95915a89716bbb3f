import { FORMER_STUDENT, type Account, type Person } from '@campus/contract';
import type { Call } from '../context';
import type { Db } from '../database/client';
import { jsonOf, raw, selectOne, sql, uuid, type Fields, type Sql } from '../database/sql';
import { found } from '../http/refusal';
import { isSuspended, profileVisible, viewerOf } from './access';

const NO_SUCH_STUDENT = 'This profile isn’t available';

/** The fields of the student `u`. */
export const PERSON_FIELDS: Fields<Person> = {
  id: 'u.id',
  displayName: `coalesce(u.display_name, CASE WHEN u.deleted_at IS NULL THEN 'New student' ELSE '${FORMER_STUDENT}' END)`,
  photoUrl: 'u.photo_url',
  college: 'u.college',
  gradYear: 'u.grad_year',
  ratingSum: 'u.rating_sum',
  ratingCount: 'u.rating_count',
  raterCount: 'u.rater_count',
};

export const PERSON = jsonOf<Person>(PERSON_FIELDS);

const FORMER_PERSON = jsonOf<Person>({
  ...PERSON_FIELDS,
  displayName: `'${FORMER_STUDENT}'`,
  photoUrl: 'NULL',
  gradYear: 'NULL',
});

/** The student `id` in something made at `madeAt`: a former student if they have deleted their account since. */
export function personIn(id: Sql, madeAt: string): Sql {
  return sql`(
    SELECT CASE WHEN ${raw(madeAt)} <= u.deleted_at THEN ${FORMER_PERSON} ELSE ${PERSON} END
    FROM users u WHERE u.id = ${id})`;
}

export async function readPerson(db: Db, id: string, allowed: Sql): Promise<Person> {
  return found(
    await selectOne<Person>(db, PERSON, sql`users u WHERE u.id = ${uuid(id)} AND ${allowed}`),
    NO_SUCH_STUDENT,
  );
}

export function readProfile(call: Call, id: string): Promise<Person> {
  return readPerson(call.db, id, profileVisible(viewerOf(call)));
}

export async function readAccount(db: Db, id: string, now: Date): Promise<Account> {
  const account = jsonOf<Account>({
    ...PERSON_FIELDS,
    displayName: 'u.display_name',
    email: 'u.email',
    role: 'u.role',
    status: sql`CASE WHEN ${isSuspended(now)} THEN 'suspended' ELSE 'active' END`,
    suspendedUntil: sql`CASE WHEN ${isSuspended(now)} THEN iso(u.suspended_until) END`,
    verifiedAt: 'iso(u.verified_at)',
    emailUpdates: 'u.email_updates',
  });
  const source = sql`users u WHERE u.id = ${uuid(id)} AND u.email IS NOT NULL`;
  return found(await selectOne<Account>(db, account, source), NO_SUCH_STUDENT);
}
