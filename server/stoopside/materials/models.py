from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record


class Material(Record):
    __tablename__ = "materials"

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
