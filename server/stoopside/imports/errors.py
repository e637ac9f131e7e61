from stoopside.errors import InvalidFieldsError
from stoopside.imports.schemas import ColumnChoice, ColumnsErrorBody


class AddressFileError(Exception):
    """A file that cannot be imported. The organizer reads `message`."""

    def __init__(self, message: str, choice: ColumnChoice | None = None) -> None:
        super().__init__(message)
        self.choice = choice


class UnusableColumnsError(InvalidFieldsError):
    code = "unusable_columns"

    def __init__(self, message: str, choice: ColumnChoice) -> None:
        super().__init__({"file": message})
        self.body = ColumnsErrorBody(**dict(self.body), **dict(choice))
