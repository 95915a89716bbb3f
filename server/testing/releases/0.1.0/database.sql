
CREATE TYPE public.college AS ENUM (
    'A',
    'B'
);
CREATE TYPE public.expiry_cause AS ENUM (
    'unanswered',
    'unavailable'
);
CREATE TYPE public.listing_status AS ENUM (
    'active',
    'pending',
    'completed',
    'removed'
);
CREATE TYPE public.market_tab AS ENUM (
    'products',
    'services',
    'events',
    'housing'
);
CREATE TYPE public.message_kind AS ENUM (
    'user',
    'notice'
);
CREATE TYPE public.moderation_action AS ENUM (
    'dismiss',
    'remove_listing',
    'suspend_user'
);
CREATE TYPE public.pricing_type AS ENUM (
    'price',
    'free',
    'trade'
);
CREATE TYPE public.report_reason AS ENUM (
    'scam',
    'offensive',
    'prohibited',
    'other'
);
CREATE TYPE public.report_status AS ENUM (
    'open',
    'dismissed',
    'actioned'
);
CREATE TYPE public.report_target AS ENUM (
    'listing',
    'user'
);
CREATE TYPE public.request_status AS ENUM (
    'sent',
    'accepted',
    'declined',
    'expired',
    'withdrawn'
);
CREATE TYPE public.swipe_direction AS ENUM (
    'left',
    'right'
);
CREATE TYPE public.user_role AS ENUM (
    'student',
    'moderator'
);
CREATE TYPE public.user_status AS ENUM (
    'active',
    'suspended'
);
CREATE FUNCTION public.iso(moment timestamp with time zone) RETURNS text
    LANGUAGE sql STABLE PARALLEL SAFE
    RETURN to_char((moment AT TIME ZONE 'UTC'::text), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'::text);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_not_own CHECK ((blocker_id <> blocked_id))
);
CREATE TABLE public.conversations (
    id uuid NOT NULL,
    request_id uuid NOT NULL,
    listing_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    requester_id uuid NOT NULL,
    last_seq integer DEFAULT 0 NOT NULL,
    owner_read_seq integer DEFAULT 0 NOT NULL,
    requester_read_seq integer DEFAULT 0 NOT NULL,
    owner_unread integer DEFAULT 0 NOT NULL,
    requester_unread integer DEFAULT 0 NOT NULL,
    owner_done boolean DEFAULT false NOT NULL,
    requester_done boolean DEFAULT false NOT NULL,
    keep_active boolean DEFAULT false NOT NULL,
    traded_offer boolean DEFAULT false NOT NULL,
    deal_completed_at timestamp(3) with time zone,
    closed boolean DEFAULT false NOT NULL,
    meetup_at timestamp(3) with time zone,
    meetup_place text,
    created_at timestamp(3) with time zone NOT NULL,
    active_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT conversations_deal CHECK (((owner_done AND requester_done) = (deal_completed_at IS NOT NULL))),
    CONSTRAINT conversations_meetup CHECK (((meetup_at IS NULL) = (meetup_place IS NULL))),
    CONSTRAINT conversations_read CHECK (((GREATEST(owner_read_seq, requester_read_seq) <= last_seq) AND (LEAST(owner_unread, requester_unread) >= 0)))
)
WITH (fillfactor='80');
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    response text,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.listings (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    tab public.market_tab NOT NULL,
    college public.college NOT NULL,
    status public.listing_status DEFAULT 'active'::public.listing_status NOT NULL,
    pricing_type public.pricing_type NOT NULL,
    price_usd integer,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone,
    category text NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    wants_in_trade text,
    photo_urls text[] NOT NULL,
    event_start timestamp(3) with time zone,
    event_end timestamp(3) with time zone,
    place text,
    move_in date,
    rent_usd integer,
    room_type text,
    depart_at timestamp(3) with time zone,
    destination text,
    held_for uuid,
    sold boolean DEFAULT false NOT NULL,
    taken_down boolean DEFAULT false NOT NULL,
    deleted boolean DEFAULT false NOT NULL,
    title_terms tsvector NOT NULL,
    terms tsvector NOT NULL,
    CONSTRAINT listings_category CHECK (
CASE tab
    WHEN 'products'::public.market_tab THEN (category = ANY (ARRAY['textbooks'::text, 'bikes'::text, 'furniture'::text, 'electronics'::text, 'clothing'::text, 'other'::text, 'free'::text]))
    WHEN 'services'::public.market_tab THEN (category = ANY (ARRAY['tutoring'::text, 'project partners'::text, 'teammates'::text, 'pickup games'::text, 'rides'::text, 'lost & found'::text, 'club signups'::text, 'other'::text]))
    WHEN 'events'::public.market_tab THEN (category = ANY (ARRAY['parties'::text, 'campus events'::text, 'club events'::text]))
    WHEN 'housing'::public.market_tab THEN (category = ANY (ARRAY['sublease'::text, 'roommate wanted'::text, 'room for rent'::text]))
    ELSE NULL::boolean
END),
    CONSTRAINT listings_check CHECK ((event_end > event_start)),
    CONSTRAINT listings_event CHECK ((deleted OR (tab <> 'events'::public.market_tab) OR (num_nulls(event_start, place, ends_at) = 0))),
    CONSTRAINT listings_free_category CHECK (((category <> 'free'::text) OR (pricing_type = 'free'::public.pricing_type))),
    CONSTRAINT listings_housing CHECK ((deleted OR (tab <> 'housing'::public.market_tab) OR ((num_nulls(move_in, rent_usd, room_type, price_usd) = 0) AND (rent_usd = price_usd)))),
    CONSTRAINT listings_one_holder CHECK (((status = 'pending'::public.listing_status) = (held_for IS NOT NULL))),
    CONSTRAINT listings_photo_urls_check CHECK ((cardinality(photo_urls) <= 6)),
    CONSTRAINT listings_price CHECK ((
CASE pricing_type
    WHEN 'price'::public.pricing_type THEN (price_usd > 0)
    WHEN 'free'::public.pricing_type THEN (price_usd = 0)
    ELSE (price_usd IS NULL)
END IS TRUE)),
    CONSTRAINT listings_price_usd_check CHECK (((price_usd >= 0) AND (price_usd <= 10000))),
    CONSTRAINT listings_removed CHECK (((status = 'removed'::public.listing_status) = (taken_down OR deleted))),
    CONSTRAINT listings_ride CHECK ((deleted OR (category <> 'rides'::text) OR (num_nulls(depart_at, destination, ends_at) = 0))),
    CONSTRAINT listings_sold CHECK (((NOT sold) OR (status = ANY (ARRAY['completed'::public.listing_status, 'removed'::public.listing_status]))))
);
CREATE TABLE public.messages (
    conversation_id uuid NOT NULL,
    seq integer NOT NULL,
    id uuid NOT NULL,
    kind public.message_kind NOT NULL,
    author_id uuid NOT NULL,
    client_id text,
    text text,
    photo_url text,
    sent_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT messages_client CHECK (((kind = 'user'::public.message_kind) = (client_id IS NOT NULL))),
    CONSTRAINT messages_content CHECK ((num_nonnulls(text, photo_url) > 0)),
    CONSTRAINT messages_seq_check CHECK ((seq > 0))
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.photos (
    id uuid NOT NULL,
    uploader_id uuid NOT NULL,
    erased boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.presence (
    user_id uuid NOT NULL,
    seen_at timestamp(3) with time zone,
    mailed_at timestamp(3) with time zone
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    reporter_id uuid NOT NULL,
    accused_id uuid NOT NULL,
    target_type public.report_target NOT NULL,
    target_id uuid NOT NULL,
    reason public.report_reason NOT NULL,
    detail text,
    listing_copy jsonb,
    messages_copy jsonb NOT NULL,
    photo_urls text[] NOT NULL,
    status public.report_status DEFAULT 'open'::public.report_status NOT NULL,
    action public.moderation_action,
    moderator_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    decided_at timestamp(3) with time zone,
    CONSTRAINT reports_decided CHECK ((num_nulls(action, moderator_id, decided_at) =
CASE status
    WHEN 'open'::public.report_status THEN 3
    ELSE 0
END)),
    CONSTRAINT reports_not_own CHECK (((reporter_id <> accused_id) AND (moderator_id <> accused_id)))
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    listing_id uuid NOT NULL,
    from_id uuid NOT NULL,
    to_id uuid NOT NULL,
    offered_listing_id uuid,
    note text,
    status public.request_status DEFAULT 'sent'::public.request_status NOT NULL,
    expired_because public.expiry_cause,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    settled_at timestamp(3) with time zone,
    CONSTRAINT requests_expired CHECK (((status = 'expired'::public.request_status) = (expired_because IS NOT NULL))),
    CONSTRAINT requests_not_own CHECK ((from_id <> to_id)),
    CONSTRAINT requests_settled CHECK (((status = 'sent'::public.request_status) = (settled_at IS NULL)))
);
CREATE TABLE public.reviews (
    id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    rater_id uuid NOT NULL,
    ratee_id uuid NOT NULL,
    stars integer NOT NULL,
    comment text,
    created_at timestamp(3) with time zone NOT NULL,
    edited_at timestamp(3) with time zone,
    CONSTRAINT reviews_not_own CHECK ((rater_id <> ratee_id)),
    CONSTRAINT reviews_stars_check CHECK (((stars >= 1) AND (stars <= 5)))
);
CREATE TABLE public.saves (
    user_id uuid NOT NULL,
    listing_id uuid NOT NULL,
    by_swipe boolean NOT NULL,
    at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.secrets (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    id uuid NOT NULL,
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    college public.college NOT NULL,
    wrong_guesses integer DEFAULT 0 NOT NULL,
    spent boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_guesses (
    id uuid NOT NULL,
    address_hash text NOT NULL,
    ip_hash text NOT NULL,
    correct boolean NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.swipes (
    user_id uuid NOT NULL,
    listing_id uuid NOT NULL,
    direction public.swipe_direction NOT NULL,
    at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    address_hash text NOT NULL,
    email text,
    college public.college NOT NULL,
    display_name text,
    photo_url text,
    grad_year integer,
    role public.user_role DEFAULT 'student'::public.user_role NOT NULL,
    rating_sum integer DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    rater_count integer DEFAULT 0 NOT NULL,
    status public.user_status DEFAULT 'active'::public.user_status NOT NULL,
    suspended_until timestamp(3) with time zone,
    push_token text,
    email_updates boolean DEFAULT true NOT NULL,
    verified_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    CONSTRAINT users_deleted CHECK (((email IS NOT NULL) OR ((deleted_at IS NOT NULL) AND (role = 'student'::public.user_role) AND (num_nonnulls(display_name, photo_url, grad_year) = 0)))),
    CONSTRAINT users_rating CHECK ((((rating_sum >= rating_count) AND (rating_sum <= (5 * rating_count))) AND ((rater_count >= 0) AND (rater_count <= rating_count)))),
    CONSTRAINT users_suspension CHECK (((status = 'suspended'::public.user_status) OR (suspended_until IS NULL)))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.blocks VALUES ('73c746f4-f843-4d35-a9b2-65ceeeeb790d', 'e6d875cd-9799-4b10-a659-a5dbce1c939b', '2026-09-01 05:00:01.203-07');
INSERT INTO public.conversations VALUES ('dd09755a-f58c-472b-be43-b9ad78102310', 'b4ef38ac-a848-4b5b-8c71-5705806f4fe2', 'bd2bf87f-9926-4009-894f-46603836b1b8', '60002276-ae4c-4739-8e81-03dd5628eed7', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', 3, 1, 0, 1, 2, true, true, false, false, '2026-09-01 05:00:01.086-07', false, NULL, NULL, '2026-09-01 05:00:00.996-07', '2026-09-01 05:00:01.124-07');
INSERT INTO public.idempotency_keys VALUES ('60002276-ae4c-4739-8e81-03dd5628eed7', 'saved', 'q72jxMSOSitCAVf7epkOIq_MGMZHT2UW4l-c6kHmre8', '{"id":"112fd4cd-d227-4d7b-9e86-7fc23cda195b","ownerId":"60002276-ae4c-4739-8e81-03dd5628eed7","tab":"products","category":"textbooks","title":"TI-84 calculators","pricingType":"price","priceUsd":25,"photoUrls":["/media/90dc9619-7bc8-456c-8c0e-8de2bb7dce69"],"status":"active","description":"","wantsInTrade":null,"college":"A","eventStart":null,"eventEnd":null,"place":null,"moveIn":null,"rentUsd":null,"roomType":null,"departAt":null,"destination":null,"createdAt":"2026-09-01T12:00:00.781Z","updatedAt":"2026-09-01T12:00:00.781Z","owner":{"id":"60002276-ae4c-4739-8e81-03dd5628eed7","displayName":"Sample Owner","photoUrl":null,"college":"A","gradYear":null,"ratingSum":0,"ratingCount":0,"raterCount":0},"saved":false,"myRequest":null}', '2026-09-01 05:00:00.781-07');
INSERT INTO public.listings VALUES ('112fd4cd-d227-4d7b-9e86-7fc23cda195b', '60002276-ae4c-4739-8e81-03dd5628eed7', 'products', 'A', 'active', 'price', 25, '2026-09-01 05:00:00.781-07', '2026-09-01 05:00:00.781-07', NULL, 'textbooks', 'TI-84 calculators', '', NULL, '{/media/90dc9619-7bc8-456c-8c0e-8de2bb7dce69}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''84'' ''calculator'' ''calculators'' ''ti'' ''ti84''', '''84'' ''calculator'' ''calculators'' ''ti'' ''ti84''');
INSERT INTO public.listings VALUES ('7256492b-3646-42f9-8adb-a56a6b2753f6', '60002276-ae4c-4739-8e81-03dd5628eed7', 'events', 'A', 'active', 'price', 25, '2026-09-01 05:00:00.844-07', '2026-09-01 05:00:00.844-07', '2026-09-01 23:00:00.839-07', 'parties', 'Calculus', '', NULL, '{}', '2026-09-01 17:00:00.839-07', NULL, 'Quad', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('de378e0f-afe5-457e-ab73-531c2a73cc9e', '60002276-ae4c-4739-8e81-03dd5628eed7', 'housing', 'A', 'active', 'price', 650, '2026-09-01 05:00:00.872-07', '2026-09-01 05:00:00.872-07', NULL, 'sublease', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, '2027-01-01', 650, 'Studio', NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('bd2bf87f-9926-4009-894f-46603836b1b8', '60002276-ae4c-4739-8e81-03dd5628eed7', 'products', 'A', 'completed', 'price', 25, '2026-09-01 05:00:00.949-07', '2026-09-01 05:00:01.086-07', NULL, 'textbooks', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, true, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('d558b76d-f294-4663-9811-2d09140172e6', 'e6d875cd-9799-4b10-a659-a5dbce1c939b', 'products', 'A', 'active', 'price', 25, '2026-09-01 05:00:01.167-07', '2026-09-01 05:00:01.167-07', NULL, 'textbooks', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.messages VALUES ('dd09755a-f58c-472b-be43-b9ad78102310', 1, '8f9a343b-8a62-4814-925f-73d173e58531', 'notice', '60002276-ae4c-4739-8e81-03dd5628eed7', NULL, 'The owner marked the deal done', NULL, '2026-09-01 05:00:01.039-07');
INSERT INTO public.messages VALUES ('dd09755a-f58c-472b-be43-b9ad78102310', 2, 'bd90298f-a656-4daf-83c3-f2ec324e6101', 'notice', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', NULL, 'Deal done. You can now rate each other.', NULL, '2026-09-01 05:00:01.086-07');
INSERT INTO public.messages VALUES ('dd09755a-f58c-472b-be43-b9ad78102310', 3, '66de6a20-5255-402b-8688-b148f6cf7cf1', 'user', '60002276-ae4c-4739-8e81-03dd5628eed7', '5b219995-e026-4632-a687-4062cc6e28f1', 'Thanks 🎉', '/media/90dc9619-7bc8-456c-8c0e-8de2bb7dce69', '2026-09-01 05:00:01.124-07');
INSERT INTO public.migrations VALUES (1, '001_initial', '2027-01-06 06:24:39.032045');
INSERT INTO public.photos VALUES ('90dc9619-7bc8-456c-8c0e-8de2bb7dce69', '60002276-ae4c-4739-8e81-03dd5628eed7', false, '2026-09-01 05:00:00.758-07');
INSERT INTO public.reports VALUES ('8d91623d-bc86-4274-9e9f-253718324173', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', 'e6d875cd-9799-4b10-a659-a5dbce1c939b', 'listing', 'd558b76d-f294-4663-9811-2d09140172e6', 'scam', NULL, '{"id": "d558b76d-f294-4663-9811-2d09140172e6", "tab": "products", "place": null, "title": "Calculus", "moveIn": null, "status": "active", "college": "A", "ownerId": "e6d875cd-9799-4b10-a659-a5dbce1c939b", "rentUsd": null, "category": "textbooks", "departAt": null, "eventEnd": null, "priceUsd": 25, "roomType": null, "createdAt": "2026-09-01T12:00:01.167Z", "photoUrls": [], "updatedAt": "2026-09-01T12:00:01.167Z", "eventStart": null, "description": "", "destination": null, "pricingType": "price", "wantsInTrade": null}', '[]', '{}', 'open', NULL, NULL, '2026-09-01 05:00:01.18-07', NULL);
INSERT INTO public.requests VALUES ('b9a53d3a-6494-4237-a065-e2bdbb032285', '112fd4cd-d227-4d7b-9e86-7fc23cda195b', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', '60002276-ae4c-4739-8e81-03dd5628eed7', NULL, 'Still there?', 'sent', NULL, '2026-09-01 05:00:00.9-07', '2026-09-08 05:00:00.9-07', NULL);
INSERT INTO public.requests VALUES ('b4ef38ac-a848-4b5b-8c71-5705806f4fe2', 'bd2bf87f-9926-4009-894f-46603836b1b8', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', '60002276-ae4c-4739-8e81-03dd5628eed7', NULL, NULL, 'accepted', NULL, '2026-09-01 05:00:00.97-07', '2026-09-08 05:00:00.97-07', '2026-09-01 05:00:00.996-07');
INSERT INTO public.reviews VALUES ('b61f1d66-f387-49c2-b56d-c7b7c8a91e84', 'dd09755a-f58c-472b-be43-b9ad78102310', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', '60002276-ae4c-4739-8e81-03dd5628eed7', 4, 'On time', '2026-09-01 05:00:01.138-07', NULL);
INSERT INTO public.saves VALUES ('73c746f4-f843-4d35-a9b2-65ceeeeb790d', '112fd4cd-d227-4d7b-9e86-7fc23cda195b', true, '2026-09-01 05:00:00.893-07');
INSERT INTO public.secrets VALUES ('hash_key', 'f965a7ba-3f08-433c-a44b-6d9ba40353b05c48a986-a1f7-4fff-874b-8e93ca78c787');
INSERT INTO public.sessions VALUES ('iNOHkTzM83bXVBk-OT7actpTT9J_tRrLPLNEBbRuSOE', '60002276-ae4c-4739-8e81-03dd5628eed7', '2027-09-01 05:00:00.268-07');
INSERT INTO public.sessions VALUES ('XJ64FzwQ9FQP06tdwhvsovgWS5aIRF0aeKZzytCG_A8', '73c746f4-f843-4d35-a9b2-65ceeeeb790d', '2027-09-01 05:00:00.535-07');
INSERT INTO public.sessions VALUES ('0yiSaTGaunsg5M2Gvf99panYYPMrt16cp5sTFuXVRiI', 'e6d875cd-9799-4b10-a659-a5dbce1c939b', '2027-09-01 05:00:00.686-07');
INSERT INTO public.sign_in_codes VALUES ('b20a776d-5f52-4ec5-b658-562afebad260', 'fsfuRLe6arlo0ZOQyLQhGJ251woMTH3a6C5mYJwNmWM', 'KYZhCUdc-q_ie5dM1-0ypD5IJA04lqRARVRYDuaE66w', 'A', 0, true, '2026-09-01 05:00:00.056-07');
INSERT INTO public.sign_in_codes VALUES ('f0ed3f90-ef11-438b-9bcd-44612c5c213e', '0gSpIIkMhMXrjbup8_uGlDc5O_QCsqWkTYe2FYSVdzw', 'za986sYxel6v5T4DvF8SU8jBSIw9sV27RCqQGaLrxq4', 'B', 0, true, '2026-09-01 05:00:00.408-07');
INSERT INTO public.sign_in_codes VALUES ('dd958a34-51e0-481f-aac3-5097862278e9', 'SHRZA0pzZODRhZGJGPzwXDThXagdDQkMJZ6OirP-NOY', 'SK5-l6kbn3qu7pntPexK9NK3T_yM3okXTwuGJzVprnM', 'A', 0, true, '2026-09-01 05:00:00.573-07');
INSERT INTO public.sign_in_guesses VALUES ('238e328e-3155-4b59-bb75-656ec15ae6ca', 'fsfuRLe6arlo0ZOQyLQhGJ251woMTH3a6C5mYJwNmWM', 'M1SiSSJ9KofXGowYUE-KDODy7FG9Nt_5MuGe_aftVZw', true, '2026-09-01 05:00:00.268-07');
INSERT INTO public.sign_in_guesses VALUES ('6293ee86-5ecf-4e8e-ab13-23f4fef4f5ca', '0gSpIIkMhMXrjbup8_uGlDc5O_QCsqWkTYe2FYSVdzw', 'M1SiSSJ9KofXGowYUE-KDODy7FG9Nt_5MuGe_aftVZw', true, '2026-09-01 05:00:00.535-07');
INSERT INTO public.sign_in_guesses VALUES ('3a671918-c618-495b-bca9-66912b5ff3f8', 'SHRZA0pzZODRhZGJGPzwXDThXagdDQkMJZ6OirP-NOY', 'M1SiSSJ9KofXGowYUE-KDODy7FG9Nt_5MuGe_aftVZw', true, '2026-09-01 05:00:00.686-07');
INSERT INTO public.swipes VALUES ('73c746f4-f843-4d35-a9b2-65ceeeeb790d', '112fd4cd-d227-4d7b-9e86-7fc23cda195b', 'right', '2026-09-01 05:00:00.893-07');
INSERT INTO public.users VALUES ('73c746f4-f843-4d35-a9b2-65ceeeeb790d', '0gSpIIkMhMXrjbup8_uGlDc5O_QCsqWkTYe2FYSVdzw', 'asker@birch.example.edu', 'B', 'Sample Asker', NULL, NULL, 'student', 0, 0, 0, 'active', NULL, NULL, true, '2026-09-01 05:00:00.535-07', '2026-09-01 05:00:00.535-07', NULL);
INSERT INTO public.users VALUES ('e6d875cd-9799-4b10-a659-a5dbce1c939b', 'SHRZA0pzZODRhZGJGPzwXDThXagdDQkMJZ6OirP-NOY', 'blocked@alder.example.edu', 'A', 'Sample Blocked', NULL, NULL, 'student', 0, 0, 0, 'active', NULL, NULL, true, '2026-09-01 05:00:00.686-07', '2026-09-01 05:00:00.686-07', NULL);
INSERT INTO public.users VALUES ('60002276-ae4c-4739-8e81-03dd5628eed7', 'fsfuRLe6arlo0ZOQyLQhGJ251woMTH3a6C5mYJwNmWM', 'owner@alder.example.edu', 'A', 'Sample Owner', NULL, NULL, 'moderator', 4, 1, 1, 'active', NULL, NULL, true, '2026-09-01 05:00:00.268-07', '2026-09-01 05:00:00.268-07', NULL);
SELECT pg_catalog.setval('public.migrations_id_seq', 1, true);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_listing_id_id_key UNIQUE (listing_id, id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_request_id_key UNIQUE (request_id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_id_owner_id_key UNIQUE (id, owner_id);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_author_id_client_id_key UNIQUE (author_id, client_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (conversation_id, seq);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.presence
    ADD CONSTRAINT presence_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_id_listing_id_from_id_to_id_key UNIQUE (id, listing_id, from_id, to_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_conversation_id_rater_id_key UNIQUE (conversation_id, rater_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saves
    ADD CONSTRAINT saves_pkey PRIMARY KEY (user_id, listing_id);
ALTER TABLE ONLY public.secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_guesses
    ADD CONSTRAINT sign_in_guesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.swipes
    ADD CONSTRAINT swipes_pkey PRIMARY KEY (user_id, listing_id) INCLUDE (direction, at);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_address_hash_key UNIQUE (address_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_blocked ON public.blocks USING btree (blocked_id, blocker_id);
CREATE UNIQUE INDEX conversations_one_deal ON public.conversations USING btree (listing_id) WHERE ((deal_completed_at IS NOT NULL) AND (NOT keep_active));
CREATE INDEX conversations_owner ON public.conversations USING btree (owner_id);
CREATE INDEX conversations_requester ON public.conversations USING btree (requester_id);
CREATE INDEX listings_category_newest ON public.listings USING btree (tab, category, created_at, id) INCLUDE (ends_at, owner_id, status, college, pricing_type, price_usd) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
CREATE INDEX listings_happening ON public.listings USING btree (event_start, id) WHERE (event_start IS NOT NULL);
CREATE INDEX listings_newest ON public.listings USING btree (tab, created_at, id) INCLUDE (ends_at, owner_id, status, college, pricing_type, price_usd, category) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
CREATE INDEX listings_owner ON public.listings USING btree (owner_id, created_at, id);
CREATE INDEX listings_terms ON public.listings USING gin (terms) WITH (fastupdate=off) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
CREATE INDEX listings_title_terms ON public.listings USING gin (title_terms) WITH (fastupdate=off) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
CREATE INDEX messages_photo ON public.messages USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX photos_uploader ON public.photos USING btree (uploader_id, created_at);
CREATE INDEX reports_photos ON public.reports USING gin (photo_urls);
CREATE INDEX reports_queue ON public.reports USING btree (created_at, id) WHERE (status = 'open'::public.report_status);
CREATE INDEX reports_reporter ON public.reports USING btree (reporter_id, created_at);
CREATE INDEX reports_target ON public.reports USING btree (target_id);
CREATE INDEX requests_incoming ON public.requests USING btree (to_id, status, created_at, id);
CREATE INDEX requests_listing ON public.requests USING btree (listing_id, from_id);
CREATE INDEX requests_offered ON public.requests USING btree (offered_listing_id) WHERE (offered_listing_id IS NOT NULL);
CREATE UNIQUE INDEX requests_one_sent ON public.requests USING btree (listing_id, from_id) WHERE (status = 'sent'::public.request_status);
CREATE INDEX requests_outgoing ON public.requests USING btree (from_id, created_at, id);
CREATE INDEX reviews_ratee ON public.reviews USING btree (ratee_id, created_at, id);
CREATE INDEX saves_newest ON public.saves USING btree (user_id, at, listing_id);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_codes_address ON public.sign_in_codes USING btree (address_hash, created_at);
CREATE INDEX sign_in_guesses_address ON public.sign_in_guesses USING btree (address_hash, created_at);
CREATE INDEX sign_in_guesses_ip ON public.sign_in_guesses USING btree (ip_hash, correct, created_at);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_request_id_listing_id_requester_id_owner_id_fkey FOREIGN KEY (request_id, listing_id, requester_id, owner_id) REFERENCES public.requests(id, listing_id, from_id, to_id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_id_held_for_fkey FOREIGN KEY (id, held_for) REFERENCES public.conversations(listing_id, id);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_uploader_id_fkey FOREIGN KEY (uploader_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.presence
    ADD CONSTRAINT presence_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_accused_id_fkey FOREIGN KEY (accused_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_moderator_id_fkey FOREIGN KEY (moderator_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_from_id_fkey FOREIGN KEY (from_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_listing_id_to_id_fkey FOREIGN KEY (listing_id, to_id) REFERENCES public.listings(id, owner_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_offered_listing_id_from_id_fkey FOREIGN KEY (offered_listing_id, from_id) REFERENCES public.listings(id, owner_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_to_id_fkey FOREIGN KEY (to_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_ratee_id_fkey FOREIGN KEY (ratee_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_rater_id_fkey FOREIGN KEY (rater_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.saves
    ADD CONSTRAINT saves_listing_id_fkey FOREIGN KEY (listing_id) REFERENCES public.listings(id);
ALTER TABLE ONLY public.saves
    ADD CONSTRAINT saves_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.swipes
    ADD CONSTRAINT swipes_listing_id_fkey FOREIGN KEY (listing_id) REFERENCES public.listings(id);
ALTER TABLE ONLY public.swipes
    ADD CONSTRAINT swipes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
