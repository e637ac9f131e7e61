"""Create accounts and campaigns"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # A trusted extension: the owner of the database can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "area_polygon",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("door_target", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "open", "closed", name="campaignstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(op.f("ix_campaigns_starts_on_id"), "campaigns", ["starts_on", "id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "subject_kind",
            sa.Enum(
                "post",
                "event",
                "campaign",
                "team",
                "team_logs",
                name="subjectkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("lock_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("volunteer", "organizer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("notify_news", sa.Boolean(), nullable=False),
        sa.Column("notify_events", sa.Boolean(), nullable=False),
        sa.Column("notify_team", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_display_name_id"), "users", ["display_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_display_name_email"),
        "users",
        ["display_name", "email"],
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.create_table(
        "campaign_signups",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("signed_up_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_campaign_signups_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_campaign_signups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("campaign_id", "user_id", name=op.f("pk_campaign_signups")),
    )
    op.create_index(
        op.f("ix_campaign_signups_user_id"), "campaign_signups", ["user_id"], unique=False
    )
    op.create_table(
        "inbox_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_inbox_entries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "notification_id", name=op.f("pk_inbox_entries")),
    )
    op.create_index(
        op.f("ix_inbox_entries_notification_id"), "inbox_entries", ["notification_id"], unique=False
    )
    op.create_table(
        "streets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("door_total", sa.Integer(), nullable=False),
        sa.Column("doors_knocked", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "doors_knocked BETWEEN 0 AND door_total", name=op.f("ck_streets_doors_knocked_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_streets_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streets")),
        sa.UniqueConstraint(
            "campaign_id", "name_key", name=op.f("uq_streets_campaign_id_name_key")
        ),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("meet_place", sa.Text(), nullable=False),
        sa.Column("meet_lat", sa.Double(), nullable=False),
        sa.Column("meet_lng", sa.Double(), nullable=False),
        sa.Column("meet_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_teams_campaign_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_index(op.f("ix_teams_campaign_id"), "teams", ["campaign_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("street_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("door_count", sa.Integer(), nullable=False),
        sa.Column("doors_knocked", sa.Integer(), nullable=False),
        sa.Column(
            "mark",
            sa.Enum("started", "done", name="leadmark", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "access_status",
            sa.Enum(
                "locked_entrance",
                "do_not_return",
                "vacant",
                name="accessstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum("todo", "started", "done", name="buildingstatus", native_enum=False, length=32),
            sa.Computed(
                "CASE WHEN doors_knocked = door_count OR mark = 'done' THEN 'done' "
                "WHEN doors_knocked > 0 OR mark = 'started' THEN 'started' ELSE 'todo' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("door_count > 0", name=op.f("ck_buildings_door_count_positive")),
        sa.CheckConstraint(
            "doors_knocked BETWEEN 0 AND door_count",
            name=op.f("ck_buildings_doors_knocked_in_range"),
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_buildings_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["street_id"], ["streets.id"], name=op.f("fk_buildings_street_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_buildings_team_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buildings")),
    )
    op.create_index(
        op.f("ix_buildings_campaign_id_id"), "buildings", ["campaign_id", "id"], unique=False
    )
    op.create_index(op.f("ix_buildings_street_id"), "buildings", ["street_id"], unique=False)
    op.create_index(op.f("ix_buildings_team_id"), "buildings", ["team_id"], unique=False)
    op.create_table(
        "team_members",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("is_lead", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id", "user_id"],
            ["campaign_signups.campaign_id", "campaign_signups.user_id"],
            name=op.f("fk_team_members_campaign_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("campaign_id", "user_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_team_id"), "team_members", ["team_id"], unique=False)
    op.create_index(op.f("ix_team_members_user_id"), "team_members", ["user_id"], unique=False)
    op.create_table(
        "door_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("knocked", sa.Integer(), nullable=False),
        sa.Column("answered", sa.Integer(), nullable=False),
        sa.Column("not_home", sa.Integer(), nullable=False),
        sa.Column("refused", sa.Integer(), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "exceeds_door_count",
                "campaign_closed",
                "invalid_counts",
                "not_signed_up",
                "building_not_found",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("removed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("corrected_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "knocked >= 1 AND answered + not_home + refused <= knocked",
            name=op.f("ck_door_logs_counts_valid"),
        ),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_door_logs_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["corrected_by_id"],
            ["users.id"],
            name=op.f("fk_door_logs_corrected_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_door_logs_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_door_logs")),
    )
    op.create_index(
        op.f("ix_door_logs_building_id_logged_at"),
        "door_logs",
        ["building_id", "logged_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_door_logs_campaign_id_logged_at"),
        "door_logs",
        ["campaign_id", "logged_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_door_logs_corrected_by_id"),
        "door_logs",
        ["corrected_by_id"],
        unique=False,
        postgresql_where=sa.text("corrected_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_door_logs_rejected",
        "door_logs",
        ["campaign_id", "logged_at"],
        unique=False,
        postgresql_where=sa.text("rejection_reason IS NOT NULL AND NOT removed"),
    )
    op.create_index(
        "ix_door_logs_rejected_user_id",
        "door_logs",
        ["user_id", "logged_at"],
        postgresql_where=sa.text("rejection_reason IS NOT NULL AND NOT removed"),
    )
    op.create_index(op.f("ix_door_logs_user_id_logged_at"), "door_logs", ["user_id", "logged_at"])


def downgrade() -> None:
    op.drop_index(op.f("ix_door_logs_user_id_logged_at"), table_name="door_logs")
    op.drop_index(
        "ix_door_logs_rejected",
        table_name="door_logs",
        postgresql_where=sa.text("rejection_reason IS NOT NULL AND NOT removed"),
    )
    op.drop_index(
        op.f("ix_door_logs_corrected_by_id"),
        table_name="door_logs",
        postgresql_where=sa.text("corrected_by_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_door_logs_campaign_id_logged_at"), table_name="door_logs")
    op.drop_index(op.f("ix_door_logs_building_id_logged_at"), table_name="door_logs")
    op.drop_table("door_logs")
    op.drop_index(op.f("ix_team_members_user_id"), table_name="team_members")
    op.drop_index(op.f("ix_team_members_team_id"), table_name="team_members")
    op.drop_table("team_members")
    op.drop_index(op.f("ix_buildings_team_id"), table_name="buildings")
    op.drop_index(op.f("ix_buildings_street_id"), table_name="buildings")
    op.drop_index(op.f("ix_buildings_campaign_id_id"), table_name="buildings")
    op.drop_table("buildings")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_teams_campaign_id"), table_name="teams")
    op.drop_table("teams")
    op.drop_table("streets")
    op.drop_index(op.f("ix_inbox_entries_notification_id"), table_name="inbox_entries")
    op.drop_table("inbox_entries")
    op.drop_index(op.f("ix_campaign_signups_user_id"), table_name="campaign_signups")
    op.drop_table("campaign_signups")
    op.drop_index(op.f("ix_users_display_name_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_challenges")
    op.drop_table("rate_limit_windows")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("campaigns")
