import pytest
from typer.testing import CliRunner

from lowtag.cli import app

STORE_NAME = "Volt Depot"


@pytest.fixture
def run_command(committing_session_factory, tmp_path):
    runner = CliRunner()
    runner.invoke(app, ["create-store", STORE_NAME, "--website", "https://voltdepot.example"])

    def run_with_file(command, content, *options):
        path = tmp_path / "input.csv"
        path.write_text(content)
        return runner.invoke(app, [command, str(path), "--store", STORE_NAME, *options])

    return run_with_file


def test_import_offers_prints_rejections_and_a_summary(run_command):
    result = run_command("import-offers", "id,title,price\nA,Kettle,20\nB,Toaster,-5.00\n")

    assert result.stderr == "Line 3: rejected: price '-5.00' is negative\n"
    assert result.stdout == "1 created, 0 updated, 0 unchanged, 1 rejected\n"
    assert result.exit_code == 0


def test_import_offers_fails_when_every_row_is_rejected(run_command):
    result = run_command("import-offers", "id,title,price\nA,Kettle,20 GBP\n")

    assert result.exit_code == 1


def test_dry_run_leaves_the_rows_to_a_later_import(run_command):
    run_command("import-offers", "id,title,price\nA,Kettle,20\n", "--dry-run")

    result = run_command("import-offers", "id,title,price\nA,Kettle,20\n")

    assert result.stdout.startswith("1 created")


def test_refused_snapshot_fails_the_command(run_command):
    run_command("import-offers", "id,title,price\nA,Kettle,20\nB,Toaster,30\n")

    result = run_command("import-offers", "id,title,price\nA,Kettle,20\n", "--full-snapshot")

    assert (result.exit_code, "--force" in result.stderr) == (1, True)


def test_import_locations_commits_its_rows(run_command):
    run_command("import-locations", "store_code,zip\n7,10001\n")

    result = run_command("import-locations", "store_code,zip\n7,10001\n")

    assert result.stdout == "0 created, 0 updated, 1 unchanged, 0 rejected\n"
