from dataclasses import dataclass, field
from uuid import UUID

from stoopside.notifications.gateway import PushGateway
from stoopside.notifications.models import Subject


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    title: str
    body: str
    subject: Subject


@dataclass
class FakePushGateway(PushGateway):
    """Records what it is given."""

    tokens: dict[UUID, str] = field(default_factory=dict)
    messages: list[RecordedPush] = field(default_factory=list)

    async def register(self, token: str, session_id: UUID) -> None:
        self.tokens[session_id] = token

    async def send(self, user_id: UUID, title: str, body: str, subject: Subject) -> None:
        self.messages.append(RecordedPush(user_id, title, body, subject))
