ALTER TABLE "profiles" ADD COLUMN "name_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "users_id_email_index" ON "users" USING btree ("id","email");--> statement-breakpoint
CREATE INDEX "profiles_user_id_name_key_index" ON "profiles" USING btree ("user_id","name_key");--> statement-breakpoint
CREATE INDEX "profiles_recruiters" ON "profiles" USING btree ("rules_accepted_at","user_id") WHERE "profiles"."is_recruiter" or "profiles"."recruiter_requested_at" is not null;