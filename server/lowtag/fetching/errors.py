from lowtag.core.errors import InvalidInputError


class FetchError(InvalidInputError):
    """A failed request. `detail` names at most the host, because a URL can hold a secret."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(code, detail, field="url")


class HttpStatusError(FetchError):
    def __init__(self, host: str, status_code: int, retry_after: str | None) -> None:
        super().__init__("http_error", f"{host} answered with status {status_code}")
        self.host = host
        self.status_code = status_code
        self.retry_after = retry_after
        """The Retry-After header."""


class RequestTimeoutError(FetchError):
    def __init__(self, host: str) -> None:
        super().__init__("timeout", f"The request to {host} timed out")
        self.host = host


class HostBusyError(FetchError):
    def __init__(self, host: str) -> None:
        super().__init__("host_busy", f"The rate limit of {host} allows no request yet")
