from pathlib import Path
from typing import Annotated

import typer

from lowtag.core.clock import get_system_time
from lowtag.core.database import open_command_session
from lowtag.imports.commands import exit_on_failure, print_report
from lowtag.sources.drafts import import_deal_feed
from lowtag.sources.service import get_or_create_deal_source

commands = typer.Typer()


@commands.command()
def import_deals(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An RSS or Atom file.")],
    source: Annotated[str, typer.Option(help="The deal site's name. A new name adds a source.")],
) -> None:
    """Import a deal site's feed as drafts for a curator."""
    now = get_system_time()
    with open_command_session() as session, file.open("rb") as stream:
        deal_source = get_or_create_deal_source(session, source, now)
        report = import_deal_feed(session, deal_source, stream, now)
    print_report(report)
    if report.rejected_count:
        exit_on_failure(report)
