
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
INSERT INTO public.blocks VALUES ('7b4d2d4c-5810-4683-a408-02282642e592', '9a8b29a0-50f6-46f9-afc8-1326ebecec11', '2026-09-01 05:00:02.286-07');
INSERT INTO public.conversations VALUES ('b7992c92-9a73-4876-89c9-c63a2e3cd171', '7532ac9a-7438-4995-98d6-6d13ffa7ddf8', '0439c633-e3ca-4f9d-9588-6e2c2da707e9', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', '7b4d2d4c-5810-4683-a408-02282642e592', 3, 1, 0, 1, 2, true, true, false, false, '2026-09-01 05:00:02.09-07', false, NULL, NULL, '2026-09-01 05:00:01.91-07', '2026-09-01 05:00:02.171-07');
INSERT INTO public.idempotency_keys VALUES ('9635fc65-8715-47ae-acd9-bfa0c8c9a479', 'saved', 'cbjqGYOApg75vITk79QVvOObSvGRArC5p3Dp4RnL2SU', '{"id":"2d24f018-b86d-475f-9588-6646b926af80","ownerId":"9635fc65-8715-47ae-acd9-bfa0c8c9a479","tab":"products","category":"textbooks","title":"TI-84 calculators","pricingType":"price","priceUsd":25,"photoUrls":["/media/83e70fd7-30d2-4a36-9a40-3f1923c5d5bc"],"status":"active","description":"","wantsInTrade":null,"college":"A","eventStart":null,"eventEnd":null,"place":null,"moveIn":null,"rentUsd":null,"roomType":null,"departAt":null,"destination":null,"createdAt":"2026-09-01T12:00:01.516Z","updatedAt":"2026-09-01T12:00:01.516Z","owner":{"id":"9635fc65-8715-47ae-acd9-bfa0c8c9a479","displayName":"Sample Owner","photoUrl":null,"college":"A","gradYear":null,"ratingSum":0,"ratingCount":0,"raterCount":0},"saved":false,"myRequest":null}', '2026-09-01 05:00:01.516-07');
INSERT INTO public.listings VALUES ('2d24f018-b86d-475f-9588-6646b926af80', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', 'products', 'A', 'active', 'price', 25, '2026-09-01 05:00:01.516-07', '2026-09-01 05:00:01.516-07', NULL, 'textbooks', 'TI-84 calculators', '', NULL, '{/media/83e70fd7-30d2-4a36-9a40-3f1923c5d5bc}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''84'' ''calculator'' ''calculators'' ''ti'' ''ti84''', '''84'' ''calculator'' ''calculators'' ''ti'' ''ti84''');
INSERT INTO public.listings VALUES ('6dbf3024-1243-470c-887f-5906bf36442e', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', 'events', 'A', 'active', 'price', 25, '2026-09-01 05:00:01.587-07', '2026-09-01 05:00:01.587-07', '2026-09-01 23:00:01.578-07', 'parties', 'Calculus', '', NULL, '{}', '2026-09-01 17:00:01.578-07', NULL, 'Quad', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('81b5182e-df22-4adf-adc4-91d56d40f5ed', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', 'housing', 'A', 'active', 'price', 650, '2026-09-01 05:00:01.649-07', '2026-09-01 05:00:01.649-07', NULL, 'sublease', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, '2027-01-01', 650, 'Studio', NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('0439c633-e3ca-4f9d-9588-6e2c2da707e9', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', 'products', 'A', 'completed', 'price', 25, '2026-09-01 05:00:01.779-07', '2026-09-01 05:00:02.09-07', NULL, 'textbooks', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, true, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.listings VALUES ('c313d7eb-fd2e-4fb8-b37e-b1b5b8aaab66', '9a8b29a0-50f6-46f9-afc8-1326ebecec11', 'products', 'A', 'active', 'price', 25, '2026-09-01 05:00:02.221-07', '2026-09-01 05:00:02.221-07', NULL, 'textbooks', 'Calculus', '', NULL, '{}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, '''calculu'' ''calculus''', '''calculu'' ''calculus''');
INSERT INTO public.messages VALUES ('b7992c92-9a73-4876-89c9-c63a2e3cd171', 1, 'c94fb571-86fe-48ef-afe5-0c68f8e8610a', 'notice', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', NULL, 'The owner marked the deal done', NULL, '2026-09-01 05:00:01.994-07');
INSERT INTO public.messages VALUES ('b7992c92-9a73-4876-89c9-c63a2e3cd171', 2, 'e3b51bc9-f59c-4e2d-8e46-54aea5d175a6', 'notice', '7b4d2d4c-5810-4683-a408-02282642e592', NULL, 'Deal done. You can now rate each other.', NULL, '2026-09-01 05:00:02.09-07');
INSERT INTO public.messages VALUES ('b7992c92-9a73-4876-89c9-c63a2e3cd171', 3, '4abed961-47e3-4f63-8032-0a4bcf2a4b95', 'user', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', '52b44901-a388-48df-a60f-ccd67cc4a37d', 'Thanks 🎉', '/media/83e70fd7-30d2-4a36-9a40-3f1923c5d5bc', '2026-09-01 05:00:02.171-07');
INSERT INTO public.migrations VALUES (1, '001_initial', '2027-01-06 06:02:31.873033');
INSERT INTO public.photos VALUES ('83e70fd7-30d2-4a36-9a40-3f1923c5d5bc', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', false, '2026-09-01 05:00:01.488-07');
INSERT INTO public.reports VALUES ('96068458-8841-4590-8025-5a8696a5e212', '7b4d2d4c-5810-4683-a408-02282642e592', '9a8b29a0-50f6-46f9-afc8-1326ebecec11', 'listing', 'c313d7eb-fd2e-4fb8-b37e-b1b5b8aaab66', 'scam', NULL, '{"id": "c313d7eb-fd2e-4fb8-b37e-b1b5b8aaab66", "tab": "products", "place": null, "title": "Calculus", "moveIn": null, "status": "active", "college": "A", "ownerId": "9a8b29a0-50f6-46f9-afc8-1326ebecec11", "rentUsd": null, "category": "textbooks", "departAt": null, "eventEnd": null, "priceUsd": 25, "roomType": null, "createdAt": "2026-09-01T12:00:02.221Z", "photoUrls": [], "updatedAt": "2026-09-01T12:00:02.221Z", "eventStart": null, "description": "", "destination": null, "pricingType": "price", "wantsInTrade": null}', '[]', '{}', 'open', NULL, NULL, '2026-09-01 05:00:02.248-07', NULL);
INSERT INTO public.requests VALUES ('80cfaf41-71a4-48cc-a74c-70e1afe27a0f', '2d24f018-b86d-475f-9588-6646b926af80', '7b4d2d4c-5810-4683-a408-02282642e592', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', NULL, 'Still there?', 'sent', NULL, '2026-09-01 05:00:01.696-07', '2026-09-08 05:00:01.696-07', NULL);
INSERT INTO public.requests VALUES ('7532ac9a-7438-4995-98d6-6d13ffa7ddf8', '0439c633-e3ca-4f9d-9588-6e2c2da707e9', '7b4d2d4c-5810-4683-a408-02282642e592', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', NULL, NULL, 'accepted', NULL, '2026-09-01 05:00:01.824-07', '2026-09-08 05:00:01.824-07', '2026-09-01 05:00:01.91-07');
INSERT INTO public.reviews VALUES ('09c63195-8b47-4a28-bd04-6cacd2f196c0', 'b7992c92-9a73-4876-89c9-c63a2e3cd171', '7b4d2d4c-5810-4683-a408-02282642e592', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', 4, 'On time', '2026-09-01 05:00:02.187-07', NULL);
INSERT INTO public.saves VALUES ('7b4d2d4c-5810-4683-a408-02282642e592', '2d24f018-b86d-475f-9588-6646b926af80', true, '2026-09-01 05:00:01.682-07');
INSERT INTO public.secrets VALUES ('hash_key', '112943e5-d78c-4168-a807-10852ae001f208763316-5f94-446c-aa69-e52674be0711');
INSERT INTO public.sessions VALUES ('Ec6us2NLzwXphXMWOhRopdQKUb9roCxrjjoFwZ72RMM', '9635fc65-8715-47ae-acd9-bfa0c8c9a479', '2027-09-01 05:00:00.413-07');
INSERT INTO public.sessions VALUES ('ktNXY3ZF6PyKMwoQwiFC2PXA23uIXDzKVPPezvXjNJM', '7b4d2d4c-5810-4683-a408-02282642e592', '2027-09-01 05:00:00.991-07');
INSERT INTO public.sessions VALUES ('D27ombD2888bR5lA5vyqSdInKNmD7TGJ_CH4z51Q2jc', '9a8b29a0-50f6-46f9-afc8-1326ebecec11', '2027-09-01 05:00:01.307-07');
INSERT INTO public.sign_in_codes VALUES ('401a594b-d1c1-425a-8e7a-1fdb939561fb', '_Yppri6JBrvjpHJtzIxVpbC2eV33fb8X2AeKjn8IkxE', 'Kn4GpwIbWpAdruFfh5MnPnKeeZPW1DWrsoQifELfgQQ', 'A', 0, true, '2026-09-01 05:00:00.117-07');
INSERT INTO public.sign_in_codes VALUES ('bb3e95e3-0bb9-4023-a2e0-cb90edd93da8', 'rr4k7_USgxMp0OZ7_Nmdk0dKA2MxnA65nuGP-hfr6iY', 'IkgWHhYeYFUVfcjahfYpPTY8NIRKmE3jN8CZTOQDAco', 'B', 0, true, '2026-09-01 05:00:00.811-07');
INSERT INTO public.sign_in_codes VALUES ('cf5c7d99-b4a8-4e32-a240-5af386870a06', '6snNwkw7TsuctD4qiwpxxkoHxFb0Ftm27OHG8iXrgSA', 'y23MxXmPyklDEqnibPwl7UNblFhtsp-ZO9WO8eUPams', 'A', 0, true, '2026-09-01 05:00:01.142-07');
INSERT INTO public.sign_in_guesses VALUES ('c7d3ea35-4c70-42e7-a399-f819a8157f5d', '_Yppri6JBrvjpHJtzIxVpbC2eV33fb8X2AeKjn8IkxE', 'ACluAhZdqXfjrng8BZQAzptU7KHEJw1Sh28A_jTBKI4', true, '2026-09-01 05:00:00.413-07');
INSERT INTO public.sign_in_guesses VALUES ('e0fdfada-f286-41c6-9fcf-8d233d7bcaa9', 'rr4k7_USgxMp0OZ7_Nmdk0dKA2MxnA65nuGP-hfr6iY', 'ACluAhZdqXfjrng8BZQAzptU7KHEJw1Sh28A_jTBKI4', true, '2026-09-01 05:00:00.991-07');
INSERT INTO public.sign_in_guesses VALUES ('de771395-2706-48c2-913f-ca1c84ecd7a5', '6snNwkw7TsuctD4qiwpxxkoHxFb0Ftm27OHG8iXrgSA', 'ACluAhZdqXfjrng8BZQAzptU7KHEJw1Sh28A_jTBKI4', true, '2026-09-01 05:00:01.307-07');
INSERT INTO public.swipes VALUES ('7b4d2d4c-5810-4683-a408-02282642e592', '2d24f018-b86d-475f-9588-6646b926af80', 'right', '2026-09-01 05:00:01.682-07');
INSERT INTO public.users VALUES ('7b4d2d4c-5810-4683-a408-02282642e592', 'rr4k7_USgxMp0OZ7_Nmdk0dKA2MxnA65nuGP-hfr6iY', 'asker@birch.example.edu', 'B', 'Sample Asker', NULL, NULL, 'student', 0, 0, 0, 'active', NULL, NULL, true, '2026-09-01 05:00:00.991-07', '2026-09-01 05:00:00.991-07', NULL);
INSERT INTO public.users VALUES ('9a8b29a0-50f6-46f9-afc8-1326ebecec11', '6snNwkw7TsuctD4qiwpxxkoHxFb0Ftm27OHG8iXrgSA', 'blocked@alder.example.edu', 'A', 'Sample Blocked', NULL, NULL, 'student', 0, 0, 0, 'active', NULL, NULL, true, '2026-09-01 05:00:01.307-07', '2026-09-01 05:00:01.307-07', NULL);
INSERT INTO public.users VALUES ('9635fc65-8715-47ae-acd9-bfa0c8c9a479', '_Yppri6JBrvjpHJtzIxVpbC2eV33fb8X2AeKjn8IkxE', 'owner@alder.example.edu', 'A', 'Sample Owner', NULL, NULL, 'moderator', 4, 1, 1, 'active', NULL, NULL, true, '2026-09-01 05:00:00.413-07', '2026-09-01 05:00:00.413-07', NULL);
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
CREATE INDEX listings_category_newest ON public.listings USING btree (tab, category, created_at, id) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
CREATE INDEX listings_happening ON public.listings USING btree (event_start, id) WHERE (event_start IS NOT NULL);
CREATE INDEX listings_newest ON public.listings USING btree (tab, created_at, id) WHERE (status = ANY (ARRAY['active'::public.listing_status, 'pending'::public.listing_status]));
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
