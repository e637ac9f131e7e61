def create_street(organizer, campaign):
    return organizer.create_record(f"/campaigns/{campaign['id']}/streets", {"name": "Lenox Avenue"})


async def test_created_street_takes_buildings_by_id(organizer, campaign):
    street = await create_street(organizer, campaign)
    body = {
        "streetId": street["id"],
        "address": "2 Lenox Avenue",
        "lat": 40.8,
        "lng": -73.95,
        "doorCount": 6,
    }

    await organizer.create_record(f"/campaigns/{campaign['id']}/buildings", body)

    assert (await organizer.get_json(f"/streets/{street['id']}"))["doorTotal"] == 6


async def test_empty_street_is_deleted(organizer, campaign):
    street = await create_street(organizer, campaign)

    await organizer.delete(f"/streets/{street['id']}")

    assert (await organizer.get(f"/streets/{street['id']}")).status_code == 404


async def test_street_with_buildings_is_not_deleted(organizer, building):
    response = await organizer.delete(f"/streets/{building['streetId']}")

    assert response.json()["code"] == "street_not_empty"
