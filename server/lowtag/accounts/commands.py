import sys
from typing import Annotated

import typer

from lowtag.accounts import service
from lowtag.accounts.schemas import SignupRequest
from lowtag.core.clock import get_system_time
from lowtag.core.database import open_command_session

commands = typer.Typer()


@commands.command()
def create_curator(
    email: str,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a curator's account. An existing account is promoted and gets the new password."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    credentials = SignupRequest(email=email, password=password)
    with open_command_session() as session:
        service.create_curator(session, credentials.email, credentials.password, get_system_time())
    typer.echo(f"{credentials.email} is a curator.")
