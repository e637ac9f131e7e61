from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier
from stoopside.teams.models import Team
from stoopside.teams.queries import select_member_ids


async def notify_members_of_meeting(session: AsyncSession, notifier: Notifier, team: Team) -> None:
    notice = Notice(
        category=Category.TEAM,
        title=f"{team.name}: the meeting changed",
        body=f"Meet at {team.meet_place} on {notifier.format_time(team.meet_at)}.",
        subject=Subject(SubjectKind.TEAM, team.id),
    )
    await notifier.notify_and_mail_users(session, select_member_ids(team.id), notice)
