ALTER TABLE "pending_analyses" ADD COLUMN "due_on" date DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_analyses" DROP COLUMN "requested_at";