// The typed view of the tables. The SQL in migrations/ creates them, with their keys, constraints and indexes.

generator client {
  provider            = "prisma-client"
  output              = "generated"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
}

model Secret {
  name  String @id
  value String

  @@map("secrets")
}

model User {
  id             String     @id @default(uuid()) @db.Uuid
  addressHash    String     @unique @map("address_hash")
  /// Null while the account is deleted.
  email          String?    @unique
  college        College
  displayName    String?    @map("display_name")
  photoUrl       String?    @map("photo_url")
  gradYear       Int?       @map("grad_year")
  role           Role       @default(student)
  ratingSum      Int        @default(0) @map("rating_sum")
  ratingCount    Int        @default(0) @map("rating_count")
  raterCount     Int        @default(0) @map("rater_count")
  status         UserStatus @default(active)
  suspendedUntil DateTime?  @map("suspended_until") @db.Timestamptz(3)
  pushToken      String?    @map("push_token")
  emailUpdates   Boolean    @default(true) @map("email_updates")
  verifiedAt     DateTime   @map("verified_at") @db.Timestamptz(3)
  createdAt      DateTime   @map("created_at") @db.Timestamptz(3)
  /// The last deletion. It stays after signing up again: what is older belongs to a former student.
  deletedAt      DateTime?  @map("deleted_at") @db.Timestamptz(3)

  @@map("users")
}

model Session {
  tokenHash String   @id @map("token_hash")
  userId    String   @map("user_id") @db.Uuid
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("sessions")
}

model SignInCode {
  id           String   @id @default(uuid()) @db.Uuid
  addressHash  String   @map("address_hash")
  codeHash     String   @map("code_hash")
  college      College
  wrongGuesses Int      @default(0) @map("wrong_guesses")
  spent        Boolean  @default(false)
  createdAt    DateTime @map("created_at") @db.Timestamptz(3)

  @@map("sign_in_codes")
}

model SignInGuess {
  id          String   @id @default(uuid()) @db.Uuid
  addressHash String   @map("address_hash")
  ipHash      String   @map("ip_hash")
  correct     Boolean
  createdAt   DateTime @map("created_at") @db.Timestamptz(3)

  @@map("sign_in_guesses")
}

model IdempotencyKey {
  userId      String   @map("user_id") @db.Uuid
  key         String
  fingerprint String
  response    String?
  createdAt   DateTime @map("created_at") @db.Timestamptz(3)

  @@id([userId, key])
  @@map("idempotency_keys")
}

model Presence {
  userId   String    @id @map("user_id") @db.Uuid
  seenAt   DateTime? @map("seen_at") @db.Timestamptz(3)
  mailedAt DateTime? @map("mailed_at") @db.Timestamptz(3)

  @@map("presence")
}

model Photo {
  id         String   @id @default(uuid()) @db.Uuid
  uploaderId String   @map("uploader_id") @db.Uuid
  /// Its uploader deleted their account; only a report can still show it.
  erased     Boolean  @default(false)
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)

  @@map("photos")
}

model Listing {
  id           String        @id @default(uuid()) @db.Uuid
  ownerId      String        @map("owner_id") @db.Uuid
  tab          Tab
  college      College
  status       ListingStatus @default(active)
  pricingType  PricingType   @map("pricing_type")
  priceUsd     Int?          @map("price_usd")
  createdAt    DateTime      @map("created_at") @db.Timestamptz(3)
  updatedAt    DateTime      @map("updated_at") @db.Timestamptz(3)
  /// When an event or a ride leaves the deck.
  endsAt       DateTime?     @map("ends_at") @db.Timestamptz(3)
  category     String
  title        String
  description  String
  wantsInTrade String?       @map("wants_in_trade")
  photoUrls    String[]      @map("photo_urls")
  eventStart   DateTime?     @map("event_start") @db.Timestamptz(3)
  eventEnd     DateTime?     @map("event_end") @db.Timestamptz(3)
  place        String?
  moveIn       DateTime?     @map("move_in") @db.Date
  rentUsd      Int?          @map("rent_usd")
  roomType     String?       @map("room_type")
  departAt     DateTime?     @map("depart_at") @db.Timestamptz(3)
  destination  String?
  /// The conversation that it is on hold for.
  heldFor      String?       @map("held_for") @db.Uuid
  /// It changed hands in a deal, so no other deal can follow.
  sold         Boolean       @default(false)
  /// Removed by a moderator.
  takenDown    Boolean       @default(false) @map("taken_down")
  /// Removed by its owner.
  deleted      Boolean       @default(false)
  /// This and `terms` are tsvectors, which Prisma can write as text but not read; the client omits them.
  titleTerms   String        @map("title_terms")
  terms        String

  @@map("listings")
}

model Swipe {
  userId    String         @map("user_id") @db.Uuid
  listingId String         @map("listing_id") @db.Uuid
  direction SwipeDirection
  at        DateTime       @db.Timestamptz(3)

  @@id([userId, listingId])
  @@map("swipes")
}

model Save {
  userId    String   @map("user_id") @db.Uuid
  listingId String   @map("listing_id") @db.Uuid
  /// Made by the standing swipe, so that Undo takes it back.
  bySwipe   Boolean  @map("by_swipe")
  at        DateTime @db.Timestamptz(3)

  @@id([userId, listingId])
  @@map("saves")
}

