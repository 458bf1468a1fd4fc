ALTER TABLE "cases" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "suspensions" ADD COLUMN "by_cards" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "moderation_log_at_id_index" ON "moderation_log" USING btree ("at","id");