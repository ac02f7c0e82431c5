"""Create lists, saved searches and preferences."""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    pass
