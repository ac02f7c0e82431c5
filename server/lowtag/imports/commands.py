from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from lowtag.catalog.stores import get_store_by_name
from lowtag.core.clock import get_system_time
from lowtag.core.database import open_command_session
from lowtag.imports import service
from lowtag.imports.report import ImportReport, RowProblem

MAX_PRINTED_WARNINGS = 20

commands = typer.Typer()

StoreName = Annotated[str, typer.Option(help="The name given to `lowtag create-store`.")]
InputPath = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="The file, gzipped or not.")
]


@commands.command()
def import_offers(
    file: InputPath,
    store: StoreName,
    full_snapshot: Annotated[
        bool, typer.Option("--full-snapshot", help="Mark offers that FILE omits out of stock.")
    ] = False,
    force: Annotated[
        bool, typer.Option("--force", help="Apply --full-snapshot even to over 20% of the offers.")
    ] = False,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the result and save nothing.")
    ] = False,
) -> None:
    """Import a store's products and prices from CSV, TSV, XLSX or Google Merchant XML."""
    if force and not full_snapshot:
        raise typer.BadParameter("--force requires --full-snapshot")
    options = service.ImportOptions(full_snapshot=full_snapshot, force=force, dry_run=dry_run)
    console = Console(stderr=True)
    progress = Progress(console=console, transient=True, disable=not console.is_terminal)
    with open_command_session() as session, progress, file.open("rb") as stream:
        task = progress.add_task("Importing", total=file.stat().st_size)
        report = service.import_offers(
            session,
            stream,
            get_store_by_name(session, store),
            now=get_system_time(),
            options=options,
            on_progress=lambda byte_count: progress.update(task, completed=byte_count),
        )
    print_report(report)
    if dry_run:
        typer.echo("Dry run: nothing was saved.")
    exit_on_failure(report)


@commands.command()
def import_locations(file: InputPath, store: StoreName) -> None:
    """Import a store's locations from CSV, TSV or XLSX."""
    with open_command_session() as session, file.open("rb") as stream:
        report = service.import_locations(session, stream, get_store_by_name(session, store))
    print_report(report)
    exit_on_failure(report)


def print_report(report: ImportReport) -> None:
    print_problems("warning", report.warnings[:MAX_PRINTED_WARNINGS], report.warning_count)
    print_problems("rejected", report.rejected_rows, report.rejected_count)
    counts = {
        "created": report.created_count,
        "updated": report.updated_count,
        "unchanged": report.unchanged_count,
        "rejected": report.rejected_count,
    }
    optional_counts = {
        "pending review": report.pending_review_count,
        "skipped (other merchants)": report.skipped_count,
        "marked out of stock": report.marked_out_of_stock_count,
    }
    counts |= {label: count for label, count in optional_counts.items() if count}
    typer.echo(", ".join(f"{count:,} {label}" for label, count in counts.items()))


def print_problems(kind: str, problems: list[RowProblem], total_count: int) -> None:
    for problem in sorted(problems):
        typer.echo(f"Line {problem.line}: {kind}: {problem.cause}", err=True)
    if total_count > len(problems):
        typer.echo(f"... and {total_count - len(problems):,} more ({kind})", err=True)


def exit_on_failure(report: ImportReport) -> None:
    error = report.snapshot_error if report.accepted_count else "every row was rejected"
    if error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1)
