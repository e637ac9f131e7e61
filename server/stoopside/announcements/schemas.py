from typing import Annotated

from stoopside.schemas import ApiModel, limit_text


class Announcement(ApiModel):
    text: Annotated[str, limit_text(1, 1000)]
