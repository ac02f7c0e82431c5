"""Executes a queued run: gets the file, imports it and records the result."""

from dataclasses import asdict, dataclass, field
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryFile
from threading import Semaphore
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import update

from lowtag.catalog.models import Store
from lowtag.core.clock import Clock
from lowtag.core.database import SessionFactory
from lowtag.core.errors import LowtagError
from lowtag.fetching.backoff import calculate_retry_time
from lowtag.fetching.client import MEGABYTE, Fetcher, FetchRequest, FetchResult
from lowtag.imports.report import ImportReport
from lowtag.imports.service import ImportOptions, import_offers
from lowtag.sources.drafts import import_deal_feed
from lowtag.sources.feed_files import MAX_FEED_BYTES
from lowtag.sources.models import RunState, Source, SourceKind, SourceRun
from lowtag.sources.scheduling import get_upload_path
from lowtag.sources.schemas import RunCounts

MAX_DOWNLOAD_BYTES = {
    SourceKind.DEAL_FEED: MAX_FEED_BYTES,
    SourceKind.MERCHANT_FEED: 2048 * MEGABYTE,
}
DOWNLOAD_TIMEOUT_SECONDS = {SourceKind.DEAL_FEED: 30, SourceKind.MERCHANT_FEED: 600}
MAX_VALIDATOR_AGE = timedelta(hours=6)
"""An unchanged feed is imported again this often, to refresh its offers' `seen_at`."""
MAX_CONCURRENT_IMPORT_COUNT = 8
"""For each worker process. An import holds a database connection and a download does not."""


@dataclass
class RunOutcome:
    response: FetchResult | None = None
    report: ImportReport | None = None
    error: Exception | None = None


@dataclass(frozen=True)
class SourceRunner:
    """Holds no transaction while it downloads."""

    session_factory: SessionFactory
    fetcher: Fetcher
    media_directory: Path
    clock: Clock
    import_semaphore: Semaphore = field(
        default_factory=lambda: Semaphore(MAX_CONCURRENT_IMPORT_COUNT)
    )

    def execute_run(self, run_id: UUID) -> None:
        """Do nothing unless the run is queued, so a duplicate message is harmless."""
        with self.session_factory.begin() as session:
            run = session.scalar(
                update(SourceRun)
                .where(SourceRun.id == run_id, SourceRun.state == RunState.QUEUED)
                .values(state=RunState.RUNNING, active_at=self.clock())
                .returning(SourceRun)
            )
            if run is None:
                return
            source = session.get_one(Source, run.source_id)
        try:
            outcome = self._import_run(run, source)
        except LowtagError as error:
            outcome = RunOutcome(error=error)
        except Exception as error:
            self._finish_run(run_id, source, RunOutcome(error=error))
            raise
        self._finish_run(run_id, source, outcome)

    def _import_run(self, run: SourceRun, source: Source) -> RunOutcome:
        if run.file_name is not None:
            upload_path = get_upload_path(self.media_directory, run.id)
            with upload_path.open("rb") as upload, self.import_semaphore:
                return RunOutcome(report=self._import_file(run.id, source, upload))
        is_fresh = source.imported_at and self.clock() - source.imported_at < MAX_VALIDATOR_AGE
        request = FetchRequest(
            source.url or "",
            MAX_DOWNLOAD_BYTES[source.kind],
            DOWNLOAD_TIMEOUT_SECONDS[source.kind],
            etag=source.etag if is_fresh else None,
            last_modified=source.last_modified if is_fresh else None,
        )
        with TemporaryFile() as download:
            response = self.fetcher.download(request, download)
            if not response.is_modified:
                return RunOutcome(response)
            with self.import_semaphore:
                report = self._import_file(run.id, source, download, response.url)
            return RunOutcome(response, report)

    def _import_file(
        self, run_id: UUID, source: Source, file: BinaryIO, file_url: str = ""
    ) -> ImportReport:
        if source.kind is SourceKind.DEAL_FEED:
            with self.session_factory.begin() as session:
                return import_deal_feed(session, source, file, self.clock(), file_url)
        with self.session_factory() as session:

            def record_progress(_byte_count: int) -> None:
                statement = update(SourceRun).where(SourceRun.id == run_id)
                session.execute(statement.values(active_at=self.clock()))
                session.commit()

            return import_offers(
                session,
                file,
                session.get_one(Store, source.store_id),
                now=self.clock(),
                options=ImportOptions(full_snapshot=source.full_snapshot),
                on_progress=record_progress,
            )

    def _finish_run(self, run_id: UUID, started_source: Source, outcome: RunOutcome) -> None:
        with self.session_factory.begin() as session:
            source = session.get(Source, started_source.id, with_for_update={"key_share": True})
            if source is not None:
                run = session.get_one(SourceRun, run_id)
                run.finished_at = self.clock()
                record_outcome(run, outcome)
                # A source that was edited meanwhile is already due again.
                is_unedited = (source.url, source.store_id) == (
                    started_source.url,
                    started_source.store_id,
                )
                if run.file_name is None and is_unedited:
                    self._schedule_next_run(source, outcome)
        get_upload_path(self.media_directory, run_id).unlink(missing_ok=True)

    def _schedule_next_run(self, source: Source, outcome: RunOutcome) -> None:
        now, interval = self.clock(), timedelta(minutes=source.interval_minutes)
        if outcome.error is not None:
            source.failure_count += 1
            source.next_run_at = calculate_retry_time(
                outcome.error, interval, source.failure_count, now
            )
            return
        source.failure_count, source.next_run_at = 0, now + interval
        if outcome.response and outcome.report:
            # A later 304 must not hide this run's error.
            is_clean = find_report_error(outcome.report) is None
            source.etag = outcome.response.etag if is_clean else None
            source.last_modified = outcome.response.last_modified if is_clean else None
            source.imported_at = now


def record_outcome(run: SourceRun, outcome: RunOutcome) -> None:
    error = None
    if isinstance(outcome.error, LowtagError):
        error = (outcome.error.code, outcome.error.detail)
    elif outcome.error is not None:
        error = ("internal_error", "The run failed unexpectedly; the worker's log has the cause")
    elif report := outcome.report:
        run.counts = RunCounts.model_validate(report).model_dump()
        run.rejected_rows = [asdict(problem) for problem in report.rejected_rows]
        run.warnings = [asdict(problem) for problem in report.warnings]
        error = find_report_error(report)

    if error is not None:
        run.state = RunState.FAILED
        run.error_code, run.error_detail = error
    else:
        run.state = RunState.SUCCEEDED if outcome.report else RunState.NOT_MODIFIED


def find_report_error(report: ImportReport) -> tuple[str, str] | None:
    """Return the code and detail of a failure in a file that was read to its end."""
    if report.rejected_count and not report.accepted_count:
        first_row = report.rejected_rows[0]
        return "all_rows_rejected", f"Line {first_row.line}: {first_row.cause}"
    if report.snapshot_error:
        return "snapshot_refused", report.snapshot_error
    return None
