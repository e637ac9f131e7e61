"""Sends the progress of an import or a split to the sockets of the session that requested it."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request

from stoopside.auth.dependencies import CurrentUser
from stoopside.live.events import JobProgressed
from stoopside.live.publisher import EventPublisher
from stoopside.progress import ReportProgress, ignore_progress, relay_progress

JobId = Annotated[
    UUID | None,
    Query(alias="jobId", description="An id of the client's choice, for `progress` frames."),
]


async def open_job_progress(
    request: Request, user: CurrentUser, job_id: JobId = None
) -> AsyncIterator[ReportProgress]:
    if job_id is None:
        yield ignore_progress
        return
    publisher: EventPublisher = request.app.state.publisher

    async def publish_share(share: float) -> None:
        event = JobProgressed(session_id=user.session_id, job_id=job_id, share=share)
        await publisher.publish_events([event])

    async with relay_progress(publish_share) as report_progress:
        yield report_progress


JobProgress = Annotated[ReportProgress, Depends(open_job_progress)]
