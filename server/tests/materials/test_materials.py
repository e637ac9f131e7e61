import pytest

from tests.support.files import PDF_CONTENT, upload_file


async def create_material(organizer, campaign):
    body = {"title": "Door script", "fileUrl": (await upload_file(organizer, PDF_CONTENT))["url"]}
    return await organizer.create_record(f"/campaigns/{campaign['id']}/materials", body)


async def test_member_downloads_a_listed_material(organizer, campaign, member):
    await create_material(organizer, campaign)

    [material] = await member.list_items(f"/campaigns/{campaign['id']}/materials")

    assert (await member.get(material["fileUrl"])).content == PDF_CONTENT


async def test_kind_follows_a_replaced_file(organizer, campaign):
    material = await create_material(organizer, campaign)
    image = await upload_file(organizer)

    response = await organizer.patch(f"/materials/{material['id']}", json={"fileUrl": image["url"]})

    assert (material["kind"], response.json()["kind"]) == ("pdf", "image")


@pytest.mark.parametrize("path_template", ["/materials/{id}", "/campaigns/{campaignId}"])
async def test_file_is_deleted_with_its_record(organizer, campaign, path_template):
    material = await create_material(organizer, campaign)

    await organizer.delete(path_template.format(**material))

    assert (await organizer.get(material["fileUrl"])).status_code == 404


async def test_material_of_a_draft_is_not_found_for_volunteers(
    organizer, volunteer, create_campaign
):
    material = await create_material(organizer, await create_campaign(status="draft"))

    assert (await volunteer.get(f"/materials/{material['id']}")).status_code == 404
