from typing import Annotated

from fastapi import Depends, Request

from lowtag.fetching.client import Fetcher


async def get_fetcher(request: Request) -> Fetcher:
    fetcher: Fetcher = request.app.state.fetcher
    return fetcher


AppFetcher = Annotated[Fetcher, Depends(get_fetcher)]
