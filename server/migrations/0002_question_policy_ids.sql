ALTER TABLE "citations" ALTER COLUMN "details" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "policy_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "questions_policy_ids_index" ON "questions" USING gin ("policy_ids");