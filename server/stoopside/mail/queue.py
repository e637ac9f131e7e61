"""Notices wait in the database until they are mailed, so they survive a restart or an outage.

Delivery is at least once: if a worker dies between sending a mail and deleting its row, the mail
is sent again.
"""

import asyncio
import logging
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stoopside.database import SessionFactory
from stoopside.mail.mailer import Mailer
from stoopside.mail.models import QueuedMail
from stoopside.orm import get_current_time
from stoopside.users.models import User

logger = logging.getLogger(__name__)

MAX_CONCURRENT_MAILS = 5
# Longer than an attempt takes, so that no other worker claims a mail that is being sent.
RETRY_DELAY = timedelta(minutes=2)
MAX_MAIL_AGE = timedelta(days=1)


class ClaimedMail(NamedTuple):
    id: UUID
    email: str
    subject: str
    body: str


async def enqueue_mail(
    session: AsyncSession, select_user_ids: Select[UUID], subject: str, body: str
) -> None:
    """Queue one mail for each user, in the transaction of the change that it reports."""
    # The key share lock skips a user whose account is being deleted concurrently.
    rows = (
        select(func.gen_random_uuid(), User.id, literal(subject), literal(body))
        .where(User.id.in_(select_user_ids))
        .with_for_update(read=True, key_share=True)
    )
    await session.execute(
        insert(QueuedMail).from_select(["id", "user_id", "subject", "body"], rows)
    )


async def send_queued_mail(session_factory: SessionFactory, mailer: Mailer) -> None:
    """Send the mail that is due. Concurrent calls share the work."""
    await _abandon_expired_mail(session_factory)
    while mails := await _claim_due_mail(session_factory):
        results = await asyncio.gather(*(_send_mail(session_factory, mailer, m) for m in mails))
        if not any(results):
            # The mail server is probably down, so the rest waits for the next scheduled run.
            return


async def _abandon_expired_mail(session_factory: SessionFactory) -> None:
    has_expired = QueuedMail.created_at < get_current_time() - MAX_MAIL_AGE
    async with session_factory.begin() as session:
        ids = await session.scalars(delete(QueuedMail).where(has_expired).returning(QueuedMail.id))
    if mail_count := len(ids.all()):
        logger.error("mail abandoned after %s: mail_count=%d", MAX_MAIL_AGE, mail_count)


async def _claim_due_mail(session_factory: SessionFactory) -> list[ClaimedMail]:
    """Schedule the retry before the attempt, so that no connection is held during SMTP."""
    now = get_current_time()
    # A user's mail is sent in order, so that a retried cancellation cannot follow its reversal.
    other = aliased(QueuedMail)
    has_earlier_mail = exists().where(
        other.user_id == QueuedMail.user_id, other.created_at < QueuedMail.created_at
    )
    select_due_mail = (
        select(QueuedMail.id, User.email, QueuedMail.subject, QueuedMail.body)
        .join_from(QueuedMail, User)
        .where(QueuedMail.next_attempt_at <= now, ~has_earlier_mail)
        .order_by(QueuedMail.next_attempt_at)
        .limit(MAX_CONCURRENT_MAILS)
        .with_for_update(of=QueuedMail, skip_locked=True)
    )
    async with session_factory.begin() as session:
        mails = [ClaimedMail._make(row) for row in await session.execute(select_due_mail)]
        await session.execute(
            update(QueuedMail)
            .where(QueuedMail.id.in_(mail.id for mail in mails))
            .values(next_attempt_at=now + RETRY_DELAY)
        )
    return mails


async def _send_mail(session_factory: SessionFactory, mailer: Mailer, mail: ClaimedMail) -> bool:
    """Return whether the mail has left the queue."""
    message = mailer.build_message(mail.email, mail.subject, "notice", body=mail.body)
    if not await mailer.attempt_delivery(message, mail.email):
        return False
    async with session_factory.begin() as session:
        await session.execute(delete(QueuedMail).filter_by(id=mail.id))
    return True
