from uuid import UUID, uuid4

from stoopside.notifications.models import Subject, SubjectKind


async def send_notification(app, *accounts, title="News"):
    user_ids = [UUID(account.id) for account in accounts]
    subject = Subject(SubjectKind.TEAM, uuid4())
    await app.state.push_gateway.send_to_many(user_ids, title, "Body", subject)
