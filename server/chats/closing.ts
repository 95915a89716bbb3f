import type { Write } from '../context';
import { idsOf, sql, type Sql } from '../database/sql';
import { releaseHolds } from '../listings/lifecycle';
import { announceChats } from './views';

/** Makes the chats `c` that match read-only for good, and ends their holds. No notice says why. */
export async function closeChats(write: Write, where: Sql): Promise<void> {
  const ids = await idsOf(
    write.db,
    sql`UPDATE conversations c SET closed = true WHERE NOT c.closed AND ${where} RETURNING c.id`,
  );
  await releaseHolds(write, ids);
  write.announce(announceChats, ids);
}
