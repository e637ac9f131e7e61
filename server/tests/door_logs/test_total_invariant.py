"""Whatever happens to logs and buildings, every total equals the sum of the synced logs."""

from collections import Counter

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.campaigns import build_log, send_logs

STREET_NAMES = ["Lenox Avenue", "West 120 Street", "West 121 Street"]
OPERATION_NAMES = [
    *["submit_log"] * 4,
    "resend_log",
    "correct_log",
    "remove_log",
    "resubmit_log",
    "move_building",
    "resize_building",
    "replace_building",
]
# (name, index of the target record, count)
operations = st.tuples(st.sampled_from(OPERATION_NAMES), st.integers(0, 20), st.integers(1, 8))


class Canvass:
    """Applies operations through the API. A refusal is a valid outcome; a 5xx is not."""

    def __init__(self, organizer, campaign):
        self.organizer = organizer
        self.path = f"/campaigns/{campaign['id']}"
        self.buildings = []
        self.logs = []

    def get_building_path(self, index):
        return f"/buildings/{self.buildings[index % len(self.buildings)]['id']}"

    def get_log_path(self, index):
        return f"/door-logs/{self.logs[index % len(self.logs)]['id']}"

    async def send_request(self, method, path, **body):
        assert (await self.organizer.request(method, path, json=body)).status_code < 500

    async def create_building(self, index):
        body = {
            "address": str(len(self.buildings)),
            "streetName": STREET_NAMES[index % 2],
            "lat": 40.8,
            "lng": -73.95,
            "doorCount": 10,
        }
        self.buildings.append(await self.organizer.create_record(f"{self.path}/buildings", body))

    async def submit_log(self, index, count):
        self.logs.append(build_log(self.buildings[index % len(self.buildings)], count))
        await send_logs(self.organizer, self.logs[-1])

    async def resend_log(self, index, count):
        await send_logs(self.organizer, *self.logs[index % len(self.logs) :][:count])

    async def correct_log(self, index, count):
        await self.send_request("PATCH", self.get_log_path(index), knocked=count)

    async def remove_log(self, index, count):
        await self.send_request("DELETE", self.get_log_path(index))

    async def resubmit_log(self, index, count):
        await self.send_request(
            "POST", f"{self.get_log_path(index)}/resubmission", doorCount=count * 4
        )

    async def move_building(self, index, count):
        await self.send_request(
            "PATCH", self.get_building_path(index), streetName=STREET_NAMES[count % 3]
        )

    async def resize_building(self, index, count):
        await self.send_request("PATCH", self.get_building_path(index), doorCount=count * 2)

    async def replace_building(self, index, count):
        await self.send_request("DELETE", self.get_building_path(index))
        await self.create_building(count)

    async def assert_totals_match_logs(self):
        logs = await self.organizer.list_items(f"{self.path}/door-logs", syncState="synced")
        buildings = await self.organizer.list_items(f"{self.path}/buildings")
        streets = await self.organizer.list_items(f"{self.path}/streets")
        campaign = await self.organizer.get_json(self.path)
        street_ids = {building["id"]: building["streetId"] for building in buildings}
        expected_totals = Counter()
        for log in logs:
            for record_id in (log["buildingId"], street_ids[log["buildingId"]], campaign["id"]):
                expected_totals[record_id] += log["knocked"]

        for record in [*buildings, *streets, campaign]:
            assert record["doorsKnocked"] == expected_totals[record["id"]]
        assert campaign["doorTotal"] == sum(building["doorCount"] for building in buildings)


# Each example has its own campaign, so the function-scoped fixtures can be shared.
@settings(
    derandomize=True,
    max_examples=20,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(steps=st.lists(operations, min_size=10, max_size=25))
async def test_totals_equal_the_sum_of_synced_logs(organizer, create_campaign, steps):
    canvass = Canvass(organizer, await create_campaign())
    for index in range(3):
        await canvass.create_building(index)
    await canvass.submit_log(0, 4)

    for name, index, count in steps:
        await getattr(canvass, name)(index, count)
        await canvass.assert_totals_match_logs()
