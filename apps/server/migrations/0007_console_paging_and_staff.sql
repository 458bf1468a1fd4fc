DROP INDEX "cases_queue";--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "case_id" uuid;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "colleague_id" uuid;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "moderators" ADD COLUMN "shut_out_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "word_list_changes" ADD COLUMN "quoted_user_id" uuid;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_colleague_id_moderators_id_fk" FOREIGN KEY ("colleague_id") REFERENCES "public"."moderators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_list_changes" ADD CONSTRAINT "word_list_changes_quoted_user_id_users_id_fk" FOREIGN KEY ("quoted_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moderation_log_case_id_index" ON "moderation_log" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_log_client_id_moderator_id_action_index" ON "moderation_log" USING btree ("client_id","moderator_id","action");--> statement-breakpoint
CREATE INDEX "moderators_created_at_id_index" ON "moderators" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "cases_reported_queue" ON "cases" USING btree ((-"severity"),"opened_at","id") WHERE "cases"."state" = 'open' and "cases"."reported";--> statement-breakpoint
CREATE INDEX "cases_flagged_queue" ON "cases" USING btree ((-"severity"),"opened_at","id") WHERE "cases"."state" = 'open' and "cases"."flagged";--> statement-breakpoint
CREATE INDEX "word_list_changes_quoted_user_id_index" ON "word_list_changes" USING btree ("quoted_user_id");--> statement-breakpoint
-- Names saved before there was a key get the one that matchKey would give them.
UPDATE "profiles" SET "name_key" = translate(
	lower(normalize(regexp_replace(normalize("display_name", NFKD), '[\u0300-\u036f\u200b-\u200f ・]', '', 'g'), NFC)),
	'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ',
	'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ'
) WHERE "name_key" = '';--> statement-breakpoint
-- Phrases already allowed from a dismissed case are tied to their author, to be erased with them.
UPDATE "word_list_changes" w SET "quoted_user_id" = (
	SELECT c."author_id" FROM "cases" c JOIN "snapshots" s ON s."case_id" = c."id"
	WHERE c."state" = 'dismissed' AND c."decided_at" BETWEEN w."changed_at" AND w."changed_at" + interval '1 minute'
		AND strpos(regexp_replace(normalize(s."text", NFKC), '\s+', ' ', 'g'), w."entry" ->> 'text') > 0
	LIMIT 1
) WHERE w."entry" ->> 'list' = 'allowed';
