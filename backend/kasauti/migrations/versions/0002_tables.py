"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_answers",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("time_spent_sec", sa.Integer(), nullable=False),
        sa.Column("choice", sa.SmallInteger(), nullable=True),
        sa.Column("marked", sa.Boolean(), nullable=False),
        sa.Column("numeric_value", sa.Numeric(), nullable=True),
        sa.PrimaryKeyConstraint("attempt_id", "question_id", name=op.f("pk_attempt_answers")),
    )
    op.create_index(
        op.f("ix_attempt_answers_exam_paper_id"), "attempt_answers", ["exam_paper_id"], unique=False
    )
    op.create_table(
        "attempt_results",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("score_numerator", sa.Integer(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("wrong_count", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("percentile", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("prize_inr", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("attempt_id", name=op.f("pk_attempt_results")),
    )
    op.create_index(
        op.f("ix_attempt_results_exam_paper_id_rank_attempt_id"),
        "attempt_results",
        ["exam_paper_id", "rank", "attempt_id"],
        unique=False,
    )
    op.create_index(op.f("ix_attempt_results_user_id"), "attempt_results", ["user_id"], unique=False)
    op.create_table(
        "one_time_codes",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "withdrawal", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address", "purpose", name=op.f("pk_one_time_codes")),
    )
    op.create_index(op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_resets_at"), "rate_limit_counters", ["resets_at"], unique=False
    )
    op.create_table(
        "scholarship_offers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("institution", sa.Text(), nullable=False),
        sa.Column("benefit", sa.Text(), nullable=False),
        sa.Column("benefit_hi", sa.Text(), nullable=True),
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("min_percentile", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("min_tests", sa.Integer(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("awarded_count", sa.Integer(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("awarded_count <= seats", name=op.f("ck_scholarship_offers_awards_within_seats")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scholarship_offers")),
    )
    op.create_index(
        op.f("ix_scholarship_offers_exam_closes_at"),
        "scholarship_offers",
        ["exam", "closes_at"],
        unique=False,
    )
    op.create_table(
        "subject_results",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("score_numerator", sa.Integer(), nullable=False),
        sa.Column("percentile", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("attempt_id", "subject", name=op.f("pk_subject_results")),
    )
    op.create_index(
        op.f("ix_subject_results_exam_paper_id"), "subject_results", ["exam_paper_id"], unique=False
    )
    op.create_table(
        "user_presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "process_id", name=op.f("pk_user_presences")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "target_exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("interests", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=32),
            server_default="en",
            nullable=False,
        ),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("credentials", sa.Text(), nullable=True),
        sa.Column("biography", sa.Text(), nullable=True),
        sa.Column("is_on_leaderboards", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("are_results_public", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "muted_notification_categories", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        "ix_users_display_name_trigram",
        "users",
        ["display_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_staff", "users", ["created_at"], unique=False, postgresql_where=sa.text("roles <> '{}'")
    )
    op.create_index(
        op.f("ix_users_target_exam_language_created_at"),
        "users",
        ["target_exam", "language", "created_at"],
        unique=False,
    )
    op.create_table(
        "yearly_winnings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("financial_year", sa.Integer(), nullable=False),
        sa.Column("prize_count", sa.Integer(), nullable=False),
        sa.Column("prizes_inr", sa.BigInteger(), nullable=False),
        sa.Column("largest_prize_inr", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "financial_year", name=op.f("pk_yearly_winnings")),
    )
    op.create_index(
        op.f("ix_yearly_winnings_financial_year_prizes_inr_user_id"),
        "yearly_winnings",
        ["financial_year", "prizes_inr", "user_id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_action"), "audit_entries", ["action"], unique=False)
    op.create_index(op.f("ix_audit_entries_actor_id_id"), "audit_entries", ["actor_id", "id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "chats",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=False),
        sa.Column("second_user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("first_user_id < second_user_id", name=op.f("ck_chats_users_in_order")),
        sa.ForeignKeyConstraint(["first_user_id"], ["users.id"], name=op.f("fk_chats_first_user_id")),
        sa.ForeignKeyConstraint(["second_user_id"], ["users.id"], name=op.f("fk_chats_second_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chats")),
        sa.UniqueConstraint(
            "first_user_id", "second_user_id", name=op.f("uq_chats_first_user_id_second_user_id")
        ),
    )
    op.create_table(
        "contribution_votes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contribution_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contribution_votes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "contribution_id", name=op.f("pk_contribution_votes")),
    )
    op.create_table(
        "exam_papers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_hi", sa.Text(), nullable=True),
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "preset",
            sa.Enum(
                "jee_main", "neet", "upsc_gs", "upsc_csat", name="presetname", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "stored_state",
            sa.Enum(
                "draft",
                "scheduled",
                "live",
                "closed",
                "evaluated",
                "published",
                "cancelled",
                name="exampaperstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("results_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fee_inr", sa.Integer(), nullable=False),
        sa.Column("correct_numerator", sa.Integer(), nullable=False),
        sa.Column("wrong_numerator", sa.Integer(), nullable=False),
        sa.Column("marks_denominator", sa.Integer(), nullable=False),
        sa.Column("prize_bands", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_full_syllabus", sa.Boolean(), nullable=False),
        sa.Column("is_shuffled", sa.Boolean(), nullable=False),
        sa.Column("is_results_held", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_frozen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("subjects", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "correct_numerator > 0 AND wrong_numerator <= 0 AND marks_denominator > 0",
            name=op.f("ck_exam_papers_marks_signs"),
        ),
        sa.CheckConstraint("fee_inr >= 0", name=op.f("ck_exam_papers_fee_not_negative")),
        sa.CheckConstraint(
            "start_at < end_at AND end_at <= results_at", name=op.f("ck_exam_papers_times_in_order")
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_exam_papers_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exam_papers")),
    )
    op.create_index(op.f("ix_exam_papers_exam_end_at"), "exam_papers", ["exam", "end_at"], unique=False)
    op.create_index(op.f("ix_exam_papers_start_at_id"), "exam_papers", ["start_at", "id"], unique=False)
    op.create_index(op.f("ix_exam_papers_stored_state"), "exam_papers", ["stored_state"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "test_cancelled",
                "test_rescheduled",
                "result_published",
                "challenge_resolved",
                "prize_credited",
                "payment_refunded",
                "withdrawal_updated",
                "scholarship_decided",
                "connection_requested",
                "connection_accepted",
                "post_commented",
                "question_answered",
                "answer_accepted",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payout_batches",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_exported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_payout_batches_created_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_batches")),
    )
    op.create_table(
        "question_imports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_content", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "ready",
                "needs_input",
                "invalid",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("analysis", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("processed_row_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("committed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("committed_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_question_imports_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_question_imports")),
    )
    op.create_index(op.f("ix_question_imports_author_id"), "question_imports", ["author_id"], unique=False)
    op.create_index(op.f("ix_question_imports_created_at"), "question_imports", ["created_at"], unique=False)
    op.create_index(op.f("ix_question_imports_status"), "question_imports", ["status"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("single", "numeric", name="questiontype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "medium", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("source", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("solution", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("correct_index", sa.SmallInteger(), nullable=True),
        sa.Column("numeric_min", sa.Numeric(), nullable=True),
        sa.Column("numeric_max", sa.Numeric(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "in_review",
                "changes_requested",
                "approved",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_editor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "CASE type WHEN 'single' THEN coalesce(correct_index BETWEEN 0 AND 3, false) ELSE coalesce(numeric_min <= numeric_max, false) END",
            name=op.f("ck_questions_has_key"),
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_questions_author_id")),
        sa.ForeignKeyConstraint(["last_editor_id"], ["users.id"], name=op.f("fk_questions_last_editor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("number", name=op.f("uq_questions_number")),
    )
    op.create_index(op.f("ix_questions_author_id"), "questions", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_questions_exam_subject_topic"), "questions", ["exam", "subject", "topic"], unique=False
    )
    op.create_index(
        "ix_questions_excerpt_trigram",
        "questions",
        ["excerpt"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"excerpt": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_questions_fingerprint"), "questions", ["fingerprint"], unique=False)
    op.create_index(
        "ix_questions_search_text_trigram",
        "questions",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_questions_status_number"), "questions", ["status", "number"], unique=False)
    op.create_table(
        "saved_destinations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "dest_type",
            sa.Enum("bank", "mobile_wallet", name="destinationtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_destination", sa.LargeBinary(), nullable=False),
        sa.Column("destination_fingerprint", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_destinations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_destinations")),
        sa.UniqueConstraint(
            "user_id",
            "destination_fingerprint",
            name=op.f("uq_saved_destinations_user_id_destination_fingerprint"),
        ),
    )
    op.create_table(
        "scholarship_applications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("applied", "awarded", "declined", name="applicationstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("best_percentile", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("average_percentile", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("test_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["scholarship_offers.id"], name=op.f("fk_scholarship_applications_offer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scholarship_applications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scholarship_applications")),
        sa.UniqueConstraint("user_id", "offer_id", name=op.f("uq_scholarship_applications_user_id_offer_id")),
    )
    op.create_index(
        "ix_scholarship_applications_ranking",
        "scholarship_applications",
        ["offer_id", "best_percentile", "average_percentile", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_scholarship_applications_status_offer_id"),
        "scholarship_applications",
        ["status", "offer_id"],
        unique=False,
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_created_at"), "uploads", ["created_at"], unique=False)
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(
        op.f("ix_user_blocks_blocked_id_blocker_id"),
        "user_blocks",
        ["blocked_id", "blocker_id"],
        unique=False,
    )
    op.create_table(
        "user_connections",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("requested", "accepted", name="connectionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_user_connections_distinct_users")),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_user_connections_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_user_connections_to_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_connections")),
    )
    op.create_index(
        op.f("ix_user_connections_from_id_to_id"), "user_connections", ["from_id", "to_id"], unique=False
    )
    op.create_index(
        op.f("ix_user_connections_to_id_from_id"), "user_connections", ["to_id", "from_id"], unique=False
    )
    op.create_index(
        "uq_user_connections_pair",
        "user_connections",
        [sa.literal_column("LEAST(from_id, to_id)"), sa.literal_column("GREATEST(from_id, to_id)")],
        unique=True,
    )
    op.create_table(
        "user_suspensions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["editor_id"], ["users.id"], name=op.f("fk_user_suspensions_editor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_suspensions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_user_suspensions")),
    )
    op.create_index(
        op.f("ix_user_suspensions_created_at_user_id"),
        "user_suspensions",
        ["created_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance_inr", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance_inr >= 0", name=op.f("ck_wallets_non_negative_balance")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "announcements",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("text_hi", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_announcements_author_id")),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_announcements_exam_paper_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", "number", name=op.f("pk_announcements")),
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "in_progress",
                "submitted",
                "auto_submitted",
                "evaluated",
                name="attemptstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("device_change_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("sequence_base", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("background_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("background_sec", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_attempts_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_attempts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint("user_id", "exam_paper_id", name=op.f("uq_attempts_user_id_exam_paper_id")),
    )
    op.create_index(op.f("ix_attempts_exam_paper_id"), "attempts", ["exam_paper_id"], unique=False)
    op.create_index(
        "ix_attempts_in_progress",
        "attempts",
        ["exam_paper_id"],
        unique=False,
        postgresql_where=sa.text("state = 'in_progress'"),
    )
    op.create_table(
        "chat_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("other_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_message_id", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_chat_members_chat_id")),
        sa.ForeignKeyConstraint(["other_id"], ["users.id"], name=op.f("fk_chat_members_other_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", "chat_id", name=op.f("pk_chat_members")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("previous_id", sa.BigInteger(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_chat_messages_chat_id")),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_chat_messages_image_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "sender_id", "chat_id", "client_id", name=op.f("uq_chat_messages_sender_id_chat_id_client_id")
        ),
    )
    op.create_index(op.f("ix_chat_messages_chat_id_id"), "chat_messages", ["chat_id", "id"], unique=False)
    op.create_index(
        op.f("ix_chat_messages_image_id"),
        "chat_messages",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index("ix_chat_messages_unread", "chat_messages", ["chat_id", "sender_id", "id"], unique=False)
    op.create_table(
        "forum_questions",
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("rich_title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=True),
        sa.Column("test_question_id", sa.Uuid(), nullable=True),
        sa.Column("answer_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("has_expert_answer", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_solved", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("accepted_answer_text", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('hindi', translate(normalize(title, NFD), chr(2305) || chr(2364), chr(2306))), 'A') || setweight(to_tsvector('hindi', translate(normalize(plain_text, NFD), chr(2305) || chr(2364), chr(2306))), 'B') || setweight(to_tsvector('hindi', translate(normalize(accepted_answer_text, NFD), chr(2305) || chr(2364), chr(2306))), 'C')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("vote_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_forum_questions_author_id")),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_forum_questions_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_forum_questions_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_questions")),
        sa.UniqueConstraint("number", name=op.f("uq_forum_questions_number")),
    )
    op.create_index(
        op.f("ix_forum_questions_author_id_number"), "forum_questions", ["author_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_forum_questions_exam_number"), "forum_questions", ["exam", "number"], unique=False
    )
    op.create_index(
        op.f("ix_forum_questions_exam_subject_number"),
        "forum_questions",
        ["exam", "subject", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_questions_exam_subject_vote_count_number"),
        "forum_questions",
        ["exam", "subject", "vote_count", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_questions_exam_vote_count_number"),
        "forum_questions",
        ["exam", "vote_count", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_questions_image_id"),
        "forum_questions",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_forum_questions_search_vector"),
        "forum_questions",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_forum_questions_test_question_id"),
        "forum_questions",
        ["test_question_id"],
        unique=False,
        postgresql_where=sa.text("test_question_id IS NOT NULL"),
    )
    op.create_index(
        "ix_forum_questions_unanswered",
        "forum_questions",
        ["exam", "number"],
        unique=False,
        postgresql_where=sa.text("answer_count = 0"),
    )
    op.create_table(
        "frozen_questions",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("single", "numeric", name="questiontype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("solution", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("accepted_choices", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("numeric_min", sa.Numeric(), nullable=True),
        sa.Column("numeric_max", sa.Numeric(), nullable=True),
        sa.Column("is_voided", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_frozen_questions_author_id")),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_frozen_questions_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_frozen_questions_question_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", "question_id", name=op.f("pk_frozen_questions")),
    )
    op.create_index(op.f("ix_frozen_questions_author_id"), "frozen_questions", ["author_id"], unique=False)
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "question",
                "answer",
                "message",
                "profile",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "hidden", "dismissed", name="casestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_moderation_cases_author_id")),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_moderation_cases_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
        sa.UniqueConstraint(
            "target_type", "target_id", name=op.f("uq_moderation_cases_target_type_target_id")
        ),
    )
    op.create_index(op.f("ix_moderation_cases_author_id"), "moderation_cases", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_moderation_cases_image_id"),
        "moderation_cases",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_moderation_cases_status_status_changed_at_id"),
        "moderation_cases",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "paper_calibrations",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("slopes", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("intercepts", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_paper_calibrations_exam_paper_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", name=op.f("pk_paper_calibrations")),
    )
    op.create_table(
        "paper_evaluations",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("evaluated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("participant_count", sa.Integer(), nullable=False),
        sa.Column("score_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_statistics", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_paper_evaluations_exam_paper_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", name=op.f("pk_paper_evaluations")),
    )
    op.create_index(
        "ix_paper_evaluations_statistics_due",
        "paper_evaluations",
        ["evaluated_at"],
        unique=False,
        postgresql_where=sa.text("NOT has_statistics"),
    )
    op.create_table(
        "paper_questions",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_paper_questions_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_paper_questions_question_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", "question_id", name=op.f("pk_paper_questions")),
    )
    op.create_index(op.f("ix_paper_questions_question_id"), "paper_questions", ["question_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_hi", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("card", "wallet", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount_inr", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "declined",
                "cancelled",
                name="chargestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("gateway_reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status <> 'pending' OR next_check_at IS NOT NULL", name=op.f("ck_payments_pending_is_scheduled")
        ),
        sa.CheckConstraint("amount_inr > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_payments_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_created_at_id"), "payments", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_payments_exam_paper_id"), "payments", ["exam_paper_id"], unique=False)
    op.create_index(op.f("ix_payments_gateway_reference"), "payments", ["gateway_reference"], unique=False)
    op.create_index(
        op.f("ix_payments_method_created_at_id"), "payments", ["method", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_next_check_at"),
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_status_created_at_id"), "payments", ["status", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_user_id_created_at_id"), "payments", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column(
            "kind",
            sa.Enum("post", "resource", "curated", name="postkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "exam",
            sa.Enum("JEE", "NEET", "UPSC", name="targetexam", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language", sa.Enum("en", "hi", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column("subject", sa.Text(), server_default="", nullable=False),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('hindi', translate(normalize(plain_text, NFD), chr(2305) || chr(2364), chr(2306)))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("vote_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_posts_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("number", name=op.f("uq_posts_number")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_number"),
        "posts",
        ["author_id", "created_at", "number"],
        unique=False,
        postgresql_where=sa.text("kind <> 'curated' AND hidden_at IS NULL AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_posts_curated", "posts", ["number"], unique=False, postgresql_where=sa.text("kind = 'curated'")
    )
    op.create_index(
        op.f("ix_posts_image_id"),
        "posts",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_resource_segment",
        "posts",
        ["exam", "language", "subject", "created_at", "number"],
        unique=False,
        postgresql_where=sa.text("kind = 'resource' AND hidden_at IS NULL AND deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_posts_search_vector"), "posts", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_posts_segment",
        "posts",
        ["exam", "language", "subject", "created_at", "number"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NULL AND deleted_at IS NULL"),
    )
    op.create_table(
        "question_import_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("draft", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("solution", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("warnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["question_imports.id"],
            name=op.f("fk_question_import_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "row_number", name=op.f("pk_question_import_rows")),
    )
    op.create_table(
        "question_reviews",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum(
                "in_review",
                "changes_requested",
                "approved",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_question_reviews_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_question_reviews_reviewer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_question_reviews")),
    )
    op.create_index(
        op.f("ix_question_reviews_question_id"), "question_reviews", ["question_id"], unique=False
    )
    op.create_table(
        "question_revisions",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("draft", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["editor_id"], ["users.id"], name=op.f("fk_question_revisions_editor_id")),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_question_revisions_question_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("question_id", "revision", name=op.f("pk_question_revisions")),
    )
    op.create_table(
        "registration_counters",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("registered_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_registration_counters_exam_paper_id")
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", name=op.f("pk_registration_counters")),
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "prize", "fee", "withdrawal", "reversal", name="transactiontype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount_inr", sa.Integer(), nullable=False),
        sa.Column("reference_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("description_hi", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "type IN ('prize', 'reversal') AND amount_inr > 0 OR type IN ('fee', 'withdrawal') AND amount_inr < 0",
            name=op.f("ck_wallet_transactions_sign_matches_type"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["wallets.user_id"], name=op.f("fk_wallet_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
        sa.UniqueConstraint("type", "reference_id", name=op.f("uq_wallet_transactions_type_reference_id")),
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"),
        "wallet_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_include=["type", "amount_inr"],
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("amount_inr", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "paid",
                "rejected",
                "cancelled",
                "returned",
                name="withdrawalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("is_closing_account", sa.Boolean(), nullable=False),
        sa.Column("reissued_by_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("bank_reference", sa.Text(), nullable=True),
        sa.Column("batch_id", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "dest_type",
            sa.Enum("bank", "mobile_wallet", name="destinationtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_destination", sa.LargeBinary(), nullable=False),
        sa.Column("destination_fingerprint", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint(
            "(status IN ('rejected', 'returned')) = (reason IS NOT NULL)", name=op.f("ck_withdrawals_reason")
        ),
        sa.CheckConstraint(
            "batch_id IS NULL OR status IN ('approved', 'paid', 'returned')",
            name=op.f("ck_withdrawals_batch_status"),
        ),
        sa.CheckConstraint(
            "status <> 'paid' OR bank_reference IS NOT NULL",
            name=op.f("ck_withdrawals_paid_has_bank_reference"),
        ),
        sa.CheckConstraint("amount_inr > 0", name=op.f("ck_withdrawals_positive_amount")),
        sa.ForeignKeyConstraint(["batch_id"], ["payout_batches.id"], name=op.f("fk_withdrawals_batch_id")),
        sa.ForeignKeyConstraint(["reissued_by_id"], ["users.id"], name=op.f("fk_withdrawals_reissued_by_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
        sa.UniqueConstraint("number", name=op.f("uq_withdrawals_number")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_withdrawals_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_withdrawals_batch_id_number"),
        "withdrawals",
        ["batch_id", "number"],
        unique=False,
        postgresql_include=["status", "amount_inr"],
    )
    op.create_index(
        op.f("ix_withdrawals_destination_fingerprint_user_id"),
        "withdrawals",
        ["destination_fingerprint", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_withdrawals_status_number"), "withdrawals", ["status", "number"], unique=False)
    op.create_index(op.f("ix_withdrawals_user_id_number"), "withdrawals", ["user_id", "number"], unique=False)
    op.create_index(
        "uq_withdrawals_pending",
        "withdrawals",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "abuse_reports",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "inappropriate",
                "cheating",
                "misleading",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["case_id"], ["moderation_cases.id"], name=op.f("fk_abuse_reports_case_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_abuse_reports_reporter_id")),
        sa.PrimaryKeyConstraint("case_id", "reporter_id", name=op.f("pk_abuse_reports")),
    )
    op.create_table(
        "forum_answers",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("vote_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_forum_answers_author_id")),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_forum_answers_image_id")),
        sa.ForeignKeyConstraint(
            ["question_id"], ["forum_questions.id"], name=op.f("fk_forum_answers_question_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_answers")),
        sa.UniqueConstraint("number", name=op.f("uq_forum_answers_number")),
    )
    op.create_index(
        op.f("ix_forum_answers_image_id"),
        "forum_answers",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_forum_answers_question_id"), "forum_answers", ["question_id"], unique=False)
    op.create_index(
        "uq_forum_answers_accepted",
        "forum_answers",
        ["question_id"],
        unique=True,
        postgresql_where=sa.text("is_accepted"),
    )
    op.create_table(
        "key_challenges",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "accepted", "rejected", name="challengestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], name=op.f("fk_key_challenges_attempt_id")),
        sa.ForeignKeyConstraint(
            ["exam_paper_id", "question_id"],
            ["frozen_questions.exam_paper_id", "frozen_questions.question_id"],
            name=op.f("fk_key_challenges_exam_paper_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_key_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_key_challenges")),
        sa.UniqueConstraint(
            "attempt_id", "question_id", name=op.f("uq_key_challenges_attempt_id_question_id")
        ),
    )
    op.create_index(
        op.f("ix_key_challenges_exam_paper_id_question_id_created_at"),
        "key_challenges",
        ["exam_paper_id", "question_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_key_challenges_open",
        "key_challenges",
        ["exam_paper_id", "question_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "key_corrections",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("previous_key", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("corrected_key", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_key_corrections_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["exam_paper_id", "question_id"],
            ["frozen_questions.exam_paper_id", "frozen_questions.question_id"],
            name=op.f("fk_key_corrections_exam_paper_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_key_corrections")),
    )
    op.create_index(
        op.f("ix_key_corrections_exam_paper_id_question_id"),
        "key_corrections",
        ["exam_paper_id", "question_id"],
        unique=False,
    )
    op.create_table(
        "performance_reports",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language", sa.Enum("en", "hi", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating", "ready", "failed", name="performancereportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.CheckConstraint(
            "(status = 'ready') = (content IS NOT NULL)",
            name=op.f("ck_performance_reports_content_when_ready"),
        ),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_performance_reports_attempt_id")
        ),
        sa.PrimaryKeyConstraint("attempt_id", "language", name=op.f("pk_performance_reports")),
    )
    op.create_index(
        "ix_performance_reports_due",
        "performance_reports",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'generating'"),
    )
    op.create_table(
        "post_comments",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("vote_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_post_comments_author_id")),
        sa.ForeignKeyConstraint(["image_id"], ["uploads.id"], name=op.f("fk_post_comments_image_id")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_comments_post_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_comments")),
        sa.UniqueConstraint("number", name=op.f("uq_post_comments_number")),
    )
    op.create_index(
        op.f("ix_post_comments_image_id"),
        "post_comments",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_post_comments_post_id_number"), "post_comments", ["post_id", "number"], unique=False
    )
    op.create_table(
        "question_bookmarks",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_question_bookmarks_attempt_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_question_bookmarks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_question_bookmarks")),
        sa.UniqueConstraint(
            "attempt_id", "question_id", name=op.f("uq_question_bookmarks_attempt_id_question_id")
        ),
    )
    op.create_index(
        op.f("ix_question_bookmarks_user_id_id"), "question_bookmarks", ["user_id", "id"], unique=False
    )
    op.create_table(
        "question_statistics",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("wrong_count", sa.Integer(), nullable=False),
        sa.Column("choice_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("upper_choice_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("discrimination", sa.Double(), nullable=False),
        sa.Column("median_time_sec", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"],
            ["paper_evaluations.exam_paper_id"],
            name=op.f("fk_question_statistics_exam_paper_id"),
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", "question_id", name=op.f("pk_question_statistics")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_inr", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "test_cancelled",
                "late_payment",
                "duplicate_payment",
                name="refundreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", "retried", name="refundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("gateway_reference", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (next_check_at IS NOT NULL)", name=op.f("ck_refunds_pending_is_scheduled")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_created_at_id"), "refunds", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_refunds_next_check_at"),
        "refunds",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_refunds_status_created_at_id"),
        "refunds",
        ["status", "created_at", "id"],
        unique=False,
        postgresql_include=["amount_inr"],
    )
    op.create_index(
        "uq_refunds_payment_id",
        "refunds",
        ["payment_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'retried'"),
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "registered",
                "expired",
                "refunded",
                name="registrationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"], ["exam_papers.id"], name=op.f("fk_registrations_exam_paper_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_registrations_payment_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_registrations_payment_id")),
        sa.UniqueConstraint("user_id", "exam_paper_id", name=op.f("uq_registrations_user_id_exam_paper_id")),
    )
    op.create_index(
        op.f("ix_registrations_exam_paper_id_status"),
        "registrations",
        ["exam_paper_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registrations_expires_at"),
        "registrations",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "saved_posts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_saved_posts_post_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_posts_user_id")),
        sa.PrimaryKeyConstraint("user_id", "post_id", name=op.f("pk_saved_posts")),
    )
    op.create_index(
        op.f("ix_saved_posts_user_id_created_at_post_id"),
        "saved_posts",
        ["user_id", "created_at", "post_id"],
        unique=False,
    )
    op.create_table(
        "subject_statistics",
        sa.Column("exam_paper_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("mean_score", sa.Double(), nullable=False),
        sa.Column("top_mean_score", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_paper_id"],
            ["paper_evaluations.exam_paper_id"],
            name=op.f("fk_subject_statistics_exam_paper_id"),
        ),
        sa.PrimaryKeyConstraint("exam_paper_id", "subject", name=op.f("pk_subject_statistics")),
    )
