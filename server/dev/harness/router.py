"""Routes that arrange and inspect a test's data. Only the test harness serves them."""

from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import APIRouter, HTTPException, Request
from pydantic import BaseModel
from sqlalchemy import delete
from typer.testing import CliRunner

from dev.demo.loader import load_demo_data
from dev.smtp_sink import ReceivedMail
from dev.worker_process import build_environment
from lowtag import cli
from lowtag.accounts.models import User
from lowtag.core.database import Model
from lowtag.core.dependencies import AppSettings, DatabaseSession, RequestTime

# Browser tests read the demo's prices and ratings, which must not change with the day of the run.
DEMO_PRICE_DATE = date(2027, 1, 10)

router = APIRouter(prefix="/harness")


class Command(BaseModel):
    arguments: list[str]
    files: dict[str, str] = {}
    """File contents by name. An argument that equals a name becomes that file's path."""
    stdin: str | None = None


@router.post("/reset")
def reset_data(request: Request, session: DatabaseSession) -> None:
    request.app.state.worker.stop()
    # The previous test's last request may still run. It locks its user first, so this does too.
    session.execute(delete(User))
    for table in reversed(Model.metadata.sorted_tables):
        session.execute(delete(table))
    request.app.state.mailbox.clear()


@router.post("/worker")
def start_worker(request: Request) -> None:
    """Start the real worker, which takes a few seconds and runs until the next reset."""
    request.app.state.worker.start()


@router.post("/commands")
def run_command(command: Command) -> str:
    """Run a `lowtag` command in this process, which saves an interpreter start for each."""
    with TemporaryDirectory() as directory:
        paths = {name: Path(directory, Path(name).name) for name in command.files}
        for name, path in paths.items():
            path.write_text(command.files[name])
        arguments = [str(paths.get(argument, argument)) for argument in command.arguments]
        result = CliRunner().invoke(cli.app, arguments, input=command.stdin)
    if result.exit_code != 0:
        raise HTTPException(400, f"{result.exception!r}\n{result.output}")
    return result.output


@router.get("/settings")
def get_setting_variables(settings: AppSettings) -> dict[str, str]:
    """The environment variables that connect another server process to the same services."""
    names = {name.upper() for name, _ in settings}
    return {name: value for name, value in build_environment(settings).items() if name in names}


@router.get("/mail")
def list_mail(request: Request) -> list[ReceivedMail]:
    return list(request.app.state.mailbox)


@router.post("/demo")
def load_demo(session: DatabaseSession, settings: AppSettings, now: RequestTime) -> None:
    load_demo_data(session, settings, now, DEMO_PRICE_DATE)
