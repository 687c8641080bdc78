from uuid import UUID

from awning.core.errors import ConflictError, UnprocessableError
from awning.features.catalog_csv.schemas import ProblemCode


class CellError(ValueError):
    """A cell that cannot be read. It skips one row, whereas the other errors here refuse the file."""

    def __init__(self, code: ProblemCode) -> None:
        super().__init__(f"cell is unreadable: code={code}")
        self.code = code


class UnreadableFileError(UnprocessableError):
    code = "import_not_csv"

    def __init__(self) -> None:
        super().__init__("file is not UTF-8, UTF-16 or Windows-1252 text")


class MalformedCsvError(UnprocessableError):
    code = "import_malformed"

    def __init__(self, row_number: int, reason: str) -> None:
        super().__init__(f"row={row_number} is not valid CSV: {reason}", params={"row": row_number})


class HeaderNotFoundError(UnprocessableError):
    code = "import_header_not_found"

    def __init__(self, searched_row_count: int) -> None:
        super().__init__(f"none of the first {searched_row_count} rows has both a Name and a Price header")


class DuplicateColumnError(UnprocessableError):
    code = "import_duplicate_column"

    def __init__(self, header: str) -> None:
        super().__init__(f"header={header!r} repeats an earlier column", params={"column": header})


class TooManyRowsError(UnprocessableError):
    code = "import_too_many_rows"

    def __init__(self, max_row_count: int) -> None:
        super().__init__(f"file exceeds max_row_count={max_row_count}", params={"maxRowCount": max_row_count})


class TooManyColumnsError(UnprocessableError):
    code = "import_too_many_columns"

    def __init__(self, max_column_count: int) -> None:
        super().__init__(
            f"file exceeds max_column_count={max_column_count}", params={"maxColumnCount": max_column_count}
        )


class ImportInProgressError(ConflictError):
    code = "import_in_progress"

    def __init__(self, store_id: UUID) -> None:
        super().__init__(f"another import is running for store_id={store_id}")
