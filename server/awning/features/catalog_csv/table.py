"""A file's rows, with cells keyed by field.

A field is a key of `columns.HEADERS_BY_FORMAT`, or `name:<language code>`, or `stock:<outlet name>`.
"""

from dataclasses import dataclass, field

from awning.features.catalog_csv.schemas import FileFormat, ImportProblem, ProblemCode

MAX_REPORTED_LENGTH = 80


@dataclass
class Row:
    number: int
    # Empty cells are omitted.
    cells: dict[str, str]
    headers: dict[str, str]
    errors: list[ImportProblem] = field(default_factory=list)
    warnings: list[ImportProblem] = field(default_factory=list)

    def __getitem__(self, field_name: str) -> str:
        return self.cells.get(field_name, "")

    def build_problem(self, code: ProblemCode, field_name: str, other_row: int | None = None) -> ImportProblem:
        return ImportProblem(
            row=self.number,
            column=self.headers.get(field_name, ""),
            code=code,
            value=self[field_name][:MAX_REPORTED_LENGTH],
            other_row=other_row,
        )

    def add_error(self, code: ProblemCode, field_name: str = "", other_row: int | None = None) -> None:
        self.errors.append(self.build_problem(code, field_name, other_row))

    def add_warning(self, code: ProblemCode, field_name: str) -> None:
        self.warnings.append(self.build_problem(code, field_name))


@dataclass
class Table:
    file_format: FileFormat
    header_row: Row
    rows: list[Row]
    ignored_headers: list[str]
