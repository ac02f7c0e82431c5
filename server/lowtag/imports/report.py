"""The result of an import."""

from dataclasses import dataclass, field

from lowtag.catalog.inputs import WriteResult, WriteStatus

MAX_LISTED_ROWS = 1000
"""The length limit of each list in a report. The counts have no limit."""


@dataclass(frozen=True, order=True)
class RowProblem:
    line: int
    cause: str


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    rejected_count: int = 0
    pending_review_count: int = 0
    skipped_count: int = 0
    """Rows whose merchant column names another store."""
    warning_count: int = 0
    marked_out_of_stock_count: int = 0
    rejected_rows: list[RowProblem] = field(default_factory=list)
    warnings: list[RowProblem] = field(default_factory=list)
    """Values that were ignored or held for review, in rows that were otherwise read."""
    snapshot_error: str | None = None
    """Why a full snapshot marked nothing out of stock."""

    @property
    def accepted_count(self) -> int:
        return (
            self.created_count
            + self.updated_count
            + self.unchanged_count
            + self.pending_review_count
        )

    def add_result(self, line: int, result: WriteResult) -> None:
        match result.status:
            case WriteStatus.UNCHANGED:
                self.unchanged_count += 1
            case WriteStatus.UPDATED:
                self.updated_count += 1
            case WriteStatus.CREATED:
                self.created_count += 1
            case WriteStatus.PENDING_REVIEW:
                self.pending_review_count += 1
                self.add_warning(line, f"pending review: {result.cause}")
            case WriteStatus.REJECTED:
                self.add_rejection(line, str(result.cause))

    def add_rejection(self, line: int, cause: str) -> None:
        self.rejected_count += 1
        if len(self.rejected_rows) < MAX_LISTED_ROWS:
            self.rejected_rows.append(RowProblem(line, cause))

    def add_warning(self, line: int, cause: str) -> None:
        self.warning_count += 1
        if len(self.warnings) < MAX_LISTED_ROWS:
            self.warnings.append(RowProblem(line, cause))
