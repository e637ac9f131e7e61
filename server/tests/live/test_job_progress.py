from uuid import uuid4

from tests.support.planning import build_grid_file, import_file, post_import, post_split


async def test_import_sends_its_progress(organizer, campaign, open_socket):
    socket, job_id = await open_socket(organizer), str(uuid4())

    await post_import(organizer, campaign, build_grid_file(), {"jobId": job_id})

    assert await socket.receive_frame(type="progress") == {
        "type": "progress",
        "jobId": job_id,
        "share": 1,
    }


async def test_split_sends_rising_progress(organizer, campaign, open_socket):
    await import_file(organizer, campaign, build_grid_file())
    socket, job_id = await open_socket(organizer), str(uuid4())

    await post_split(organizer, campaign, 3, {"jobId": job_id}, dryRun=True)

    first, second = [(await socket.receive_frame(jobId=job_id))["share"] for _ in range(2)]
    assert 0 < first < second < 1


async def test_progress_reaches_no_other_session(organizer, volunteer, campaign, open_socket):
    organizer_socket, other_socket = await open_socket(organizer), await open_socket(volunteer)
    await post_import(organizer, campaign, build_grid_file(), {"jobId": str(uuid4())})
    await organizer_socket.receive_frame(type="progress")

    await other_socket.send_frame(type="ping")

    assert await other_socket.receive_frame() == {"type": "pong"}
