"""Add the team of a door log"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("door_logs", sa.Column("team_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_door_logs_team_id"), "door_logs", ["team_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_door_logs_team_id"), table_name="door_logs")
    op.drop_column("door_logs", "team_id")
