from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from stoopside.notifications.models import Subject


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    title: str
    body: str
    subject: Subject


@dataclass
class FakePushGateway:
    """A PushGateway that records what it is given."""

    tokens: dict[UUID, str] = field(default_factory=dict)
    messages: list[RecordedPush] = field(default_factory=list)

    async def register(self, session_id: UUID, token: str) -> None:
        self.tokens[session_id] = token

    async def send(self, user_ids: Sequence[UUID], title: str, body: str, subject: Subject) -> None:
        self.messages += [RecordedPush(user_id, title, body, subject) for user_id in user_ids]
