CREATE TYPE "public"."attendance_note_kind" AS ENUM('mismatch', 'named_adult', 'barred_adult', 'doubtful_pickup', 'unlisted_pickup', 'override', 'over_capacity', 'two_tags', 'undo', 'move', 'reprint');--> statement-breakpoint
CREATE TYPE "public"."attendance_status" AS ENUM('checked_in', 'checked_out');--> statement-breakpoint
CREATE TYPE "public"."check_in_way" AS ENUM('kiosk', 'manual');--> statement-breakpoint
CREATE TYPE "public"."care_field" AS ENUM('allergies', 'specialNeeds');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('m', 'f');--> statement-breakpoint
CREATE TYPE "public"."person_kind" AS ENUM('kid', 'parent');--> statement-breakpoint
CREATE TYPE "public"."pickup_kind" AS ENUM('allowed', 'barred');--> statement-breakpoint
CREATE TYPE "public"."group_audience" AS ENUM('kids', 'parents');--> statement-breakpoint
CREATE TYPE "public"."group_kind" AS ENUM('smart', 'managed');--> statement-breakpoint
CREATE TYPE "public"."missing_part" AS ENUM('kid', 'event', 'room');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'staff', 'parent');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'disabled');--> statement-breakpoint
CREATE TYPE "public"."moment_type" AS ENUM('conversation', 'decision', 'prayer', 'other');--> statement-breakpoint
CREATE TYPE "public"."notice_audience" AS ENUM('parent', 'staff');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."streak_counting" AS ENUM('day', 'service');--> statement-breakpoint
CREATE TYPE "public"."text_outcome" AS ENUM('sent', 'cancelled', 'opened');--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"person_id" uuid,
	"member_id" uuid,
	"check_in_id" uuid,
	"status" "attendance_status" DEFAULT 'checked_in' NOT NULL,
	"via" "check_in_way" NOT NULL,
	"checkin_at" timestamp with time zone NOT NULL,
	"arrived_at" timestamp with time zone,
	"checkout_at" timestamp with time zone,
	"check_out_id" uuid,
	"previous_stay" jsonb,
	"over_capacity" boolean DEFAULT false NOT NULL,
	"two_tags" boolean DEFAULT false NOT NULL,
	CONSTRAINT "attendance_kid_key" UNIQUE("event_id","person_id"),
	CONSTRAINT "attendance_staff_key" UNIQUE("member_id","event_id"),
	CONSTRAINT "attendance_kid_or_staff" CHECK (num_nonnulls("attendance"."person_id", "attendance"."member_id") = 1),
	CONSTRAINT "attendance_checkout_time" CHECK (("attendance"."status" = 'checked_out') = ("attendance"."checkout_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "attendance_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"kind" "attendance_note_kind" NOT NULL,
	"person_id" uuid,
	"room_id" uuid,
	"kid_name" text,
	"adult_name" text,
	"member_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"tap_id" uuid,
	CONSTRAINT "attendance_notes_tap_key" UNIQUE("event_id","tap_id","person_id","kind")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"claim_code" char(4),
	"person_ids" uuid[] NOT NULL,
	"tapped_at" timestamp with time zone NOT NULL,
	CONSTRAINT "check_ins_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "check_ins_code_key" UNIQUE("event_id","claim_code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"email" text NOT NULL,
	"member_id" uuid,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_kiosk_tags" (
	"ministry_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "event_kiosk_tags_event_id_tag_id_pk" PRIMARY KEY("event_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "event_rooms" (
	"ministry_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	CONSTRAINT "event_rooms_pkey" PRIMARY KEY("event_id","room_id","ministry_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"event_type_id" uuid NOT NULL,
	"series_id" uuid,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "events_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "events_end_after_start" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "directory_entries" (
	"ministry_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"removed" boolean NOT NULL,
	"name" text NOT NULL,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "directory_entries_ministry_id_family_id_pk" PRIMARY KEY("ministry_id","family_id")
);
--> statement-breakpoint
CREATE TABLE "directory_revisions" (
	"ministry_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"revision" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "directory_revisions_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "directory_revisions_ministry_id_family_id_pk" PRIMARY KEY("ministry_id","family_id")
);
--> statement-breakpoint
CREATE TABLE "care_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"field" "care_field" NOT NULL,
	"before" text,
	"after" text,
	"member_id" uuid,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"address" text,
	"emergency_name" text,
	"emergency_phone" text,
	"needs_review" boolean DEFAULT false NOT NULL,
	"review_note" text,
	"archived_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "families_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "merged_people" (
	"old_id" uuid PRIMARY KEY NOT NULL,
	"old_name" text,
	"ministry_id" uuid NOT NULL,
	"kept_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "people_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" "person_kind" NOT NULL,
	"first" text NOT NULL,
	"last" text NOT NULL,
	"birthdate" date,
	"gender" "gender",
	"school" text,
	"grade" integer,
	"allergies" text,
	"special_needs" text,
	"phone" text,
	"email" text,
	"no_texts" boolean DEFAULT false NOT NULL,
	"portal_member_id" uuid,
	"archived_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "people_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "people_portal_key" UNIQUE("portal_member_id"),
	CONSTRAINT "people_named" CHECK ("people"."first" <> '' and "people"."last" <> ''),
	CONSTRAINT "people_grade_range" CHECK ("people"."grade" between -1 and 12),
	CONSTRAINT "people_phone_e164" CHECK ("people"."phone" ~ '^[+][1-9][0-9]+$'),
	CONSTRAINT "people_portal_needs_email" CHECK ("people"."portal_member_id" is null or ("people"."kind" = 'parent' and "people"."email" is not null and "people"."archived_at" is null))
);
--> statement-breakpoint
CREATE TABLE "person_tags" (
	"ministry_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "person_tags_person_id_tag_id_pk" PRIMARY KEY("person_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "pickup_adults" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"kid_id" uuid NOT NULL,
	"kind" "pickup_kind" NOT NULL,
	"name" text NOT NULL,
	"note" text,
	"parent_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "checklist_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "checklist_items_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "checklist_ticks" (
	"ministry_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"done" boolean NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "checklist_ticks_item_id_person_id_pk" PRIMARY KEY("item_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"ministry_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	CONSTRAINT "group_members_group_id_person_id_pk" PRIMARY KEY("group_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "group_kind" NOT NULL,
	"audience" "group_audience" NOT NULL,
	"rules" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "groups_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "groups_rules_are_smart" CHECK ("groups"."kind" = 'smart' or "groups"."rules" = '[]')
);
--> statement-breakpoint
CREATE TABLE "replays" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"ministry_id" uuid NOT NULL,
	"answer" jsonb,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kiosk_codes" (
	"ministry_id" uuid NOT NULL,
	"code" char(4) NOT NULL,
	"kiosk_id" uuid NOT NULL,
	CONSTRAINT "kiosk_codes_ministry_id_code_pk" PRIMARY KEY("ministry_id","code")
);
--> statement-breakpoint
CREATE TABLE "kiosks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_synced_at" timestamp with time zone,
	CONSTRAINT "kiosks_token_key" UNIQUE("token_hash"),
	CONSTRAINT "kiosks_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "stray_check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"check_in_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"person_id" uuid,
	"missing" "missing_part" NOT NULL,
	"kid_name" text NOT NULL,
	"room_name" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "stray_check_ins_kid_key" UNIQUE("ministry_id","check_in_id","kid_name")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"email" text,
	"name" text NOT NULL,
	"phone" text,
	"role" "member_role" NOT NULL,
	"status" "member_status" DEFAULT 'invited' NOT NULL,
	"can_text" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp with time zone,
	CONSTRAINT "members_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "members_email_key" UNIQUE("email","ministry_id"),
	CONSTRAINT "members_email_lower_case" CHECK ("members"."email" = lower("members"."email")),
	CONSTRAINT "members_admin_has_email" CHECK ("members"."role" <> 'admin' or "members"."email" is not null or "members"."status" = 'disabled')
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"kid_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "connections_pair_key" UNIQUE("kid_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "moment_withdrawals" (
	"ministry_id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"kid_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"type" "moment_type" NOT NULL,
	"body" text NOT NULL,
	"search_text" text NOT NULL,
	"sensitive" boolean DEFAULT false NOT NULL,
	"happened_on" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"family_id" uuid,
	"person_id" uuid,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	CONSTRAINT "photos_family_key" UNIQUE("family_id"),
	CONSTRAINT "photos_person_key" UNIQUE("person_id"),
	CONSTRAINT "photos_one_owner" CHECK (num_nonnulls("photos"."family_id", "photos"."person_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "announcement_recipients" (
	"ministry_id" uuid NOT NULL,
	"announcement_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"kid_ids" uuid[] NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "announcement_recipients_announcement_id_parent_id_pk" PRIMARY KEY("announcement_id","parent_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"group_name" text,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"withdrawn_at" timestamp with time zone,
	"recipient_count" integer NOT NULL,
	"read_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "announcements_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "notice_mail_opt_outs" (
	"member_id" uuid NOT NULL,
	"ministry_id" uuid NOT NULL,
	"audience" "notice_audience" NOT NULL,
	CONSTRAINT "notice_mail_opt_outs_member_id_audience_pk" PRIMARY KEY("member_id","audience")
);
--> statement-breakpoint
CREATE TABLE "portal_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "portal_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"sender_id" uuid NOT NULL,
	"from_parent" boolean NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"ministry_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	"bundle_id" text,
	CONSTRAINT "push_devices_token_key" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "ministries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"country" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"name" text NOT NULL,
	"streaks_by" "streak_counting" DEFAULT 'day' NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "event_types_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "event_types_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "room_tags" (
	"ministry_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "room_tags_room_id_tag_id_pk" PRIMARY KEY("room_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"name" text NOT NULL,
	"min_grade" integer,
	"max_grade" integer,
	"min_age_months" integer,
	"max_age_months" integer,
	"capacity" integer,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "rooms_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "rooms_ministry_key" UNIQUE("ministry_id","id"),
	CONSTRAINT "rooms_grades_in_order" CHECK ("rooms"."min_grade" <= "rooms"."max_grade"),
	CONSTRAINT "rooms_ages_in_order" CHECK ("rooms"."min_age_months" <= "rooms"."max_age_months")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "tags_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "text_kids" (
	"ministry_id" uuid NOT NULL,
	"text_id" uuid NOT NULL,
	"kid_id" uuid NOT NULL,
	CONSTRAINT "text_kids_text_id_kid_id_pk" PRIMARY KEY("text_id","kid_id")
);
--> statement-breakpoint
CREATE TABLE "text_templates" (
	"ministry_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "text_templates_ministry_id_id_pk" PRIMARY KEY("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"label" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"body" text NOT NULL,
	"outcome" text_outcome NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "texts_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
CREATE TABLE "distinct_pairs" (
	"ministry_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	CONSTRAINT "distinct_pairs_ministry_id_person_id_other_id_pk" PRIMARY KEY("ministry_id","person_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "grade_moves" (
	"ministry_id" uuid NOT NULL,
	"promotion_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"from_grade" integer NOT NULL,
	"to_grade" integer,
	"archived" boolean NOT NULL,
	CONSTRAINT "grade_moves_promotion_id_person_id_pk" PRIMARY KEY("promotion_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ministry_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"top_grade" integer NOT NULL,
	"ran_at" timestamp with time zone NOT NULL,
	CONSTRAINT "promotions_ministry_key" UNIQUE("ministry_id","id")
);
--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_event_room_fk" FOREIGN KEY ("event_id","room_id","ministry_id") REFERENCES "public"."event_rooms"("event_id","room_id","ministry_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_event_id_fk" FOREIGN KEY ("ministry_id","event_id") REFERENCES "public"."events"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_check_in_id_fk" FOREIGN KEY ("ministry_id","check_in_id") REFERENCES "public"."check_ins"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_notes" ADD CONSTRAINT "attendance_notes_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_notes" ADD CONSTRAINT "attendance_notes_event_id_fk" FOREIGN KEY ("ministry_id","event_id") REFERENCES "public"."events"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_notes" ADD CONSTRAINT "attendance_notes_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_notes" ADD CONSTRAINT "attendance_notes_room_id_fk" FOREIGN KEY ("ministry_id","room_id") REFERENCES "public"."rooms"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_notes" ADD CONSTRAINT "attendance_notes_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_event_id_fk" FOREIGN KEY ("ministry_id","event_id") REFERENCES "public"."events"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_kiosk_tags" ADD CONSTRAINT "event_kiosk_tags_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_kiosk_tags" ADD CONSTRAINT "event_kiosk_tags_event_id_fk" FOREIGN KEY ("ministry_id","event_id") REFERENCES "public"."events"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_kiosk_tags" ADD CONSTRAINT "event_kiosk_tags_tag_id_fk" FOREIGN KEY ("ministry_id","tag_id") REFERENCES "public"."tags"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_rooms" ADD CONSTRAINT "event_rooms_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_rooms" ADD CONSTRAINT "event_rooms_event_id_fk" FOREIGN KEY ("ministry_id","event_id") REFERENCES "public"."events"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_rooms" ADD CONSTRAINT "event_rooms_room_id_fk" FOREIGN KEY ("ministry_id","room_id") REFERENCES "public"."rooms"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_event_type_id_fk" FOREIGN KEY ("ministry_id","event_type_id") REFERENCES "public"."event_types"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_entries" ADD CONSTRAINT "directory_entries_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_revisions" ADD CONSTRAINT "directory_revisions_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_changes" ADD CONSTRAINT "care_changes_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_changes" ADD CONSTRAINT "care_changes_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_changes" ADD CONSTRAINT "care_changes_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_people" ADD CONSTRAINT "merged_people_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_people" ADD CONSTRAINT "merged_people_kept_id_fk" FOREIGN KEY ("ministry_id","kept_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_family_id_fk" FOREIGN KEY ("ministry_id","family_id") REFERENCES "public"."families"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_portal_member_id_fk" FOREIGN KEY ("ministry_id","portal_member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_tag_id_fk" FOREIGN KEY ("ministry_id","tag_id") REFERENCES "public"."tags"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_adults" ADD CONSTRAINT "pickup_adults_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_adults" ADD CONSTRAINT "pickup_adults_kid_id_fk" FOREIGN KEY ("ministry_id","kid_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_adults" ADD CONSTRAINT "pickup_adults_parent_id_fk" FOREIGN KEY ("ministry_id","parent_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_group_id_fk" FOREIGN KEY ("ministry_id","group_id") REFERENCES "public"."groups"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_item_id_fk" FOREIGN KEY ("ministry_id","item_id") REFERENCES "public"."checklist_items"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_updated_by_fk" FOREIGN KEY ("ministry_id","updated_by") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_fk" FOREIGN KEY ("ministry_id","group_id") REFERENCES "public"."groups"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replays" ADD CONSTRAINT "replays_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosk_codes" ADD CONSTRAINT "kiosk_codes_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosk_codes" ADD CONSTRAINT "kiosk_codes_kiosk_id_fk" FOREIGN KEY ("ministry_id","kiosk_id") REFERENCES "public"."kiosks"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosks" ADD CONSTRAINT "kiosks_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stray_check_ins" ADD CONSTRAINT "stray_check_ins_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stray_check_ins" ADD CONSTRAINT "stray_check_ins_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_kid_id_fk" FOREIGN KEY ("ministry_id","kid_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_withdrawals" ADD CONSTRAINT "moment_withdrawals_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_kid_id_fk" FOREIGN KEY ("ministry_id","kid_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_author_id_fk" FOREIGN KEY ("ministry_id","author_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_family_id_fk" FOREIGN KEY ("ministry_id","family_id") REFERENCES "public"."families"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_recipients" ADD CONSTRAINT "announcement_recipients_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_recipients" ADD CONSTRAINT "announcement_recipients_announcement_id_fk" FOREIGN KEY ("ministry_id","announcement_id") REFERENCES "public"."announcements"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_recipients" ADD CONSTRAINT "announcement_recipients_parent_id_fk" FOREIGN KEY ("ministry_id","parent_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_fk" FOREIGN KEY ("ministry_id","author_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_mail_opt_outs" ADD CONSTRAINT "notice_mail_opt_outs_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_mail_opt_outs" ADD CONSTRAINT "notice_mail_opt_outs_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_messages" ADD CONSTRAINT "portal_messages_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_messages" ADD CONSTRAINT "portal_messages_parent_id_fk" FOREIGN KEY ("ministry_id","parent_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_messages" ADD CONSTRAINT "portal_messages_sender_id_fk" FOREIGN KEY ("ministry_id","sender_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_types" ADD CONSTRAINT "event_types_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_tags" ADD CONSTRAINT "room_tags_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_tags" ADD CONSTRAINT "room_tags_room_id_fk" FOREIGN KEY ("ministry_id","room_id") REFERENCES "public"."rooms"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_tags" ADD CONSTRAINT "room_tags_tag_id_fk" FOREIGN KEY ("ministry_id","tag_id") REFERENCES "public"."tags"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_kids" ADD CONSTRAINT "text_kids_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_kids" ADD CONSTRAINT "text_kids_text_id_fk" FOREIGN KEY ("ministry_id","text_id") REFERENCES "public"."texts"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_kids" ADD CONSTRAINT "text_kids_kid_id_fk" FOREIGN KEY ("ministry_id","kid_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_templates" ADD CONSTRAINT "text_templates_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_sender_id_fk" FOREIGN KEY ("ministry_id","sender_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_parent_id_fk" FOREIGN KEY ("ministry_id","parent_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "distinct_pairs" ADD CONSTRAINT "distinct_pairs_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "distinct_pairs" ADD CONSTRAINT "distinct_pairs_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "distinct_pairs" ADD CONSTRAINT "distinct_pairs_other_id_fk" FOREIGN KEY ("ministry_id","other_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_moves" ADD CONSTRAINT "grade_moves_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_moves" ADD CONSTRAINT "grade_moves_promotion_id_fk" FOREIGN KEY ("ministry_id","promotion_id") REFERENCES "public"."promotions"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_moves" ADD CONSTRAINT "grade_moves_person_id_fk" FOREIGN KEY ("ministry_id","person_id") REFERENCES "public"."people"("ministry_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_ministry_id_ministries_id_fk" FOREIGN KEY ("ministry_id") REFERENCES "public"."ministries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_member_id_fk" FOREIGN KEY ("ministry_id","member_id") REFERENCES "public"."members"("ministry_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attendance_by_person" ON "attendance" USING btree ("person_id","event_id");--> statement-breakpoint
CREATE INDEX "attendance_by_check_in" ON "attendance" USING btree ("check_in_id");--> statement-breakpoint
CREATE INDEX "attendance_notes_by_person" ON "attendance_notes" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sessions_by_email" ON "sessions" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_email" ON "sign_in_codes" USING btree ("email","id");--> statement-breakpoint
CREATE INDEX "events_by_start" ON "events" USING btree ("ministry_id","starts_at");--> statement-breakpoint
CREATE INDEX "events_by_type" ON "events" USING btree ("event_type_id","starts_at");--> statement-breakpoint
CREATE INDEX "directory_by_name" ON "directory_entries" USING btree ("ministry_id","sort_key","family_id");--> statement-breakpoint
CREATE INDEX "directory_by_text" ON "directory_entries" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "directory_by_revision" ON "directory_revisions" USING btree ("ministry_id","revision");--> statement-breakpoint
CREATE INDEX "care_changes_by_person" ON "care_changes" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "merged_people_by_kept" ON "merged_people" USING btree ("kept_id");--> statement-breakpoint
CREATE INDEX "people_by_family" ON "people" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "person_tags_by_tag" ON "person_tags" USING btree ("tag_id");--> statement-breakpoint
CREATE INDEX "pickup_adults_by_kid" ON "pickup_adults" USING btree ("kid_id");--> statement-breakpoint
CREATE INDEX "pickup_adults_by_parent" ON "pickup_adults" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "checklist_items_by_group" ON "checklist_items" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "checklist_ticks_by_person" ON "checklist_ticks" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "group_members_by_person" ON "group_members" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "replays_by_age" ON "replays" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "stray_check_ins_by_person" ON "stray_check_ins" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "moments_by_date" ON "moments" USING btree ("ministry_id","happened_on","created_at","id");--> statement-breakpoint
CREATE INDEX "moments_by_kid" ON "moments" USING btree ("kid_id","happened_on","created_at","id");--> statement-breakpoint
CREATE INDEX "moments_by_author" ON "moments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moments_by_text" ON "moments" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "announcement_recipients_by_parent" ON "announcement_recipients" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "announcements_by_time" ON "announcements" USING btree ("ministry_id","sent_at");--> statement-breakpoint
CREATE INDEX "portal_messages_by_thread" ON "portal_messages" USING btree ("parent_id","position");--> statement-breakpoint
CREATE INDEX "portal_messages_by_position" ON "portal_messages" USING btree ("ministry_id","position");--> statement-breakpoint
CREATE INDEX "portal_messages_by_sender" ON "portal_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "portal_messages_unread" ON "portal_messages" USING btree ("ministry_id","parent_id") WHERE "portal_messages"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "tags_name_key" ON "tags" USING btree ("ministry_id",lower("name"));--> statement-breakpoint
CREATE INDEX "text_kids_by_kid" ON "text_kids" USING btree ("kid_id");--> statement-breakpoint
CREATE INDEX "texts_by_parent" ON "texts" USING btree ("parent_id","at");--> statement-breakpoint
CREATE INDEX "texts_by_run" ON "texts" USING btree ("ministry_id","run_id","at");--> statement-breakpoint
CREATE INDEX "texts_by_time" ON "texts" USING btree ("ministry_id","at","run_id");--> statement-breakpoint
CREATE INDEX "distinct_pairs_by_other" ON "distinct_pairs" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "grade_moves_by_person" ON "grade_moves" USING btree ("person_id");