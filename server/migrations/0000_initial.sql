CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"hash_key" text NOT NULL,
	"holds_demo_data" boolean DEFAULT false NOT NULL,
	CONSTRAINT "installation_is_one_row" CHECK ("installation"."single")
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"rule" text NOT NULL,
	"subject" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"max" integer NOT NULL,
	"remaining" integer NOT NULL,
	CONSTRAINT "rate_counts_subject_rule_ends_at_pk" PRIMARY KEY("subject","rule","ends_at")
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"service_types" text[] NOT NULL,
	"vehicle_class" text,
	"plate" text,
	"business_name" text,
	"premises" jsonb,
	"doc_photo_url" text NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"online_until" timestamp (3) with time zone,
	"warn_at" timestamp (3) with time zone,
	"idle_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"phone" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "users_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"phone" text,
	"name" text DEFAULT '' NOT NULL,
	"role" text,
	"status" text DEFAULT 'active' NOT NULL,
	"status_reason" text,
	"language" text DEFAULT 'vi' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bookings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"state" text NOT NULL,
	"customer_id" uuid,
	"business_id" uuid,
	"offering_id" uuid,
	"slot_ids" uuid[],
	"title" text DEFAULT '' NOT NULL,
	"price_vnd" bigint NOT NULL,
	"unit" text NOT NULL,
	"units" double precision NOT NULL,
	"qty" integer NOT NULL,
	"total_vnd" bigint NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"address" jsonb,
	"note" text DEFAULT '' NOT NULL,
	"cancelled_by" text,
	"cancel_reason" text,
	"request_hash" text,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "bookings_end_with_their_state" CHECK (("bookings"."ended_at" is null) = ("bookings"."state" in ('requested', 'confirmed')))
);
--> statement-breakpoint
CREATE TABLE "offerings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offerings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"price_vnd" bigint NOT NULL,
	"unit" text NOT NULL,
	"description" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"offering_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"date" date,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "slots_one_a_date" UNIQUE("offering_id","date"),
	CONSTRAINT "slots_never_overbooked" CHECK ("slots"."booked" between 0 and "slots"."capacity")
);
--> statement-breakpoint
CREATE TABLE "call_mappings" (
	"caller_id" uuid NOT NULL,
	"pool_number" text NOT NULL,
	"order_id" uuid NOT NULL,
	"callee" text NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_mappings_caller_id_pool_number_pk" PRIMARY KEY("caller_id","pool_number")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_passes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"provider_id" uuid NOT NULL,
	"date" date NOT NULL,
	"fee_vnd" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "day_passes_one_a_day" UNIQUE("provider_id","date")
);
--> statement-breakpoint
CREATE TABLE "awaited_parcels" (
	"order_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt_hash" text NOT NULL,
	"previous_status" text,
	"previous_reason" text,
	"paid_out_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_receiptHash_unique" UNIQUE("receipt_hash")
);
--> statement-breakpoint
CREATE TABLE "dispatches" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "dispatches_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"vehicle_class" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"driver_id" uuid,
	"offer_expires_at" timestamp (3) with time zone,
	"asked" uuid[] DEFAULT '{}' NOT NULL,
	"prompt_at" timestamp (3) with time zone,
	CONSTRAINT "dispatches_driverId_unique" UNIQUE("driver_id")
);
--> statement-breakpoint
CREATE UNLOGGED TABLE "positions" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"cell" integer NOT NULL,
	"heard_at" timestamp (3) with time zone NOT NULL,
	"taken_at" double precision,
	"session_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fee_configs" (
	"service_type" text NOT NULL,
	"vehicle_class" text,
	"day_pass_vnd" bigint NOT NULL,
	"base_vnd" bigint NOT NULL,
	"per_km_vnd" bigint NOT NULL,
	"per_min_vnd" bigint NOT NULL,
	CONSTRAINT "fee_configs_key" UNIQUE NULLS NOT DISTINCT("service_type","vehicle_class"),
	CONSTRAINT "fee_configs_never_negative" CHECK (least("fee_configs"."day_pass_vnd", "fee_configs"."base_vnd", "fee_configs"."per_km_vnd", "fee_configs"."per_min_vnd") >= 0)
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"order_id" uuid,
	"booking_id" uuid,
	"amount_vnd" bigint,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "abandoned_orders" (
	"customer_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "abandoned_orders_customer_id_order_id_pk" PRIMARY KEY("customer_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_items_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"catalog_item_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"unit_price_vnd" bigint NOT NULL,
	"qty" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"customer_id" uuid,
	"provider_id" uuid,
	"merchant_id" uuid,
	"pickup" jsonb,
	"dropoff" jsonb,
	"vehicle_class" text,
	"distance_km" double precision NOT NULL,
	"fare_vnd" bigint NOT NULL,
	"items_total_vnd" bigint NOT NULL,
	"delivery_fee_vnd" bigint NOT NULL,
	"total_vnd" bigint NOT NULL,
	"refunded_vnd" bigint DEFAULT 0 NOT NULL,
	"pay_method" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"package_size" text,
	"weight_kg" double precision,
	"recipient_name" text,
	"recipient_phone" text,
	"cancelled_by" text,
	"cancel_reason" text,
	"rating" integer,
	"review" text,
	"report" text,
	"customer_released" boolean DEFAULT false NOT NULL,
	"provider_released" boolean DEFAULT false NOT NULL,
	"courier_overdue" boolean DEFAULT false NOT NULL,
	"request_hash" text,
	"accept_by" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "orders_end_with_their_state" CHECK (("orders"."ended_at" is null) = ("orders"."state" in ('searching', 'placed', 'accepted', 'arriving', 'in_progress', 'ready', 'picked_up'))),
	CONSTRAINT "orders_total_adds_up" CHECK ("orders"."total_vnd" = "orders"."fare_vnd" + "orders"."items_total_vnd" + "orders"."delivery_fee_vnd")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"use" text,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "places_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"side" text NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "reports_one_per_side" UNIQUE("order_id","side")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "catalog_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "catalog_items_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"merchant_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'), 'đĐðÐ', 'dddd'))) STORED,
	"price_vnd" bigint NOT NULL,
	"stock" integer,
	"hidden" boolean DEFAULT false NOT NULL,
	"photo_url" text,
	"request_hash" text NOT NULL,
	CONSTRAINT "catalog_items_never_oversold" CHECK ("catalog_items"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "used_references" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "wallet_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_vnd" bigint NOT NULL,
	"status" text NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"order_id" uuid,
	"bank_account" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance_vnd" bigint NOT NULL,
	CONSTRAINT "wallets_never_negative" CHECK ("wallets"."balance_vnd" >= 0)
);
--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_business_id_users_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offerings" ADD CONSTRAINT "offerings_business_id_users_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_offering_id_offerings_id_fk" FOREIGN KEY ("offering_id") REFERENCES "public"."offerings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_business_id_users_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_mappings" ADD CONSTRAINT "call_mappings_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_mappings" ADD CONSTRAINT "call_mappings_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_passes" ADD CONSTRAINT "day_passes_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awaited_parcels" ADD CONSTRAINT "awaited_parcels_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abandoned_orders" ADD CONSTRAINT "abandoned_orders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_provider_id_users_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_merchant_id_users_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_items" ADD CONSTRAINT "catalog_items_merchant_id_users_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_entries" ADD CONSTRAINT "wallet_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_counts_spent" ON "rate_counts" USING btree ("ends_at") WHERE "rate_counts"."remaining" <= 0;--> statement-breakpoint
CREATE INDEX "providers_online" ON "providers" USING btree ("online_until") WHERE "providers"."online_until" is not null;--> statement-breakpoint
CREATE INDEX "providers_to_warn" ON "providers" USING btree ("warn_at") WHERE "providers"."warn_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_phone_index" ON "sign_in_codes" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_without_profile" ON "users" USING btree ("created_at") WHERE "users"."role" is null;--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("seq") WHERE "users"."status" = 'suspended';--> statement-breakpoint
CREATE INDEX "bookings_customer_id_seq_index" ON "bookings" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "bookings_business_id_seq_index" ON "bookings" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "bookings_unfinished_by_business" ON "bookings" USING btree ("business_id","seq") WHERE "bookings"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "bookings_earned" ON "bookings" USING btree ("business_id","ended_at") WHERE "bookings"."state" = 'completed';--> statement-breakpoint
CREATE INDEX "bookings_due" ON "bookings" USING btree ("due_at") WHERE "bookings"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offerings_business_id_seq_index" ON "offerings" USING btree ("business_id","seq");--> statement-breakpoint
CREATE INDEX "slots_offering_id_end_index" ON "slots" USING btree ("offering_id","end");--> statement-breakpoint
CREATE INDEX "slots_business_id_index" ON "slots" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "call_mappings_order_id_index" ON "call_mappings" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "chat_messages_order_id_seq_index" ON "chat_messages" USING btree ("order_id","seq");--> statement-breakpoint
CREATE INDEX "chat_messages_sender_id_index" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_user_id_index" ON "deletion_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dispatches_waiting" ON "dispatches" USING btree ("seq") WHERE "dispatches"."driver_id" is null;--> statement-breakpoint
CREATE INDEX "dispatches_offers" ON "dispatches" USING btree ("offer_expires_at") WHERE "dispatches"."offer_expires_at" is not null;--> statement-breakpoint
CREATE INDEX "dispatches_to_prompt" ON "dispatches" USING btree ("prompt_at") WHERE "dispatches"."prompt_at" is not null;--> statement-breakpoint
CREATE INDEX "positions_cell_index" ON "positions" USING btree ("cell");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "order_items_order_id_index" ON "order_items" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_customer_id_seq_index" ON "orders" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "orders_provider_id_seq_index" ON "orders" USING btree ("provider_id","seq") WHERE "orders"."provider_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_merchant_id_seq_index" ON "orders" USING btree ("merchant_id","seq") WHERE "orders"."merchant_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_active_by_customer" ON "orders" USING btree ("customer_id") WHERE "orders"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "orders_active_by_provider" ON "orders" USING btree ("provider_id") WHERE "orders"."ended_at" is null and "orders"."provider_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_active_by_merchant" ON "orders" USING btree ("merchant_id") WHERE "orders"."ended_at" is null and "orders"."merchant_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_recipient" ON "orders" USING btree ("recipient_phone") WHERE "orders"."recipient_phone" is not null;--> statement-breakpoint
CREATE INDEX "orders_earned_by_provider" ON "orders" USING btree ("provider_id","ended_at") WHERE "orders"."state" = 'completed';--> statement-breakpoint
CREATE INDEX "orders_earned_by_merchant" ON "orders" USING btree ("merchant_id","ended_at") WHERE "orders"."state" = 'completed' and "orders"."merchant_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_unaccepted" ON "orders" USING btree ("accept_by") WHERE "orders"."accept_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_ride_per_customer" ON "orders" USING btree ("customer_id") WHERE "orders"."ended_at" is null and "orders"."type" in ('ride', 'private_driver') and not "orders"."customer_released";--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("created_at") WHERE "photos"."use" is null;--> statement-breakpoint
CREATE INDEX "places_user_id_index" ON "places" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_user_id_index" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_decided_by_index" ON "reviews" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "reviews_waiting" ON "reviews" USING btree ("seq") WHERE "reviews"."outcome" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_open_per_account" ON "reviews" USING btree ("user_id","kind") WHERE "reviews"."outcome" is null and "reviews"."kind" in ('provider', 'deletion');--> statement-breakpoint
CREATE INDEX "catalog_items_merchant_id_seq_index" ON "catalog_items" USING btree ("merchant_id","seq");--> statement-breakpoint
CREATE INDEX "wallet_entries_user_id_seq_index" ON "wallet_entries" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "wallet_entries_pending" ON "wallet_entries" USING btree ("user_id") WHERE "wallet_entries"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_entries_order_settles_once" ON "wallet_entries" USING btree ("order_id","user_id","kind") WHERE "wallet_entries"."order_id" is not null;