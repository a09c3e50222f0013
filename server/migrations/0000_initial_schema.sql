CREATE TYPE "public"."alert_kind" AS ENUM('policy_ready', 'policy_failed', 'policy_ending', 'reminder', 'overlap', 'renewal_change');--> statement-breakpoint
CREATE TYPE "public"."insight_kind" AS ENUM('overlap', 'difference', 'saving', 'renewal_change');--> statement-breakpoint
CREATE TYPE "public"."insight_state" AS ENUM('open', 'dismissed', 'acted');--> statement-breakpoint
CREATE TYPE "public"."failure_reason" AS ENUM('unreadable', 'unreadable_pages', 'not_english', 'not_insurance', 'too_many_scanned_pages', 'processing_error');--> statement-breakpoint
CREATE TYPE "public"."policy_status" AS ENUM('processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."policy_type" AS ENUM('home', 'contents', 'car', 'travel', 'health', 'life', 'liability', 'pet', 'other');--> statement-breakpoint
CREATE TYPE "public"."premium_period" AS ENUM('month', 'half_year', 'year', 'once');--> statement-breakpoint
CREATE TYPE "public"."verdict" AS ENUM('covered', 'excluded', 'conditional');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'trial', 'premium');--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" "alert_kind" NOT NULL,
	"policy_id" uuid,
	"insight_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_user_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"chain_id" uuid NOT NULL,
	"lead_days" integer NOT NULL,
	"enabled" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminders_user_chain_unique" UNIQUE("user_id","chain_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"rotated_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"token_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_challenges_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "document_pages" (
	"document_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"width" real NOT NULL,
	"height" real NOT NULL,
	"text" text NOT NULL,
	"words" json NOT NULL,
	"correction" json,
	CONSTRAINT "document_pages_document_id_page_pk" PRIMARY KEY("document_id","page")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"policy_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"page_count" integer NOT NULL,
	"size_bytes" integer NOT NULL,
	"content_hash" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "extractions" (
	"policy_id" uuid PRIMARY KEY NOT NULL,
	"facts" json NOT NULL,
	"coverage" json NOT NULL,
	"clauses" json NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renewal_comparisons" (
	"policy_id" uuid PRIMARY KEY NOT NULL,
	"previous_policy_id" uuid NOT NULL,
	"input_hash" text NOT NULL,
	"result" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "household_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "households_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "insights" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"is_current" boolean NOT NULL,
	"sort_index" integer NOT NULL,
	"kind" "insight_kind" NOT NULL,
	"policy_ids" uuid[] NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"est_saving_yearly" numeric(16, 2),
	"currency" text,
	"details" json NOT NULL,
	"state" "insight_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "insights_user_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "pending_analyses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"due_on" date DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"chain_id" uuid NOT NULL,
	"version_number" integer NOT NULL,
	"name" text NOT NULL,
	"has_custom_name" boolean DEFAULT false NOT NULL,
	"locale" text,
	"type" "policy_type" DEFAULT 'other' NOT NULL,
	"subtype" text,
	"insurer" text,
	"policy_number" text,
	"start_date" date,
	"end_date" date,
	"premium_amount" numeric(16, 2),
	"premium_period" "premium_period",
	"currency" text,
	"excess_amount" numeric(16, 2),
	"selected_tier" text,
	"has_custom_tier" boolean DEFAULT false NOT NULL,
	"corrected_fields" text[] DEFAULT '{}' NOT NULL,
	"status" "policy_status" DEFAULT 'processing' NOT NULL,
	"failure_reason" "failure_reason",
	"unreadable_pages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"skip_unreadable_pages" boolean DEFAULT false NOT NULL,
	"needs_ocr" boolean DEFAULT false NOT NULL,
	"page_count" integer DEFAULT 0 NOT NULL,
	"processed_page_count" integer DEFAULT 0 NOT NULL,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"lease_id" uuid,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"extraction_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"extractor_version" integer,
	"document_kinds" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "policies_chain_version_unique" UNIQUE("chain_id","version_number")
);
--> statement-breakpoint
CREATE TABLE "policy_chains" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"household_id" uuid
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"policy_id" uuid,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "citations" (
	"question_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"policy_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"quote" text NOT NULL,
	"details" json NOT NULL,
	CONSTRAINT "citations_question_id_sort_index_pk" PRIMARY KEY("question_id","sort_index")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "questions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"scope_policy_id" uuid,
	"policy_ids" uuid[] DEFAULT '{}' NOT NULL,
	"idempotency_key" text,
	"text" text NOT NULL,
	"answer" text NOT NULL,
	"verdict" "verdict",
	"subject" text,
	"follow_up_questions" text[] NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"questions_used" integer NOT NULL,
	CONSTRAINT "usage_counters_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_renews_at" timestamp (3) with time zone,
	"trial_used" boolean DEFAULT false NOT NULL,
	"subscription_id" text,
	"receipt" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_subscription_id_unique" UNIQUE("subscription_id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_insight_id_insights_id_fk" FOREIGN KEY ("insight_id") REFERENCES "public"."insights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_chain_id_policy_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."policy_chains"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_pages" ADD CONSTRAINT "document_pages_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extractions" ADD CONSTRAINT "extractions_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewal_comparisons" ADD CONSTRAINT "renewal_comparisons_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewal_comparisons" ADD CONSTRAINT "renewal_comparisons_previous_policy_id_policies_id_fk" FOREIGN KEY ("previous_policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_members" ADD CONSTRAINT "household_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_members" ADD CONSTRAINT "household_members_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insights" ADD CONSTRAINT "insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_analyses" ADD CONSTRAINT "pending_analyses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_chain_id_policy_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."policy_chains"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_chains" ADD CONSTRAINT "policy_chains_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_chains" ADD CONSTRAINT "policy_chains_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "citations" ADD CONSTRAINT "citations_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_scope_policy_id_policies_id_fk" FOREIGN KEY ("scope_policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_policy_id_index" ON "alerts" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "alerts_insight_id_index" ON "alerts" USING btree ("insight_id");--> statement-breakpoint
CREATE INDEX "reminders_chain_id_index" ON "reminders" USING btree ("chain_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "documents_policy_id_index" ON "documents" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "renewal_comparisons_previous_policy_id_index" ON "renewal_comparisons" USING btree ("previous_policy_id");--> statement-breakpoint
CREATE INDEX "household_members_household_id_index" ON "household_members" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "invites_household_id_index" ON "invites" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "insights_policy_ids_index" ON "insights" USING gin ("policy_ids");--> statement-breakpoint
CREATE INDEX "policies_end_date_index" ON "policies" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "policies_heartbeat_at_index" ON "policies" USING btree ("heartbeat_at") WHERE "policies"."status" = 'processing';--> statement-breakpoint
CREATE INDEX "policy_chains_owner_id_index" ON "policy_chains" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "policy_chains_household_id_index" ON "policy_chains" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "uploads_user_id_created_at_index" ON "uploads" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "uploads_policy_id_index" ON "uploads" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "citations_policy_id_index" ON "citations" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "citations_document_id_index" ON "citations" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "questions_user_id_sequence_index" ON "questions" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "questions_scope_policy_id_index" ON "questions" USING btree ("scope_policy_id");--> statement-breakpoint
CREATE INDEX "questions_policy_ids_index" ON "questions" USING gin ("policy_ids");--> statement-breakpoint
CREATE INDEX "users_plan_renews_at_index" ON "users" USING btree ("plan_renews_at");