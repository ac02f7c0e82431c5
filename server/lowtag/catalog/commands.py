from typing import Annotated

import typer

from lowtag.catalog import stores
from lowtag.catalog.models import StoreKind
from lowtag.core.database import open_command_session

commands = typer.Typer()


@commands.command()
def create_store(
    name: Annotated[str, typer.Argument(help="The name that shoppers see.")],
    website: Annotated[str, typer.Option(help="The page that offers without a link open.")],
    kind: Annotated[StoreKind, typer.Option(help="Where the store sells.")] = StoreKind.ONLINE,
    alerts: Annotated[bool, typer.Option(help="Whether its offers trigger price alerts.")] = True,
) -> None:
    """Add a store."""
    with open_command_session() as session:
        store = stores.create_store(
            session, name, website_url=website, kind=kind, alerts_supported=alerts
        )
    typer.echo(f"Created store {store.name} ({store.id})")
