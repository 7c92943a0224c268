CREATE TYPE "public"."seat_state" AS ENUM('free', 'held', 'sold', 'removed');--> statement-breakpoint
CREATE TYPE "public"."food_order_state" AS ENUM('placed', 'preparing', 'ready', 'collected', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."allergen" AS ENUM('egg', 'fish', 'milk', 'peanut', 'sesame', 'shellfish', 'soy', 'tree_nut', 'wheat');--> statement-breakpoint
CREATE TYPE "public"."article_topic" AS ENUM('news', 'horses', 'lifestyle');--> statement-breakpoint
CREATE TYPE "public"."failure_reason" AS ENUM('cancelled', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."purchase_kind" AS ENUM('ticket', 'food');--> statement-breakpoint
CREATE TYPE "public"."purchase_state" AS ENUM('pending', 'paid', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."race_status" AS ENUM('upcoming', 'off', 'official', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."request_category" AS ENUM('cleanliness', 'spill', 'accessibility', 'safety', 'lost_item', 'other');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('open', 'in_progress', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."scan_result" AS ENUM('admitted', 'already_admitted', 'expired_code', 'invalid_signature', 'unknown_ticket', 'wrong_event', 'transfer_pending', 'void');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."ticket_state" AS ENUM('active', 'transfer_pending', 'used', 'void');--> statement-breakpoint
CREATE TYPE "public"."transfer_state" AS ENUM('pending', 'accepted', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('admin', 'gate', 'concessions', 'guest_services', 'editor');--> statement-breakpoint
CREATE TYPE "public"."poi_type" AS ENUM('parking', 'restroom', 'atm', 'wager_window', 'concession', 'landmark', 'seat_section', 'gate');--> statement-breakpoint
CREATE TYPE "public"."path_type" AS ENUM('walkway', 'ramp', 'steps', 'tunnel', 'elevator', 'stairs', 'escalator');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_email" text,
	"resource" text NOT NULL,
	"action" text NOT NULL,
	"record_id" text,
	"record_name" text,
	"values" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_length" integer NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_pins" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"pin" jsonb,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"image_id" uuid,
	"gates_open_at" timestamp with time zone NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"on_sale" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"section" text NOT NULL,
	"seat_poi_id" text NOT NULL,
	"gate_poi_id" text NOT NULL,
	"is_standing" boolean DEFAULT false NOT NULL,
	"is_accessible" boolean DEFAULT false NOT NULL,
	"price_cents" integer NOT NULL,
	"capacity" integer DEFAULT 0 NOT NULL,
	"sold_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ticket_types_not_oversold" CHECK ("ticket_types"."sold_count" between 0 and "ticket_types"."capacity")
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_type_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"row" text,
	"seat" text,
	"state" "seat_state" DEFAULT 'free' NOT NULL,
	"purchase_id" uuid,
	"held_until" timestamp with time zone,
	CONSTRAINT "seats_ticketTypeId_sortOrder_unique" UNIQUE("ticket_type_id","sort_order")
);
--> statement-breakpoint
CREATE TABLE "food_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "food_orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid NOT NULL,
	"stand_poi_id" text NOT NULL,
	"lines" jsonb NOT NULL,
	"pickup_code" text NOT NULL,
	"state" "food_order_state" DEFAULT 'placed' NOT NULL,
	"placed_at" timestamp with time zone NOT NULL,
	"estimated_ready_at" timestamp with time zone NOT NULL,
	"preparing_at" timestamp with time zone,
	"ready_at" timestamp with time zone,
	"collected_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone,
	"closes_at" timestamp with time zone NOT NULL,
	CONSTRAINT "food_orders_standPoiId_closesAt_pickupCode_unique" UNIQUE("stand_poi_id","closes_at","pickup_code")
);
--> statement-breakpoint
CREATE TABLE "food_reservations" (
	"purchase_id" uuid PRIMARY KEY NOT NULL,
	"stand_poi_id" text NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"idempotency_key" uuid,
	"stand_poi_id" text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text NOT NULL,
	"image_id" uuid,
	"price_cents" integer NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"age_restricted" boolean DEFAULT false NOT NULL,
	"allergens" "allergen"[] DEFAULT '{}' NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "menu_items_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "stand_waits" (
	"stand_poi_id" text PRIMARY KEY NOT NULL,
	"wait_minutes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"content_type" text NOT NULL,
	"byte_length" integer NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "article_horses" (
	"article_id" uuid NOT NULL,
	"horse_id" uuid NOT NULL,
	CONSTRAINT "article_horses_article_id_horse_id_pk" PRIMARY KEY("article_id","horse_id")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"topics" "article_topic"[] NOT NULL,
	"image_id" uuid NOT NULL,
	"video_id" uuid,
	"published_at" timestamp with time zone,
	"idempotency_key" uuid,
	CONSTRAINT "articles_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"transfer_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"idempotency_key" uuid NOT NULL,
	"kind" "purchase_kind" NOT NULL,
	"description" text NOT NULL,
	"total_cents" integer NOT NULL,
	"tax_cents" integer NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"state" "purchase_state" DEFAULT 'pending' NOT NULL,
	"failure_reason" "failure_reason",
	"refund_reason" text,
	"payment_ref" text,
	"checkout_url" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"settled_at" timestamp with time zone,
	CONSTRAINT "purchases_userId_idempotencyKey_unique" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "horses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"foaling_year" integer,
	"description" text DEFAULT '' NOT NULL,
	"sire" text DEFAULT '' NOT NULL,
	"dam" text DEFAULT '' NOT NULL,
	"trainer" text DEFAULT '' NOT NULL,
	"jockey" text DEFAULT '' NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"photo_id" uuid,
	"idempotency_key" uuid,
	CONSTRAINT "horses_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"race_id" uuid NOT NULL,
	"program_number" text NOT NULL,
	"horse_id" uuid NOT NULL,
	"jockey" text DEFAULT '' NOT NULL,
	"trainer" text DEFAULT '' NOT NULL,
	"morning_line" text,
	"scratched" boolean DEFAULT false NOT NULL,
	"also_eligible" boolean DEFAULT false NOT NULL,
	"drawn_in" boolean DEFAULT false NOT NULL,
	"finish_position" integer,
	"idempotency_key" uuid,
	CONSTRAINT "entries_idempotencyKey_unique" UNIQUE("idempotency_key"),
	CONSTRAINT "entries_program_number_unique" UNIQUE("race_id","program_number"),
	CONSTRAINT "entries_horse_unique" UNIQUE("horse_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "picks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"race_id" uuid NOT NULL,
	"analyst" text NOT NULL,
	"selections" uuid[] NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"idempotency_key" uuid,
	CONSTRAINT "picks_idempotencyKey_unique" UNIQUE("idempotency_key"),
	CONSTRAINT "picks_analyst_unique" UNIQUE("race_id","analyst")
);
--> statement-breakpoint
CREATE TABLE "races" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"number" integer NOT NULL,
	"post_time" timestamp with time zone NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"distance" text DEFAULT '' NOT NULL,
	"surface" text DEFAULT '' NOT NULL,
	"track_condition" text DEFAULT '' NOT NULL,
	"purse_dollars" integer,
	"status" "race_status" DEFAULT 'upcoming' NOT NULL,
	"reminded_at" timestamp with time zone,
	"idempotency_key" uuid,
	CONSTRAINT "races_idempotencyKey_unique" UNIQUE("idempotency_key"),
	CONSTRAINT "races_number_unique" UNIQUE("date","number")
);
--> statement-breakpoint
CREATE TABLE "reminder_subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"push_token" text NOT NULL,
	"race_ids" uuid[] NOT NULL,
	"horse_ids" uuid[] NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reminder_subscriptions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "request_replies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "request_replies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "request_replies_requestId_idempotencyKey_unique" UNIQUE("request_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"category" "request_category" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"location_text" text NOT NULL,
	"description" text NOT NULL,
	"photo_id" uuid,
	"status" "request_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "service_requests_userId_idempotencyKey_unique" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_user_id" uuid,
	"idempotency_key" uuid NOT NULL,
	"ticket_id" uuid,
	"gate_poi_id" text NOT NULL,
	"result" "scan_result" NOT NULL,
	"scanned_at" timestamp with time zone NOT NULL,
	"undone_at" timestamp with time zone,
	CONSTRAINT "scans_staffUserId_idempotencyKey_unique" UNIQUE("staff_user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "social_grants" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"code_challenge" text NOT NULL,
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"is_email_vouched" boolean NOT NULL,
	"display_name" text NOT NULL,
	"refresh_token" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "social_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "token_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "identity_provider" NOT NULL,
	"refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_reservations" (
	"purchase_id" uuid PRIMARY KEY NOT NULL,
	"ticket_type_id" uuid NOT NULL,
	"quantity" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"purchase_id" uuid NOT NULL,
	"ticket_type_id" uuid NOT NULL,
	"seat_id" uuid NOT NULL,
	"state" "ticket_state" DEFAULT 'active' NOT NULL,
	"transfer_expires_at" timestamp with time zone,
	"entry_secret" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	"admitted_at" timestamp with time zone,
	"admitted_gate_poi_id" text
);
--> statement-breakpoint
CREATE TABLE "tour_visits" (
	"user_id" uuid NOT NULL,
	"landmark_poi_id" text NOT NULL,
	"visited" boolean NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tour_visits_user_id_landmark_poi_id_pk" PRIMARY KEY("user_id","landmark_poi_id")
);
--> statement-breakpoint
CREATE TABLE "transfer_tickets" (
	"transfer_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	CONSTRAINT "transfer_tickets_transfer_id_ticket_id_pk" PRIMARY KEY("transfer_id","ticket_id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_user_id" uuid NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"to_email" text NOT NULL,
	"note" text,
	"state" "transfer_state" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "transfers_fromUserId_idempotencyKey_unique" UNIQUE("from_user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"staff_roles" "staff_role"[] DEFAULT '{}' NOT NULL,
	"staff_stand_poi_id" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "venue_settings" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"tax_rate_basis_points" double precision NOT NULL,
	"alcohol_minimum_age" integer NOT NULL,
	"emergency_phone" text NOT NULL,
	"flagship_race_name" text,
	"wager_partner_name" text,
	"wager_url_template" text,
	"wager_minimum_age" integer NOT NULL,
	"gambling_helpline_phone" text,
	CONSTRAINT "venue_settings_single_row" CHECK ("venue_settings"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "pois" (
	"id" text PRIMARY KEY NOT NULL,
	"type" "poi_type" NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"level" integer NOT NULL,
	"open" boolean DEFAULT true NOT NULL,
	"full" boolean DEFAULT false NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "landmarks" (
	"poi_id" text PRIMARY KEY NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"story" text NOT NULL,
	"image_id" uuid NOT NULL,
	"is_edited_by_staff" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paths" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"type" "path_type" NOT NULL,
	"levels" integer[] NOT NULL,
	"accessible" boolean NOT NULL,
	"open" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_maps" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"geometry" jsonb NOT NULL,
	CONSTRAINT "venue_maps_single_row" CHECK ("venue_maps"."is_singleton")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_pins" ADD CONSTRAINT "car_pins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_types" ADD CONSTRAINT "ticket_types_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_types" ADD CONSTRAINT "ticket_types_seat_poi_id_pois_id_fk" FOREIGN KEY ("seat_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_types" ADD CONSTRAINT "ticket_types_gate_poi_id_pois_id_fk" FOREIGN KEY ("gate_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_ticket_type_id_ticket_types_id_fk" FOREIGN KEY ("ticket_type_id") REFERENCES "public"."ticket_types"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_orders" ADD CONSTRAINT "food_orders_id_purchases_id_fk" FOREIGN KEY ("id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_orders" ADD CONSTRAINT "food_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_orders" ADD CONSTRAINT "food_orders_stand_poi_id_pois_id_fk" FOREIGN KEY ("stand_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_reservations" ADD CONSTRAINT "food_reservations_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_stand_poi_id_pois_id_fk" FOREIGN KEY ("stand_poi_id") REFERENCES "public"."pois"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stand_waits" ADD CONSTRAINT "stand_waits_stand_poi_id_pois_id_fk" FOREIGN KEY ("stand_poi_id") REFERENCES "public"."pois"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_horses" ADD CONSTRAINT "article_horses_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_horses" ADD CONSTRAINT "article_horses_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_video_id_media_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horses" ADD CONSTRAINT "horses_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_replies" ADD CONSTRAINT "request_replies_request_id_service_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."service_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_staff_user_id_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_gate_poi_id_pois_id_fk" FOREIGN KEY ("gate_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_reservations" ADD CONSTRAINT "ticket_reservations_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_reservations" ADD CONSTRAINT "ticket_reservations_ticket_type_id_ticket_types_id_fk" FOREIGN KEY ("ticket_type_id") REFERENCES "public"."ticket_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_ticket_type_id_ticket_types_id_fk" FOREIGN KEY ("ticket_type_id") REFERENCES "public"."ticket_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_seat_id_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."seats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_admitted_gate_poi_id_pois_id_fk" FOREIGN KEY ("admitted_gate_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tour_visits" ADD CONSTRAINT "tour_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tour_visits" ADD CONSTRAINT "tour_visits_landmark_poi_id_pois_id_fk" FOREIGN KEY ("landmark_poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_tickets" ADD CONSTRAINT "transfer_tickets_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_tickets" ADD CONSTRAINT "transfer_tickets_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "landmarks" ADD CONSTRAINT "landmarks_poi_id_pois_id_fk" FOREIGN KEY ("poi_id") REFERENCES "public"."pois"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "landmarks" ADD CONSTRAINT "landmarks_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_email_created_at_index" ON "sign_in_challenges" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "ticket_types_event_id_index" ON "ticket_types" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "seats_free_index" ON "seats" USING btree ("ticket_type_id","sort_order") WHERE "seats"."state" = 'free';--> statement-breakpoint
CREATE INDEX "seats_held_index" ON "seats" USING btree ("ticket_type_id","held_until") WHERE "seats"."state" = 'held';--> statement-breakpoint
CREATE INDEX "seats_purchase_id_index" ON "seats" USING btree ("purchase_id") WHERE "seats"."purchase_id" is not null;--> statement-breakpoint
CREATE INDEX "food_orders_user_id_number_index" ON "food_orders" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "food_orders_closes_at_stand_poi_id_state_index" ON "food_orders" USING btree ("closes_at","stand_poi_id","state");--> statement-breakpoint
CREATE INDEX "food_orders_state_index" ON "food_orders" USING btree ("state");--> statement-breakpoint
CREATE INDEX "menu_items_stand_poi_id_sort_order_index" ON "menu_items" USING btree ("stand_poi_id","sort_order");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "article_horses_horse_id_index" ON "article_horses" USING btree ("horse_id");--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_number_index" ON "notifications" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "notifications_transfer_id_index" ON "notifications" USING btree ("transfer_id");--> statement-breakpoint
CREATE INDEX "purchases_created_at_id_index" ON "purchases" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "horses_name_unique" ON "horses" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "horses_points_index" ON "horses" USING btree ("points");--> statement-breakpoint
CREATE INDEX "races_post_time_index" ON "races" USING btree ("post_time");--> statement-breakpoint
CREATE INDEX "reminder_subscriptions_race_ids_index" ON "reminder_subscriptions" USING gin ("race_ids");--> statement-breakpoint
CREATE INDEX "reminder_subscriptions_horse_ids_index" ON "reminder_subscriptions" USING gin ("horse_ids");--> statement-breakpoint
CREATE INDEX "reminder_subscriptions_updated_at_index" ON "reminder_subscriptions" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "service_requests_status_created_at_index" ON "service_requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "service_requests_photo_id_index" ON "service_requests" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "scans_ticket_id_index" ON "scans" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "social_grants_email_index" ON "social_grants" USING btree ("email");--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ticket_reservations_ticket_type_id_index" ON "ticket_reservations" USING btree ("ticket_type_id");--> statement-breakpoint
CREATE INDEX "tickets_owner_id_index" ON "tickets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tickets_purchase_id_index" ON "tickets" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "tickets_seat_id_index" ON "tickets" USING btree ("seat_id");--> statement-breakpoint
CREATE INDEX "tickets_ticket_type_id_state_index" ON "tickets" USING btree ("ticket_type_id","state");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_one_per_seat_index" ON "tickets" USING btree ("seat_id") WHERE "tickets"."state" <> 'void';--> statement-breakpoint
CREATE INDEX "transfer_tickets_ticket_id_index" ON "transfer_tickets" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "transfers_from_user_id_created_at_index" ON "transfers" USING btree ("from_user_id","created_at");--> statement-breakpoint
CREATE INDEX "transfers_to_email_index" ON "transfers" USING btree ("to_email");--> statement-breakpoint
CREATE INDEX "transfers_event_id_state_index" ON "transfers" USING btree ("event_id","state");--> statement-breakpoint
CREATE INDEX "users_staff_index" ON "users" USING btree ("display_name") WHERE "users"."staff_roles" <> '{}';