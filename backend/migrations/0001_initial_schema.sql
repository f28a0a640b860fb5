CREATE TYPE "public"."class_level" AS ENUM('XI', 'XII', 'dropper');--> statement-breakpoint
CREATE TYPE "public"."difficulty" AS ENUM('simple', 'intermediate', 'difficult');--> statement-breakpoint
CREATE TYPE "public"."exam" AS ENUM('jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards');--> statement-breakpoint
CREATE TYPE "public"."question_type" AS ENUM('singleMCQ', 'multiMCQ', 'numeric');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('student', 'mentor', 'editor');--> statement-breakpoint
CREATE TYPE "public"."subject" AS ENUM('Physics', 'Chemistry', 'Mathematics', 'Biology');--> statement-breakpoint
CREATE TABLE "login_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "login_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "password_credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "glyphs" (
	"id" text PRIMARY KEY NOT NULL,
	"outline" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"deduplication_key" text,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"webp_bytes" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_deduplication_key_unique" UNIQUE("deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role",
	"target_exam" "exam",
	"class_level" "class_level",
	"link_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_link_code_unique" UNIQUE("link_code"),
	CONSTRAINT "users_student_has_exam_and_class" CHECK ("users"."role" <> 'student' or ("users"."target_exam" is not null and "users"."class_level" is not null))
);
--> statement-breakpoint
ALTER TABLE "login_sessions" ADD CONSTRAINT "login_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_credentials" ADD CONSTRAINT "password_credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_sessions_user_id_index" ON "login_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");