"""An error takes far more memory than the input that causes it, so nested input stops at one."""

import pytest


@pytest.mark.parametrize(
    ("path", "record"),
    [
        ("/lists", {"items": [{}] * 100}),
        ("/saved-searches", {"filters": {str(number): [] for number in range(100)}}),
    ],
)
def test_error_count_does_not_grow_with_the_input(client, sign_in_as, path, record):
    sign_in_as("shopper")

    response = client.put(path, json={"items": [record] * 100})

    assert len(response.json()["errors"]) <= 10
