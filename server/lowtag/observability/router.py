import hmac

from fastapi import APIRouter, Depends, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest

from lowtag.accounts.dependencies import BearerCredentials
from lowtag.core.dependencies import AppSettings, DatabaseSession, RequestTime
from lowtag.core.errors import NotFoundError, UnauthenticatedError
from lowtag.observability.backlog import BacklogCollector
from lowtag.observability.metrics import create_request_registry


async def require_metrics_token(credentials: BearerCredentials, settings: AppSettings) -> None:
    if settings.metrics_token is None:
        raise NotFoundError("not_found", "Not Found")
    expected_token = settings.metrics_token.get_secret_value().encode()
    if not credentials or not hmac.compare_digest(credentials.credentials.encode(), expected_token):
        raise UnauthenticatedError("invalid_token", "The bearer token is not METRICS_TOKEN")


router = APIRouter(include_in_schema=False, dependencies=[Depends(require_metrics_token)])


@router.get("/metrics")
def get_metrics(session: DatabaseSession, now: RequestTime) -> Response:
    registry = create_request_registry()
    registry.register(BacklogCollector(session, now))
    return Response(generate_latest(registry), media_type=CONTENT_TYPE_LATEST)
