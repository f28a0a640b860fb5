CREATE TYPE "public"."attempt_status" AS ENUM('inProgress', 'submitted', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."exit_action" AS ENUM('suspend', 'navigate', 'submit', 'markAndNext', 'saveAndNext');--> statement-breakpoint
CREATE TYPE "public"."submission_kind" AS ENUM('student', 'timer', 'server', 'late');--> statement-breakpoint
CREATE TYPE "public"."unranked_reason" AS ENUM('retake', 'editor', 'lateSubmission', 'practice');--> statement-breakpoint
CREATE TYPE "public"."test_kind" AS ENUM('chapter', 'subject', 'combination', 'mock', 'previousYear');--> statement-breakpoint
CREATE TYPE "public"."class_level" AS ENUM('XI', 'XII', 'dropper');--> statement-breakpoint
CREATE TYPE "public"."difficulty" AS ENUM('simple', 'intermediate', 'difficult');--> statement-breakpoint
CREATE TYPE "public"."exam" AS ENUM('jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards');--> statement-breakpoint
CREATE TYPE "public"."question_type" AS ENUM('singleMCQ', 'multiMCQ', 'numeric');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('student', 'mentor', 'editor');--> statement-breakpoint
CREATE TYPE "public"."subject" AS ENUM('Physics', 'Chemistry', 'Mathematics', 'Biology');--> statement-breakpoint
CREATE TYPE "public"."doubt_report_reason" AS ENUM('abuse', 'personalDetails', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."outcome" AS ENUM('correct', 'partial', 'wrong', 'skipped', 'bonus', 'overLimit');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('pending', 'paid', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('googlePlay', 'appStore');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('reading', 'ready', 'running', 'completed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."question_report_reason" AS ENUM('wrongKey', 'unclearQuestion', 'wrongExplanation', 'displayProblem', 'other');--> statement-breakpoint
CREATE TYPE "public"."question_report_status" AS ENUM('open', 'fixed', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."question_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."mistake_cause" AS ENUM('concept', 'calculation', 'misread', 'guess');--> statement-breakpoint
CREATE TYPE "public"."upload_kind" AS ENUM('figure', 'pending', 'attached');--> statement-breakpoint
CREATE TABLE "attempt_answers" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"value" jsonb,
	"value_changed_at_ms" integer,
	"marked" boolean NOT NULL,
	"marked_changed_at_ms" integer,
	CONSTRAINT "attempt_answers_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_value_changes" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"changed_at_ms" integer NOT NULL,
	"value" jsonb,
	CONSTRAINT "attempt_value_changes_attempt_id_question_id_changed_at_ms_pk" PRIMARY KEY("attempt_id","question_id","changed_at_ms")
);
--> statement-breakpoint
CREATE TABLE "attempt_visits" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"exit_action" "exit_action",
	CONSTRAINT "attempt_visits_attempt_id_question_id_start_ms_pk" PRIMARY KEY("attempt_id","question_id","start_ms")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"attempt_number" integer NOT NULL,
	"status" "attempt_status" NOT NULL,
	"unranked_reason" "unranked_reason",
	"is_key_known" boolean NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"submission_kind" "submission_kind",
	"time_used_ms" integer,
	"key_served_at" timestamp (3) with time zone,
	"regrade_version" integer DEFAULT 0 NOT NULL,
	"visit_count" integer DEFAULT 0 NOT NULL,
	"value_change_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "attempts_submitted_has_submission" CHECK (num_nonnulls("attempts"."submitted_at", "attempts"."submission_kind", "attempts"."time_used_ms") = case "attempts"."status" when 'submitted' then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "google_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"is_email_verified" boolean NOT NULL
);
--> statement-breakpoint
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
	"password_hash" text NOT NULL,
	"is_email_verified" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_tokens" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_reset_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "series_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"exam" "exam" NOT NULL,
	"kind" "test_kind" NOT NULL,
	"price_inr" integer NOT NULL,
	"store_product_id" text,
	"published" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "series_store_product_id_unique" UNIQUE("store_product_id")
);
--> statement-breakpoint
CREATE TABLE "test_questions" (
	"test_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"section_position" smallint NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "test_questions_test_id_question_id_pk" PRIMARY KEY("test_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "test_sections" (
	"test_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"name" text NOT NULL,
	"question_type" "question_type" NOT NULL,
	"question_count" smallint NOT NULL,
	"marks_correct" numeric(5, 2) NOT NULL,
	"marks_wrong" numeric(5, 2) NOT NULL,
	"has_partial_marking" boolean NOT NULL,
	"max_answered_count" smallint,
	"phase_index" smallint,
	CONSTRAINT "test_sections_test_id_position_pk" PRIMARY KEY("test_id","position"),
	CONSTRAINT "test_sections_marks_sign" CHECK ("test_sections"."marks_correct" > 0 and "test_sections"."marks_wrong" <= 0)
);
--> statement-breakpoint
CREATE TABLE "tests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tests_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"series_id" uuid,
	"owner_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"title" text NOT NULL,
	"kind" "test_kind" NOT NULL,
	"exam" "exam" NOT NULL,
	"duration_min" smallint NOT NULL,
	"phase_durations_min" smallint[] NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"content_version" integer DEFAULT 0 NOT NULL,
	"question_count" smallint DEFAULT 0 NOT NULL,
	"max_score" numeric(8, 2) DEFAULT 0 NOT NULL,
	"simple_count" smallint DEFAULT 0 NOT NULL,
	"intermediate_count" smallint DEFAULT 0 NOT NULL,
	"difficult_count" smallint DEFAULT 0 NOT NULL,
	"subjects" "subject"[] DEFAULT '{}' NOT NULL,
	"main_subject" "subject",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tests_has_series_or_owner" CHECK (num_nonnulls("tests"."series_id", "tests"."owner_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doubt_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "doubt_blocks_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doubt_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "doubt_posts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread_id" uuid NOT NULL,
	"author_id" uuid,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_awaiting_review" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"request_hash" text NOT NULL,
	"excerpt" text NOT NULL,
	"body" text NOT NULL,
	"body_document" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doubt_reports" (
	"post_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "doubt_report_reason" NOT NULL,
	"is_reviewed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "doubt_reports_post_id_reporter_id_pk" PRIMARY KEY("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "doubt_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "doubt_threads_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject" "subject" NOT NULL,
	"title" text NOT NULL,
	"search_text" text NOT NULL,
	"image_id" uuid,
	"question_id" uuid,
	"accepted_reply_id" uuid,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"is_answered" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"status" "friendship_status" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friendships_has_two_users" CHECK ("friendships"."sender_id" <> "friendships"."recipient_id")
);
--> statement-breakpoint
CREATE TABLE "mentor_invites" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mentor_invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "mentor_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mentor_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mentor_links_pair_unique" UNIQUE("mentor_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "ncert_solutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_level" "class_level" NOT NULL,
	"subject" "subject" NOT NULL,
	"chapter" text NOT NULL,
	"exercise" text NOT NULL,
	"question_no" text NOT NULL,
	"chapter_key" text collate "C" NOT NULL,
	"exercise_key" text collate "C" NOT NULL,
	"question_key" text collate "C" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"excerpt" text NOT NULL,
	"search_text" text NOT NULL,
	"body" text NOT NULL,
	"image_url" text,
	"document" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"friends" boolean NOT NULL,
	"mentors" boolean NOT NULL,
	"doubts" boolean NOT NULL,
	"regrades" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"event" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"series_id" uuid NOT NULL,
	"store" "store" NOT NULL,
	"store_key" text NOT NULL,
	"product_id" text NOT NULL,
	"order_id" text,
	"amount_inr" integer NOT NULL,
	"status" "purchase_status" NOT NULL,
	"is_verified" boolean NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_store_key_unique" UNIQUE("store","store_key"),
	CONSTRAINT "purchases_paid_is_verified" CHECK ("purchases"."status" <> 'paid' or "purchases"."is_verified")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"store" "store" NOT NULL,
	"store_key" text NOT NULL,
	"is_refunded" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_store_store_key_pk" PRIMARY KEY("store","store_key")
);
--> statement-breakpoint
CREATE TABLE "question_import_duplicates" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"question_id" uuid NOT NULL,
	CONSTRAINT "question_import_duplicates_import_id_row_number_pk" PRIMARY KEY("import_id","row_number")
);
--> statement-breakpoint
CREATE TABLE "question_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"status" "import_status" NOT NULL,
	"publish" boolean DEFAULT false NOT NULL,
	"open_for_practice" boolean DEFAULT false NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"published_count" integer DEFAULT 0 NOT NULL,
	"draft_count" integer DEFAULT 0 NOT NULL,
	"duplicate_count" integer DEFAULT 0 NOT NULL,
	"rejected_count" integer DEFAULT 0 NOT NULL,
	"summary" jsonb,
	"checkpoint_row_number" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_import_rejections" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"column_name" text,
	"code" text NOT NULL,
	"value" text NOT NULL,
	"detail" text NOT NULL,
	CONSTRAINT "question_import_rejections_import_id_row_number_pk" PRIMARY KEY("import_id","row_number")
);
--> statement-breakpoint
CREATE TABLE "question_import_images" (
	"import_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"path" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "question_import_images_import_id_reference_pk" PRIMARY KEY("import_id","reference")
);
--> statement-breakpoint
CREATE TABLE "question_import_rows" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"is_sample" boolean NOT NULL,
	"is_draft_only" boolean NOT NULL,
	"topic" jsonb,
	"input" jsonb NOT NULL,
	CONSTRAINT "question_import_rows_import_id_row_number_pk" PRIMARY KEY("import_id","row_number")
);
--> statement-breakpoint
CREATE TABLE "confirmed_keys" (
	"question_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "key_analyses" (
	"test_id" uuid PRIMARY KEY NOT NULL,
	"content_version" integer NOT NULL,
	"ranked_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "key_flags" (
	"question_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"value" jsonb NOT NULL,
	"chosen_count" integer NOT NULL,
	"answered_count" integer NOT NULL,
	CONSTRAINT "key_flags_question_id_test_id_pk" PRIMARY KEY("question_id","test_id")
);
--> statement-breakpoint
CREATE TABLE "question_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" "question_report_reason" NOT NULL,
	"comment" text NOT NULL,
	"status" "question_report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_counts" (
	"topic_id" uuid PRIMARY KEY NOT NULL,
	"question_count" integer NOT NULL,
	"published_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "questions_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" "question_type" NOT NULL,
	"topic_id" uuid,
	"difficulty" "difficulty" NOT NULL,
	"source_year" smallint,
	"status" "question_status" NOT NULL,
	"is_open_for_practice" boolean NOT NULL,
	"missing_fields" text[] NOT NULL,
	"correct_options" smallint[] NOT NULL,
	"numeric_ranges" jsonb NOT NULL,
	"grading_override" jsonb,
	"version" integer DEFAULT 1 NOT NULL,
	"content_hash" text NOT NULL,
	"import_id" uuid,
	"import_row_number" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"excerpt" text NOT NULL,
	"search_text" text NOT NULL,
	"text" text NOT NULL,
	"image_url" text,
	"options" text[] NOT NULL,
	"explanation" text NOT NULL,
	"text_document" jsonb NOT NULL,
	"option_documents" jsonb NOT NULL,
	"explanation_document" jsonb NOT NULL,
	CONSTRAINT "questions_published_is_complete" CHECK ("questions"."status" = 'draft' or cardinality("questions"."missing_fields") = 0)
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"exams" "exam"[] NOT NULL,
	"subject" "subject" NOT NULL,
	"chapter" text NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "regrades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "regrades_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"question_id" uuid NOT NULL,
	"change" jsonb NOT NULL,
	"checkpoint_test_id" uuid DEFAULT '00000000-0000-0000-0000-000000000000' NOT NULL,
	"checkpoint_attempt_id" uuid DEFAULT '00000000-0000-0000-0000-000000000000' NOT NULL,
	"attempt_count" integer NOT NULL,
	"processed_count" integer DEFAULT 0 NOT NULL,
	"changed_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"checkpoint_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "score_changes" (
	"attempt_id" uuid NOT NULL,
	"content_version" integer NOT NULL,
	"old_score" numeric(10, 4) NOT NULL,
	"new_score" numeric(10, 4) NOT NULL,
	"question_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "score_changes_attempt_id_content_version_pk" PRIMARY KEY("attempt_id","content_version")
);
--> statement-breakpoint
CREATE TABLE "cohort_deltas" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cohort_deltas_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"test_id" uuid NOT NULL,
	"sign" smallint NOT NULL,
	"sections" jsonb NOT NULL,
	"question_ids" uuid[] NOT NULL,
	"outcomes" "outcome"[] NOT NULL,
	"times_sec" smallint[] NOT NULL,
	CONSTRAINT "cohort_deltas_test_id_id_pk" PRIMARY KEY("test_id","id")
);
--> statement-breakpoint
CREATE TABLE "question_cohorts" (
	"test_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"student_count" integer NOT NULL,
	"correct_count" integer NOT NULL,
	"bonus_count" integer NOT NULL,
	CONSTRAINT "question_cohorts_test_id_question_id_pk" PRIMARY KEY("test_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "question_time_bins" (
	"test_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"time_sec" smallint NOT NULL,
	"seen_count" integer NOT NULL,
	"correct_count" integer NOT NULL,
	CONSTRAINT "question_time_bins_test_id_question_id_time_sec_pk" PRIMARY KEY("test_id","question_id","time_sec")
);
--> statement-breakpoint
CREATE TABLE "section_cohorts" (
	"test_id" uuid NOT NULL,
	"section_index" smallint NOT NULL,
	"student_count" integer NOT NULL,
	"score" numeric NOT NULL,
	"correct_count" integer NOT NULL,
	"wrong_count" integer NOT NULL,
	"time_sec" bigint NOT NULL,
	CONSTRAINT "section_cohorts_test_id_section_index_pk" PRIMARY KEY("test_id","section_index")
);
--> statement-breakpoint
CREATE TABLE "test_cohorts" (
	"test_id" uuid PRIMARY KEY NOT NULL,
	"student_count" integer NOT NULL,
	"correct_shares" json NOT NULL,
	"median_times_sec" json NOT NULL,
	"solver_times_sec" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_results" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"exam" "exam" NOT NULL,
	"content_version" integer NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"is_counted" boolean NOT NULL,
	"is_ranked" boolean NOT NULL,
	"mastery_weight" numeric NOT NULL,
	"score" numeric(10, 4) NOT NULL,
	"max_score" numeric(10, 4) NOT NULL,
	"question_count" smallint NOT NULL,
	"correct_count" smallint NOT NULL,
	"partial_count" smallint NOT NULL,
	"wrong_count" smallint NOT NULL,
	"skipped_count" smallint NOT NULL,
	"bonus_count" smallint NOT NULL,
	"accuracy" double precision,
	"time_sec" integer NOT NULL,
	"time_used_sec" integer NOT NULL,
	"sections" jsonb NOT NULL,
	"subjects" jsonb NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attempt_results_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "attempt_traces" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"trace" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "graded_responses" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"difficulty" "difficulty" NOT NULL,
	"outcome" "outcome" NOT NULL,
	"time_ms" integer NOT NULL,
	"marked" boolean NOT NULL,
	"visited" boolean NOT NULL,
	"marks" numeric(10, 4) NOT NULL,
	"marks_correct" numeric(10, 4) NOT NULL,
	"value" jsonb,
	CONSTRAINT "graded_responses_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "score_histograms" (
	"test_id" uuid NOT NULL,
	"score" numeric(10, 4) NOT NULL,
	"ranked_count" integer NOT NULL,
	"attempt_count" integer NOT NULL,
	CONSTRAINT "score_histograms_test_id_score_pk" PRIMARY KEY("test_id","score")
);
--> statement-breakpoint
CREATE TABLE "topic_stats" (
	"user_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"attempted" integer NOT NULL,
	"correct" integer NOT NULL,
	"time_ms" bigint NOT NULL,
	"weighted_attempted" numeric NOT NULL,
	"weighted_correct" numeric NOT NULL,
	CONSTRAINT "topic_stats_user_id_topic_id_pk" PRIMARY KEY("user_id","topic_id")
);
--> statement-breakpoint
CREATE TABLE "weekly_score_histograms" (
	"exam" "exam" NOT NULL,
	"week_start" date NOT NULL,
	"score" numeric(14, 4) NOT NULL,
	"student_count" integer NOT NULL,
	CONSTRAINT "weekly_score_histograms_exam_week_start_score_pk" PRIMARY KEY("exam","week_start","score")
);
--> statement-breakpoint
CREATE TABLE "weekly_scores" (
	"user_id" uuid NOT NULL,
	"exam" "exam" NOT NULL,
	"week_start" date NOT NULL,
	"score" numeric(14, 4) NOT NULL,
	"test_count" integer NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "weekly_scores_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "weekly_scores_user_id_exam_week_start_pk" PRIMARY KEY("user_id","exam","week_start")
);
--> statement-breakpoint
CREATE TABLE "revision_cards" (
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"mistake_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"correct_streak" smallint DEFAULT 0 NOT NULL,
	"memory" jsonb,
	"review_count" integer DEFAULT 0 NOT NULL,
	"last_review_value" jsonb,
	"cause" "mistake_cause",
	"note" text DEFAULT '' NOT NULL,
	"is_bookmarked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "revision_cards_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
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
	"kind" "upload_kind" NOT NULL,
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
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_value_changes" ADD CONSTRAINT "attempt_value_changes_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_visits" ADD CONSTRAINT "attempt_visits_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_identities" ADD CONSTRAINT "google_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "login_sessions" ADD CONSTRAINT "login_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_credentials" ADD CONSTRAINT "password_credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_questions" ADD CONSTRAINT "test_questions_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_questions" ADD CONSTRAINT "test_questions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_sections" ADD CONSTRAINT "test_sections_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_blocks" ADD CONSTRAINT "doubt_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_blocks" ADD CONSTRAINT "doubt_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_posts" ADD CONSTRAINT "doubt_posts_thread_id_doubt_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."doubt_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_posts" ADD CONSTRAINT "doubt_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_reports" ADD CONSTRAINT "doubt_reports_post_id_doubt_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."doubt_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_reports" ADD CONSTRAINT "doubt_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_threads" ADD CONSTRAINT "doubt_threads_image_id_uploads_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "doubt_threads" ADD CONSTRAINT "doubt_threads_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubt_threads" ADD CONSTRAINT "doubt_threads_accepted_reply_id_doubt_posts_id_fk" FOREIGN KEY ("accepted_reply_id") REFERENCES "public"."doubt_posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentor_invites" ADD CONSTRAINT "mentor_invites_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentor_links" ADD CONSTRAINT "mentor_links_mentor_id_users_id_fk" FOREIGN KEY ("mentor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentor_links" ADD CONSTRAINT "mentor_links_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_duplicates" ADD CONSTRAINT "question_import_duplicates_import_id_question_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."question_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_duplicates" ADD CONSTRAINT "question_import_duplicates_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_rejections" ADD CONSTRAINT "question_import_rejections_import_id_question_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."question_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_images" ADD CONSTRAINT "question_import_images_import_id_question_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."question_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_rows" ADD CONSTRAINT "question_import_rows_import_id_question_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."question_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_keys" ADD CONSTRAINT "confirmed_keys_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_analyses" ADD CONSTRAINT "key_analyses_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_flags" ADD CONSTRAINT "key_flags_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_flags" ADD CONSTRAINT "key_flags_test_id_key_analyses_test_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."key_analyses"("test_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_counts" ADD CONSTRAINT "question_counts_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "regrades" ADD CONSTRAINT "regrades_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_changes" ADD CONSTRAINT "score_changes_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_results" ADD CONSTRAINT "attempt_results_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_traces" ADD CONSTRAINT "attempt_traces_attempt_id_attempt_results_attempt_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempt_results"("attempt_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_stats" ADD CONSTRAINT "topic_stats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD CONSTRAINT "weekly_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_cards" ADD CONSTRAINT "revision_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_number_unique" ON "attempts" USING btree ("user_id","test_id","attempt_number");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_in_progress_unique" ON "attempts" USING btree ("user_id","test_id") WHERE "attempts"."status" = 'inProgress';--> statement-breakpoint
CREATE INDEX "attempts_deadline_index" ON "attempts" USING btree ("ends_at") WHERE "attempts"."status" = 'inProgress';--> statement-breakpoint
CREATE INDEX "attempts_test_index" ON "attempts" USING btree ("test_id","id");--> statement-breakpoint
CREATE INDEX "google_identities_user_id_index" ON "google_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "login_sessions_user_id_index" ON "login_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "series_ordinal_index" ON "series" USING btree ("ordinal");--> statement-breakpoint
CREATE INDEX "test_questions_question_index" ON "test_questions" USING btree ("question_id","test_id");--> statement-breakpoint
CREATE INDEX "tests_series_index" ON "tests" USING btree ("series_id","position");--> statement-breakpoint
CREATE INDEX "tests_owner_index" ON "tests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tests_practice_created_index" ON "tests" USING btree ("created_at") WHERE "tests"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "tests_ordinal_index" ON "tests" USING btree ("ordinal") WHERE "tests"."series_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "doubt_blocks_pair_unique" ON "doubt_blocks" USING btree ("blocker_id","blocked_id");--> statement-breakpoint
CREATE INDEX "doubt_blocks_blocked_index" ON "doubt_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "doubt_posts_thread_index" ON "doubt_posts" USING btree ("thread_id","ordinal");--> statement-breakpoint
CREATE INDEX "doubt_posts_author_index" ON "doubt_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "doubt_posts_review_index" ON "doubt_posts" USING btree ("ordinal") WHERE "doubt_posts"."is_awaiting_review";--> statement-breakpoint
CREATE INDEX "doubt_reports_reporter_index" ON "doubt_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "doubt_threads_ordinal_index" ON "doubt_threads" USING btree ("ordinal");--> statement-breakpoint
CREATE INDEX "doubt_threads_subject_index" ON "doubt_threads" USING btree ("subject","ordinal");--> statement-breakpoint
CREATE INDEX "doubt_threads_unanswered_index" ON "doubt_threads" USING btree ("ordinal") WHERE not "doubt_threads"."is_answered";--> statement-breakpoint
CREATE INDEX "doubt_threads_question_index" ON "doubt_threads" USING btree ("question_id","ordinal");--> statement-breakpoint
CREATE INDEX "doubt_threads_image_index" ON "doubt_threads" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "doubt_threads_accepted_reply_index" ON "doubt_threads" USING btree ("accepted_reply_id");--> statement-breakpoint
CREATE INDEX "doubt_threads_search_index" ON "doubt_threads" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_unique" ON "friendships" USING btree (least("sender_id", "recipient_id"),greatest("sender_id", "recipient_id"));--> statement-breakpoint
CREATE INDEX "friendships_sender_index" ON "friendships" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "friendships_recipient_index" ON "friendships" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "mentor_links_student_index" ON "mentor_links" USING btree ("student_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ncert_solutions_location_unique" ON "ncert_solutions" USING btree ("class_level","subject","chapter_key","exercise_key","question_key");--> statement-breakpoint
CREATE INDEX "ncert_solutions_search_index" ON "ncert_solutions" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id","series_id");--> statement-breakpoint
CREATE INDEX "purchases_series_index" ON "purchases" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "purchases_next_check_index" ON "purchases" USING btree ("next_check_at") WHERE "purchases"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "question_import_duplicates_question_index" ON "question_import_duplicates" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "question_imports_created_index" ON "question_imports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "question_imports_lease_index" ON "question_imports" USING btree ("lease_expires_at") WHERE "question_imports"."status" = 'running';--> statement-breakpoint
CREATE INDEX "key_flags_test_index" ON "key_flags" USING btree ("test_id");--> statement-breakpoint
CREATE UNIQUE INDEX "question_reports_open_unique" ON "question_reports" USING btree ("question_id","user_id") WHERE "question_reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "question_reports_question_index" ON "question_reports" USING btree ("question_id","created_at","id");--> statement-breakpoint
CREATE INDEX "question_reports_user_index" ON "question_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "questions_ordinal_index" ON "questions" USING btree ("ordinal","topic_id","status","type","difficulty","source_year","is_open_for_practice","id");--> statement-breakpoint
CREATE INDEX "questions_topic_index" ON "questions" USING btree ("topic_id","status","type","is_open_for_practice","difficulty","id");--> statement-breakpoint
CREATE INDEX "questions_incomplete_index" ON "questions" USING btree ("ordinal") WHERE cardinality("questions"."missing_fields") > 0;--> statement-breakpoint
CREATE INDEX "questions_practice_index" ON "questions" USING btree ("topic_id","difficulty","id") WHERE "questions"."is_open_for_practice" and "questions"."status" = 'published';--> statement-breakpoint
CREATE INDEX "questions_regraded_index" ON "questions" USING btree ("id") WHERE "questions"."grading_override" is not null;--> statement-breakpoint
CREATE INDEX "questions_content_hash_index" ON "questions" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "questions_import_index" ON "questions" USING btree ("import_id","import_row_number");--> statement-breakpoint
CREATE INDEX "questions_search_index" ON "questions" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "topics_name_unique" ON "topics" USING btree ("subject",lower("chapter"),lower("name"));--> statement-breakpoint
CREATE INDEX "regrades_question_index" ON "regrades" USING btree ("question_id","ordinal");--> statement-breakpoint
CREATE INDEX "regrades_running_index" ON "regrades" USING btree ("ordinal") WHERE "regrades"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "attempt_results_user_index" ON "attempt_results" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "attempt_results_leaderboard_index" ON "attempt_results" USING btree ("test_id",(-"score"),"ordinal") WHERE "attempt_results"."is_ranked";--> statement-breakpoint
CREATE INDEX "graded_responses_question_index" ON "graded_responses" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "weekly_scores_leaderboard_index" ON "weekly_scores" USING btree ("exam","week_start",(-"score"),"ordinal") WHERE "weekly_scores"."test_count" > 0;--> statement-breakpoint
CREATE INDEX "revision_cards_notebook_index" ON "revision_cards" USING btree ("user_id","added_at","question_id");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_pending_index" ON "uploads" USING btree ("created_at") WHERE "uploads"."kind" = 'pending';