from tests.alerts.conftest import shopper

__all__ = ["shopper"]
