"""The entry point of the `lowtag` command."""

import gc
import sys

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from lowtag.accounts.commands import commands as account_commands
from lowtag.catalog.commands import commands as catalog_commands
from lowtag.core.errors import LowtagError
from lowtag.imports.commands import commands as import_commands
from lowtag.search.commands import commands as search_commands
from lowtag.sources.commands import commands as source_commands

GC_THRESHOLD = 100_000

app = typer.Typer(
    help="Operate a Lowtag server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(catalog_commands)
app.add_typer(import_commands)
app.add_typer(source_commands)
app.add_typer(search_commands)
app.add_typer(account_commands)


def main() -> None:
    """Run a command, reporting an expected failure as a message instead of a traceback."""
    # Keeps the collector from rescanning the imported modules during a long import.
    gc.freeze()
    # A batch allocates many objects without cycles, which the default threshold would rescan.
    gc.set_threshold(GC_THRESHOLD)
    try:
        app()
    except LowtagError as error:
        sys.exit(f"Error: {error.detail}")
    except ValidationError as error:
        sys.exit("\n".join(f"Error: {item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except OperationalError as error:
        sys.exit(f"Error: the database at DATABASE_URL failed: {error.orig}")
