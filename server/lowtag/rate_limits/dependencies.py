from typing import Annotated

from fastapi import Depends, Request

from lowtag.core.dependencies import AppSettings, RequestTime
from lowtag.rate_limits.service import RateLimiter


async def get_rate_limiter(
    request: Request, settings: AppSettings, now: RequestTime
) -> RateLimiter:
    return RateLimiter(request.app.state.session_factory, settings.secret_key, now)


# Count attempts before the route's first query, so that a request holds one connection at a time.
RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
