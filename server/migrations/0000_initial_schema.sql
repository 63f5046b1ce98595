CREATE TYPE "public"."device_locale" AS ENUM('ru', 'en');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."order_mode" AS ENUM('now', 'scheduled');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('created', 'searching', 'assigned', 'en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_crew');--> statement-breakpoint
CREATE TYPE "public"."status_change_cause" AS ENUM('customer', 'deadline', 'crew_assignment', 'crew_withdrawal', 'dispatch');--> statement-breakpoint
CREATE TYPE "public"."credit_state" AS ENUM('pending', 'available', 'used');--> statement-breakpoint
CREATE TYPE "public"."vehicle_class" AS ENUM('small', 'medium', 'large');--> statement-breakpoint
CREATE TYPE "public"."worker_role" AS ENUM('driver', 'mover');--> statement-breakpoint
CREATE TABLE "houses" (
	"street_id" integer NOT NULL,
	"number" text NOT NULL,
	"label" text NOT NULL,
	"grid_cell" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "houses_pkey" PRIMARY KEY("street_id","number","label","grid_cell")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"house_count" integer DEFAULT 0 NOT NULL,
	"is_suburban" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"search_terms" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "streets_name_unique" UNIQUE("city_id","locality","name")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"center_lat" double precision NOT NULL,
	"center_lon" double precision NOT NULL,
	"bbox" jsonb NOT NULL,
	"suburb_radius_km" double precision NOT NULL,
	"support_phone" text,
	"timezone" text NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone_e164" text,
	"name" text,
	"city_id" text NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"consent_version" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "customers_phone_e164_unique" UNIQUE("phone_e164"),
	CONSTRAINT "customers_referral_code_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "device_platform" NOT NULL,
	"locale" "device_locale" NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "order_status_changes" (
	"order_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" "order_status" NOT NULL,
	"cause" "status_change_cause" NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_status_changes_order_id_version_pk" PRIMARY KEY("order_id","version")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_order_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"customer_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"pickup" jsonb,
	"dropoffs" jsonb NOT NULL,
	"route_polyline" text NOT NULL,
	"route_duration_seconds" integer NOT NULL,
	"route_distance_meters" integer NOT NULL,
	"vehicle_class" "vehicle_class" NOT NULL,
	"mover_count" integer NOT NULL,
	"comment" text NOT NULL,
	"cargo_items" jsonb NOT NULL,
	"mode" "order_mode" NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"search_deadline_at" timestamp (3) with time zone NOT NULL,
	"promised_arrival_at" timestamp (3) with time zone NOT NULL,
	"tariff" jsonb NOT NULL,
	"crew" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"suburb_km" integer NOT NULL,
	"referral_credit_id" uuid,
	"discount_percent" integer NOT NULL,
	"estimated_cost" jsonb NOT NULL,
	"billed_hours" double precision,
	"final_cost" jsonb,
	"status" "order_status" NOT NULL,
	"status_times" jsonb NOT NULL,
	"cancelled_by" "status_change_cause",
	"cancel_reason" text,
	"cancellation_fee_rub" integer,
	"rating" jsonb,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "referral_credits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"percent" integer NOT NULL,
	"state" "credit_state" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "referral_credits_invitee_id_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"phone_e164" text NOT NULL,
	"consent_version" text,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"consent_version" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"resend_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city_id" text NOT NULL,
	"vehicle_class" "vehicle_class" NOT NULL,
	"capacity_kg" integer NOT NULL,
	"body_length_cm" integer NOT NULL,
	"body_width_cm" integer NOT NULL,
	"body_height_cm" integer NOT NULL,
	"hourly_rate_rub" integer NOT NULL,
	"min_hours" double precision NOT NULL,
	"mover_hourly_rub" integer NOT NULL,
	"suburb_per_km_rub" integer NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tariffs_version_unique" UNIQUE("city_id","vehicle_class","valid_from")
);
--> statement-breakpoint
CREATE TABLE "tracking_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"location" jsonb
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" text PRIMARY KEY NOT NULL,
	"role" "worker_role" NOT NULL,
	"display_name" text NOT NULL,
	"vetted" boolean NOT NULL,
	"vehicle_plate" text,
	"vehicle_model" text,
	"phone_e164" text
);
--> statement-breakpoint
ALTER TABLE "houses" ADD CONSTRAINT "houses_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streets" ADD CONSTRAINT "streets_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_referred_by_customers_id_fk" FOREIGN KEY ("referred_by") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_status_changes" ADD CONSTRAINT "order_status_changes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_referral_credit_id_referral_credits_id_fk" FOREIGN KEY ("referral_credit_id") REFERENCES "public"."referral_credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_credits" ADD CONSTRAINT "referral_credits_owner_id_customers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_credits" ADD CONSTRAINT "referral_credits_invitee_id_customers_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "houses_grid_cell_index" ON "houses" USING btree ("grid_cell");--> statement-breakpoint
CREATE INDEX "streets_search_terms_index" ON "streets" USING gin ("search_terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "devices_customer_index" ON "devices" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_idempotency_key_unique" ON "orders" USING btree ("customer_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_active_immediate_unique" ON "orders" USING btree ("customer_id") WHERE mode = 'now' and status not in ('completed', 'cancelled', 'no_crew');--> statement-breakpoint
CREATE UNIQUE INDEX "orders_referral_credit_unique" ON "orders" USING btree ("referral_credit_id") WHERE referral_credit_id is not null and status not in ('cancelled', 'no_crew');--> statement-breakpoint
CREATE INDEX "orders_customer_index" ON "orders" USING btree ("customer_id","created_at","order_number");--> statement-breakpoint
CREATE INDEX "orders_updated_index" ON "orders" USING btree ("updated_at","order_number");--> statement-breakpoint
CREATE INDEX "orders_status_index" ON "orders" USING btree ("status","updated_at","order_number");--> statement-breakpoint
CREATE INDEX "orders_city_index" ON "orders" USING btree ("city_id","updated_at","order_number");--> statement-breakpoint
CREATE INDEX "orders_search_start_index" ON "orders" USING btree ("scheduled_at") WHERE status = 'created';--> statement-breakpoint
CREATE INDEX "orders_search_deadline_index" ON "orders" USING btree ("search_deadline_at") WHERE status = 'searching';--> statement-breakpoint
CREATE INDEX "referral_credits_owner_index" ON "referral_credits" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_phone_index" ON "sessions" USING btree ("phone_e164");--> statement-breakpoint
CREATE INDEX "sessions_last_used_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "tracking_links_order_index" ON "tracking_links" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "assignments_order_index" ON "assignments" USING btree ("order_id");