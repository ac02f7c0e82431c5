import pytest

from lowtag.mail.messages import build_message


@pytest.fixture
def build_code_message(settings, clock):
    def build(subject="Subject", heading="Heading", recipient="ada@shopper.example", **options):
        return build_message(
            settings,
            recipient=recipient,
            subject=subject,
            template_name="code",
            context={"code": "1", "lifetime_minutes": 1, "heading": heading, "instruction": ""},
            now=clock.now,
            **options,
        )

    return build
