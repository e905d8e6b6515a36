CREATE TYPE "public"."sign_in_method" AS ENUM('password', 'link');--> statement-breakpoint
CREATE TYPE "public"."brake_type" AS ENUM('disc', 'rim');--> statement-breakpoint
CREATE TYPE "public"."drive_type" AS ENUM('chain', 'belt');--> statement-breakpoint
CREATE TYPE "public"."motor_position" AS ENUM('hub', 'mid', 'none');--> statement-breakpoint
CREATE TYPE "public"."difficulty" AS ENUM('easy', 'medium', 'hard');--> statement-breakpoint
CREATE TYPE "public"."component" AS ENUM('chain', 'brake_pads', 'tire_front', 'tire_rear', 'rotor_front', 'rotor_rear', 'cassette', 'motor', 'drivetrain', 'brakes', 'other');--> statement-breakpoint
CREATE TYPE "public"."confidence" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."noise_condition" AS ENUM('pedalling', 'coasting', 'braking', 'assist', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."safety_risk" AS ENUM('safe', 'caution', 'unsafe');--> statement-breakpoint
CREATE TYPE "public"."scan_error_code" AS ENUM('unrecognised', 'model_unavailable', 'invalid_model_response');--> statement-breakpoint
CREATE TYPE "public"."scan_kind" AS ENUM('photo', 'audio', 'measurement');--> statement-breakpoint
CREATE TYPE "public"."scan_status" AS ENUM('analysing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."urgency" AS ENUM('keep_riding', 'monitor', 'service_soon', 'replace_now');--> statement-breakpoint
CREATE TYPE "public"."wear_level" AS ENUM('good', 'watch', 'danger');--> statement-breakpoint
CREATE TYPE "public"."wheel_position" AS ENUM('front', 'rear');--> statement-breakpoint
CREATE TYPE "public"."service_action" AS ENUM('replaced', 'serviced', 'shop_checked');--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_method" "sign_in_method" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "usage_months" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"scans_used" integer NOT NULL,
	CONSTRAINT "usage_months_user_id_month_pk" PRIMARY KEY("user_id","month"),
	CONSTRAINT "usage_months_month_format" CHECK ("usage_months"."month" ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
	CONSTRAINT "usage_months_scans_used_range" CHECK ("usage_months"."scans_used" >= 0)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_verified_at" timestamp (3) with time zone,
	"pro_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lowercase" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "bikes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"make" text,
	"model" text,
	"motor_position" "motor_position",
	"brake_type" "brake_type",
	"drive_type" "drive_type",
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "bikes_nickname_length" CHECK (char_length("bikes"."nickname") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "guide_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"guide_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"instruction" text NOT NULL,
	"tip" text,
	"warning" text,
	"done" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone,
	CONSTRAINT "guide_steps_guide_id_order_unique" UNIQUE("guide_id","order"),
	CONSTRAINT "guide_steps_order_range" CHECK ("guide_steps"."order" >= 1)
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scan_id" uuid NOT NULL,
	"procedure_id" text NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"difficulty" "difficulty" NOT NULL,
	"est_minutes" integer NOT NULL,
	"tools" text[] NOT NULL,
	"parts" text[] NOT NULL,
	"safety_warning" text,
	"is_personalised" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "guides_scan_id_unique" UNIQUE("scan_id"),
	CONSTRAINT "guides_est_minutes_range" CHECK ("guides"."est_minutes" > 0),
	CONSTRAINT "guides_version_range" CHECK ("guides"."version" >= 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "action_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scan_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"text" text NOT NULL,
	"urgency" "urgency" NOT NULL,
	CONSTRAINT "action_items_scan_id_order_unique" UNIQUE("scan_id","order")
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scan_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"explanation" text NOT NULL,
	"confidence" "confidence" NOT NULL,
	CONSTRAINT "issues_scan_id_order_unique" UNIQUE("scan_id","order")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bike_id" uuid NOT NULL,
	"kind" "scan_kind" NOT NULL,
	"component" "component" NOT NULL,
	"wheel_position" "wheel_position",
	"note" text,
	"noise_condition" "noise_condition",
	"media_path" text,
	"duration_sec" integer,
	"acoustic_features" jsonb,
	"measured_value" double precision,
	"nominal_value" double precision,
	"limit_value" double precision,
	"usage_month" text,
	"status" "scan_status" NOT NULL,
	"error_code" "scan_error_code",
	"unrecognised_reason" text,
	"wear_level" "wear_level",
	"wear_score" integer,
	"safety_risk" "safety_risk",
	"safety_summary" text,
	"headline" text,
	"highest_urgency" "urgency",
	"procedure_id" text,
	"model_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"analysed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "scans_wear_score_range" CHECK ("scans"."wear_score" between 0 and 100),
	CONSTRAINT "scans_done_has_result" CHECK (("scans"."status" = 'done') = (num_nulls("scans"."wear_level", "scans"."wear_score", "scans"."safety_risk", "scans"."safety_summary") = 0)),
	CONSTRAINT "scans_failed_has_error_code" CHECK (("scans"."status" = 'failed') = ("scans"."error_code" is not null)),
	CONSTRAINT "scans_danger_is_not_safe" CHECK (not ("scans"."wear_level" = 'danger' and "scans"."safety_risk" = 'safe')),
	CONSTRAINT "scans_capture_has_media" CHECK (("scans"."kind" = 'measurement') = ("scans"."media_path" is null)),
	CONSTRAINT "scans_measurement_has_values" CHECK (("scans"."kind" = 'measurement') = (num_nulls("scans"."measured_value", "scans"."nominal_value", "scans"."limit_value") = 0))
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bike_id" uuid NOT NULL,
	"scan_id" uuid,
	"component" "component" NOT NULL,
	"wheel_position" "wheel_position",
	"service_action" "service_action" NOT NULL,
	"performed_at" timestamp (3) with time zone NOT NULL,
	"note" text
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_months" ADD CONSTRAINT "usage_months_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bikes" ADD CONSTRAINT "bikes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_steps" ADD CONSTRAINT "guide_steps_guide_id_guides_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."guides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guides" ADD CONSTRAINT "guides_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_bike_id_bikes_id_fk" FOREIGN KEY ("bike_id") REFERENCES "public"."bikes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_bike_id_bikes_id_fk" FOREIGN KEY ("bike_id") REFERENCES "public"."bikes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "bikes_user_id_index" ON "bikes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "scans_user_timeline_index" ON "scans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scans_bike_timeline_index" ON "scans" USING btree ("bike_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scans_analysing_index" ON "scans" USING btree ("user_id","usage_month") WHERE "scans"."status" = 'analysing';--> statement-breakpoint
CREATE INDEX "service_records_user_timeline_index" ON "service_records" USING btree ("user_id","performed_at");--> statement-breakpoint
CREATE INDEX "service_records_bike_id_index" ON "service_records" USING btree ("bike_id");--> statement-breakpoint
CREATE INDEX "service_records_scan_id_index" ON "service_records" USING btree ("scan_id");