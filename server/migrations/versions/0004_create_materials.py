"""Create materials"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "materials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_materials_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_materials_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_materials")),
    )
    op.create_index(op.f("ix_materials_campaign_id"), "materials", ["campaign_id"], unique=False)
    op.create_index(op.f("ix_materials_file_id"), "materials", ["file_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_materials_file_id"), table_name="materials")
    op.drop_index(op.f("ix_materials_campaign_id"), table_name="materials")
    op.drop_table("materials")
