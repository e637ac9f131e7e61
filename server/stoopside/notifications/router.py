from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import CurrentUser
from stoopside.database import DatabaseSession
from stoopside.notifications import inbox
from stoopside.notifications.notifier import AppNotifier
from stoopside.notifications.schemas import InboxSummary, NotificationRead, PushTokenUpdate
from stoopside.pagination import Page, Paging

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, paging: Paging
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, user.id, paging)


@router.get("/notifications/summary")
async def get_inbox_summary(session: DatabaseSession, user: CurrentUser) -> InboxSummary:
    return InboxSummary(unread_count=await inbox.count_unread_entries(session, user.id))


@router.put("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: DatabaseSession, user: CurrentUser) -> None:
    await inbox.mark_all_entries_read(session, user.id)


@router.put("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, session: DatabaseSession, user: CurrentUser
) -> None:
    await inbox.mark_entry_read(session, user.id, notification_id)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushTokenUpdate, user: CurrentUser, notifier: AppNotifier
) -> None:
    notifier.register_token(body.token, user.session_id)
