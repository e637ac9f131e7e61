from stoopside.buildings.totals import LockedBuilding
from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier
from stoopside.teams.models import TeamMember
from stoopside.teams.queries import select_member_ids


def notify_leads_of_recount(notifier: Notifier, building: LockedBuilding) -> None:
    if building.team_id is None:
        return
    notice = Notice(
        category=Category.TEAM,
        title="A log needs a recount",
        body=f"A log at {building.address} exceeds doors in building.",
        subject=Subject(SubjectKind.TEAM_LOGS, building.team_id),
    )
    notifier.notify_users(select_member_ids(building.team_id).where(TeamMember.is_lead), notice)
