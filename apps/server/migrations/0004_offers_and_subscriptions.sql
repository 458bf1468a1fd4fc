CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"state" text DEFAULT 'sent' NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"thread_id" uuid,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "posting_answers" (
	"posting_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"thread_id" uuid,
	CONSTRAINT "posting_answers_posting_id_student_id_pk" PRIMARY KEY("posting_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "internship_postings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recruiter_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"deadline" date NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"months_granted" integer NOT NULL,
	"renews" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posting_answers" ADD CONSTRAINT "posting_answers_posting_id_internship_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."internship_postings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posting_answers" ADD CONSTRAINT "posting_answers_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "internship_postings" ADD CONSTRAINT "internship_postings_recruiter_id_users_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_pair" ON "offers" USING btree ("to_id","from_id") WHERE "offers"."state" = 'sent';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_from_id_client_id_index" ON "offers" USING btree ("from_id","client_id");--> statement-breakpoint
CREATE INDEX "offers_from_id_created_at_id_index" ON "offers" USING btree ("from_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_to_id_created_at_id_index" ON "offers" USING btree ("to_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posting_answers_student_id_index" ON "posting_answers" USING btree ("student_id");--> statement-breakpoint
CREATE UNIQUE INDEX "internship_postings_recruiter_id_client_id_index" ON "internship_postings" USING btree ("recruiter_id","client_id");--> statement-breakpoint
CREATE INDEX "internship_postings_recruiter_id_created_at_id_index" ON "internship_postings" USING btree ("recruiter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "internship_postings_created_at_id_index" ON "internship_postings" USING btree ("created_at","id") WHERE not "internship_postings"."closed";