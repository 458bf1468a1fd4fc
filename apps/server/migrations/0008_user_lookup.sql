-- The first 20 characters from each place in a text.
CREATE FUNCTION endings(whole text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT
RETURN array_to_tsvector(ARRAY(SELECT substr(whole, place, 20) FROM generate_series(1, length(whole)) place));--> statement-breakpoint
CREATE INDEX "users_email_endings" ON "users" USING gin (endings("email")) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "profiles_name_endings" ON "profiles" USING gin (endings("name_key")) WITH (fastupdate=off);--> statement-breakpoint
-- No plan depends on samples of these, and gathering them would slow every ANALYZE.
ALTER INDEX "users_email_endings" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "profiles_name_endings" ALTER COLUMN 1 SET STATISTICS 0;
