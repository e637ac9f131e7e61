from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.files.models import StoredFile
from stoopside.materials.models import Material
from stoopside.materials.schemas import MaterialRead
from stoopside.orm import get_row
from stoopside.pagination import Page, PageRequest, fetch_page

SELECT_MATERIALS = select(
    *Material.__table__.columns, StoredFile.kind, StoredFile.id.label("file_url")
).join_from(Material, StoredFile)


async def read_material(session: AsyncSession, material_id: UUID) -> MaterialRead:
    return MaterialRead.model_validate(
        await get_row(session, SELECT_MATERIALS, Material, material_id)
    )


async def list_materials(
    session: AsyncSession, campaign_id: UUID, paging: PageRequest
) -> Page[MaterialRead]:
    return await fetch_page(
        session,
        SELECT_MATERIALS.where(Material.campaign_id == campaign_id),
        paging,
        order_by=[Material.title, Material.id],
        build_item=MaterialRead.model_validate,
    )
