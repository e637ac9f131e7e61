from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.files.service import attach_file
from stoopside.materials.models import Material
from stoopside.materials.schemas import MaterialCreate, MaterialUpdate
from stoopside.orm import get_record


async def create_material(
    session: AsyncSession, campaign_id: UUID, body: MaterialCreate
) -> Material:
    stored_file = await attach_file(session, body.file_url, field_name="fileUrl")
    material = Material(campaign_id=campaign_id, title=body.title, file_id=stored_file.id)
    session.add(material)
    await session.flush()
    return material


async def update_material(
    session: AsyncSession, material_id: UUID, body: MaterialUpdate
) -> Material:
    material = await get_record(session, Material, material_id, lock=True)
    if "file_url" in body.model_fields_set:
        material.file_id = (await attach_file(session, body.file_url, field_name="fileUrl")).id
    body.apply_to(material)
    return material


async def delete_material(session: AsyncSession, material_id: UUID) -> Material:
    material = await get_record(session, Material, material_id, lock=True)
    await session.delete(material)
    return material
