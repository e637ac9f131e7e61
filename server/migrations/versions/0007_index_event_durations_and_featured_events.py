"""Index event durations and featured events"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_events_duration", "events", [sa.text("(ends_at - starts_at)")])
    op.create_index(
        "ix_events_featured", "events", ["starts_at", "id"], postgresql_where=sa.text("featured")
    )


def downgrade() -> None:
    op.drop_index("ix_events_featured", table_name="events")
    op.drop_index("ix_events_duration", table_name="events")