model Request {
  id               String        @id @default(uuid()) @db.Uuid
  listingId        String        @map("listing_id") @db.Uuid
  fromId           String        @map("from_id") @db.Uuid
  toId             String        @map("to_id") @db.Uuid
  offeredListingId String?       @map("offered_listing_id") @db.Uuid
  note             String?
  status           RequestStatus @default(sent)
  expiredBecause   ExpiryCause?  @map("expired_because")
  createdAt        DateTime      @map("created_at") @db.Timestamptz(3)
  expiresAt        DateTime      @map("expires_at") @db.Timestamptz(3)
  settledAt        DateTime?     @map("settled_at") @db.Timestamptz(3)

  @@map("requests")
}

model Conversation {
  id               String    @id @default(uuid()) @db.Uuid
  requestId        String    @unique @map("request_id") @db.Uuid
  listingId        String    @map("listing_id") @db.Uuid
  ownerId          String    @map("owner_id") @db.Uuid
  requesterId      String    @map("requester_id") @db.Uuid
  lastSeq          Int       @default(0) @map("last_seq")
  ownerReadSeq     Int       @default(0) @map("owner_read_seq")
  requesterReadSeq Int       @default(0) @map("requester_read_seq")
  ownerUnread      Int       @default(0) @map("owner_unread")
  requesterUnread  Int       @default(0) @map("requester_unread")
  ownerDone        Boolean   @default(false) @map("owner_done")
  requesterDone    Boolean   @default(false) @map("requester_done")
  keepActive       Boolean   @default(false) @map("keep_active")
  tradedOffer      Boolean   @default(false) @map("traded_offer")
  dealCompletedAt  DateTime? @map("deal_completed_at") @db.Timestamptz(3)
  closed           Boolean   @default(false)
  meetupAt         DateTime? @map("meetup_at") @db.Timestamptz(3)
  meetupPlace      String?   @map("meetup_place")
  createdAt        DateTime  @map("created_at") @db.Timestamptz(3)
  activeAt         DateTime  @map("active_at") @db.Timestamptz(3)

  @@map("conversations")
}

model Message {
  conversationId String      @map("conversation_id") @db.Uuid
  seq            Int
  id             String      @db.Uuid
  kind           MessageKind
  /// The sender of a message, or whoever caused a notice.
  authorId       String      @map("author_id") @db.Uuid
  clientId       String?     @map("client_id")
  text           String?
  photoUrl       String?     @map("photo_url")
  sentAt         DateTime    @map("sent_at") @db.Timestamptz(3)

  @@id([conversationId, seq])
  @@unique([authorId, clientId])
  @@map("messages")
}

model Review {
  id             String    @id @default(uuid()) @db.Uuid
  conversationId String    @map("conversation_id") @db.Uuid
  raterId        String    @map("rater_id") @db.Uuid
  rateeId        String    @map("ratee_id") @db.Uuid
  stars          Int
  comment        String?
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  editedAt       DateTime? @map("edited_at") @db.Timestamptz(3)

  @@unique([conversationId, raterId])
  @@map("reviews")
}

model Block {
  blockerId String   @map("blocker_id") @db.Uuid
  blockedId String   @map("blocked_id") @db.Uuid
  at        DateTime @db.Timestamptz(3)

  @@id([blockerId, blockedId])
  @@map("blocks")
}

model Report {
  id           String            @id @default(uuid()) @db.Uuid
  reporterId   String            @map("reporter_id") @db.Uuid
  accusedId    String            @map("accused_id") @db.Uuid
  targetType   ReportTarget      @map("target_type")
  targetId     String            @map("target_id") @db.Uuid
  reason       ReportReason
  detail       String?
  listingCopy  Json?             @map("listing_copy")
  messagesCopy Json              @map("messages_copy")
  /// The photos in the copies, which moderators may read and clean-up leaves alone.
  photoUrls    String[]          @map("photo_urls")
  status       ReportStatus      @default(open)
  action       ModerationAction?
  moderatorId  String?           @map("moderator_id") @db.Uuid
  createdAt    DateTime          @map("created_at") @db.Timestamptz(3)
  decidedAt    DateTime?         @map("decided_at") @db.Timestamptz(3)

  @@map("reports")
}

enum College {
  A
  B

  @@map("college")
}

enum Role {
  student
  moderator

  @@map("user_role")
}

enum UserStatus {
  active
  suspended

  @@map("user_status")
}

enum Tab {
  products
  services
  events
  housing

  @@map("market_tab")
}

enum PricingType {
  price
  free
  trade

  @@map("pricing_type")
}

enum ListingStatus {
  active
  pending
  completed
  removed

  @@map("listing_status")
}

enum SwipeDirection {
  left
  right

  @@map("swipe_direction")
}

enum RequestStatus {
  sent
  accepted
  declined
  expired
  withdrawn

  @@map("request_status")
}

enum ExpiryCause {
  unanswered
  unavailable

  @@map("expiry_cause")
}

enum MessageKind {
  user
  notice

  @@map("message_kind")
}

enum ReportTarget {
  listing
  user

  @@map("report_target")
}

enum ReportReason {
  scam
  offensive
  prohibited
  other

  @@map("report_reason")
}

enum ReportStatus {
  open
  dismissed
  actioned

  @@map("report_status")
}

enum ModerationAction {
  dismiss
  remove_listing
  suspend_user

  @@map("moderation_action")
}
