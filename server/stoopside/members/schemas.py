from stoopside.schemas import OMITTED, PatchModel
from stoopside.users.models import Role


class MemberUpdate(PatchModel):
    role: Role = OMITTED
    suspended: bool = OMITTED
