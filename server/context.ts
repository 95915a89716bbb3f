import type { CollegeId } from '@campus/contract';
import type { SessionFinder } from './auth/sessions';
import type { Clock } from './clock';
import type { Client, Db } from './database/client';
import type { MinuteLimit } from './http/limits';
import type { Mailer } from './mail/mailer';
import type { PhotoStore } from './media/store';
import type { Bus, BusEvent } from './realtime/bus';
import type { Settings } from './settings';

/** What one server process shares between its calls. */
export interface Services {
  settings: Settings;
  clock: Clock;
  client: Client;
  findSession: SessionFinder;
  bus: Bus;
  mailer: Mailer;
  photos: PhotoStore;
  /** The keyed hash that stands for an address, an IP address or a code. */
  keyedHash: (text: string) => string;
  limits: { calls: MinuteLimit; messages: MinuteLimit };
}

/** The student behind a token, as read for this call. */
export interface Caller {
  id: string;
  college: CollegeId;
  isModerator: boolean;
  hasProfile: boolean;
  /** When they last deleted their account. What is older is no longer theirs. */
  deletedAt: Date | null;
  tokenHash: string;
  expiresAt: Date;
}

/** A signed-in call. Features reach the database only through `db`, which in a write is its transaction. */
export interface Call {
  me: Caller;
  now: Date;
  db: Db;
  services: Omit<Services, 'client' | 'findSession' | 'bus' | 'clock'>;
}

/** A write at its end, when nothing more can be announced. */
export type Announcing = Omit<Write, 'announce'>;

/** Publishes the present state of the things with these ids. */
export type Announcer = (write: Announcing, ids: string[]) => Promise<void>;

export interface Write extends Call {
  /** Sends an event once the write is committed, and not at all otherwise. */
  publish(event: BusEvent): void;
  /** Has `announcer` run at the write's end, so that a thing changed in several steps is announced once. */
  announce(announcer: Announcer, ids: string[]): void;
  /** Runs a task outside the database once the write is committed. */
  afterCommit(task: () => Promise<void>): void;
}
