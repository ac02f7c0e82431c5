from http import HTTPStatus
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import APIRouter, Depends, UploadFile
from fastapi.concurrency import run_in_threadpool

from lowtag.accounts.dependencies import get_current_curator
from lowtag.catalog.models import Store
from lowtag.core.dependencies import (
    PAGE_FETCH_CONCURRENCY_LIMIT,
    AppSettings,
    DatabaseSession,
    RequestTime,
)
from lowtag.core.schemas import Collection
from lowtag.fetching.client import MEGABYTE
from lowtag.fetching.dependencies import AppFetcher
from lowtag.imports.values import clean_text
from lowtag.sources import page_forms, recheck_targets, scheduling, service
from lowtag.sources.schemas import (
    DealOrigin,
    ProductPageRequest,
    ProductPageResponse,
    RecheckSwitch,
    RunReportResponse,
    RunResponse,
    SourceFields,
    SourceResponse,
    SourceUpdate,
    StoreRecheckResponse,
)
from lowtag.uploads.route import CuratorUploadRoute

MAX_UPLOAD_BYTES = 100 * MEGABYTE
MAX_FILE_NAME_LENGTH = 200

router = APIRouter(
    prefix="/curator",
    tags=["sources"],
    dependencies=[Depends(get_current_curator)],
    route_class=CuratorUploadRoute,
)


@router.get("/sources")
def list_sources(session: DatabaseSession) -> Collection[SourceResponse]:
    return Collection(items=service.list_sources(session))


@router.post("/sources", status_code=HTTPStatus.CREATED)
def create_source(
    fields: SourceFields, session: DatabaseSession, now: RequestTime
) -> SourceResponse:
    return service.get_source(session, service.create_source(session, fields, now).id)


@router.get("/sources/{source_id}")
def get_source(source_id: UUID, session: DatabaseSession) -> SourceResponse:
    return service.get_source(session, source_id)


@router.put("/sources/{source_id}")
def update_source(
    source_id: UUID, fields: SourceUpdate, session: DatabaseSession, now: RequestTime
) -> SourceResponse:
    """An outdated `expected` gives 409 `source_changed`."""
    service.update_source(session, source_id, fields, now)
    return service.get_source(session, source_id)


@router.delete("/sources/{source_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_source(source_id: UUID, session: DatabaseSession, settings: AppSettings) -> None:
    scheduling.delete_source(session, source_id, settings.media_directory)


@router.post("/sources/{source_id}/pause")
def pause_source(source_id: UUID, session: DatabaseSession) -> SourceResponse:
    service.lock_source(session, source_id).paused = True
    return service.get_source(session, source_id)


@router.post("/sources/{source_id}/resume")
def resume_source(source_id: UUID, session: DatabaseSession) -> SourceResponse:
    service.lock_source(session, source_id).paused = False
    return service.get_source(session, source_id)


@router.post("/sources/{source_id}/run", status_code=HTTPStatus.ACCEPTED)
def run_source(source_id: UUID, session: DatabaseSession, now: RequestTime) -> SourceResponse:
    """Queue a run. Poll the source until its `active_run` is null."""
    scheduling.queue_url_run(session, source_id, now)
    return service.get_source(session, source_id)


@router.post(
    "/sources/{source_id}/upload", status_code=HTTPStatus.ACCEPTED, max_body_size=MAX_UPLOAD_BYTES
)
async def upload_source_file(
    source_id: UUID,
    file: UploadFile,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> SourceResponse:
    """Queue the import of a file of up to 100 MB."""
    run_id = uuid4()
    file_name = (clean_text(file.filename) or "file")[:MAX_FILE_NAME_LENGTH]
    # The worker sees the run only when the request commits, after the file is written.
    await run_in_threadpool(scheduling.queue_upload_run, session, source_id, run_id, file_name, now)
    await save_upload(file, scheduling.get_upload_path(settings.media_directory, run_id))
    return await run_in_threadpool(service.get_source, session, source_id)


async def save_upload(file: UploadFile, path: Path) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as output:
        while chunk := await file.read(MEGABYTE):
            await output.write(chunk)


@router.get("/sources/{source_id}/runs")
def list_source_runs(source_id: UUID, session: DatabaseSession) -> Collection[RunResponse]:
    """Return the latest 50 runs, newest first."""
    runs = service.list_runs(session, source_id)
    return Collection(items=[RunResponse.model_validate(run) for run in runs])


@router.get("/source-runs/{run_id}")
def get_run_report(run_id: UUID, session: DatabaseSession) -> RunReportResponse:
    return RunReportResponse.model_validate(service.get_run(session, run_id))


@router.get("/deals/{deal_id}/origins")
def list_deal_origins(deal_id: UUID, session: DatabaseSession) -> Collection[DealOrigin]:
    return Collection(items=service.list_deal_origins(session, [deal_id])[deal_id])


@router.get("/rechecks")
def list_store_rechecks(session: DatabaseSession) -> Collection[StoreRecheckResponse]:
    return Collection(items=recheck_targets.list_store_rechecks(session))


@router.put("/rechecks/{store_id}")
def set_store_recheck(
    store_id: UUID, switch: RecheckSwitch, session: DatabaseSession
) -> StoreRecheckResponse:
    recheck_targets.set_recheck_enabled(session, store_id, switch.enabled)
    return recheck_targets.list_store_rechecks(session, Store.id == store_id)[0]


@router.post("/product-page", dependencies=[PAGE_FETCH_CONCURRENCY_LIMIT])
def read_product_page(
    page: ProductPageRequest, session: DatabaseSession, fetcher: AppFetcher
) -> ProductPageResponse:
    """Fetch a product page and return values for the form. Nothing is saved."""
    return page_forms.fetch_form_fields(session, fetcher, page.url)
