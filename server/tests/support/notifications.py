from uuid import UUID, uuid4

from stoopside.notifications.models import Subject, SubjectKind


async def send_notification(app, *accounts, title="News"):
    user_ids = [UUID(account.id) for account in accounts]
    await app.state.push_gateway.send(user_ids, title, "Body", Subject(SubjectKind.TEAM, uuid4()))
