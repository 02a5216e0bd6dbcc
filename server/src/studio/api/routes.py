"""The five job endpoints and the health check."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import JSONResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import BaseModel, Field, ValidationError

from studio.api.errors import ApiError, ErrorKind
from studio.api.job_service import JobService
from studio.api.request_body import read_body
from studio.api.tokens import verify_token
from studio.job import Job, JobState

JOBS_PATH = "/studio/jobs"
MAX_JSON_BYTES = 4096
MAX_INSTALL_ID_LENGTH = 128
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


class CreateJobBody(BaseModel):
    install_id: str = Field(alias="installId", min_length=1, max_length=MAX_INSTALL_ID_LENGTH)


async def get_service(request: Request) -> JobService:
    service: JobService = request.app.state.job_service
    return service


Service = Annotated[JobService, Depends(get_service)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authorize_request(job_id: str, credentials: Credentials, service: Service) -> None:
    token = credentials.credentials if credentials else None
    verify_token(service.settings.secret.get_secret_value(), token, job_id)


public_router = APIRouter()
job_router = APIRouter(prefix=JOBS_PATH + "/{job_id}", dependencies=[Depends(authorize_request)])


@public_router.get("/health")
def get_health(service: Service) -> Response:
    service.check_health()
    return JSONResponse({"status": "ok"}, headers=NO_STORE_HEADERS)


@public_router.post(JOBS_PATH)
async def create_job(
    request: Request, service: Service, idempotency_key: Annotated[str | None, Header()] = None
) -> Response:
    # A FastAPI body parameter would be buffered without a size limit.
    body = await read_body(request, MAX_JSON_BYTES, service.settings.upload_timeout_seconds)
    install_id = _parse_install_id(body)
    address = request.client.host if request.client else "unknown"
    credentials = await run_in_threadpool(service.create_job, install_id, address, idempotency_key)
    content = {
        "jobId": credentials.job_id,
        "uploadUrl": f"{JOBS_PATH}/{credentials.job_id}/input",
        "token": credentials.token,
    }
    return JSONResponse(content, status_code=201, headers=NO_STORE_HEADERS)


@job_router.put("/input")
async def upload_input(job_id: str, request: Request, service: Service) -> Response:
    settings = service.settings
    job = await run_in_threadpool(service.get_job, job_id)
    if job.state is JobState.UPLOADING:
        service.check_upload_window(job)
        photo = await read_body(request, settings.max_upload_bytes, settings.upload_timeout_seconds)
        await run_in_threadpool(service.submit_photo, job, photo)
        # If the job was deleted during the upload, this deletes the input and responds with 404.
        job = await run_in_threadpool(service.get_job, job_id)
    return JSONResponse(_serialize_job(job), status_code=202)


@job_router.get("")
def get_status(job_id: str, service: Service) -> Response:
    return JSONResponse(_serialize_job(service.get_job(job_id)), headers=NO_STORE_HEADERS)


@job_router.get("/result")
def download_result(job_id: str, service: Service) -> Response:
    return Response(service.read_result(job_id), media_type="image/jpeg", headers=NO_STORE_HEADERS)


@job_router.delete("")
def delete_job(job_id: str, service: Service) -> Response:
    service.delete_job(job_id)
    return Response(status_code=204)


def _parse_install_id(body: bytes) -> str:
    try:
        return CreateJobBody.model_validate_json(body).install_id
    except ValidationError as error:
        message = f"Body must be JSON with an installId of 1 to {MAX_INSTALL_ID_LENGTH} characters."
        raise ApiError(ErrorKind.BAD_REQUEST, message) from error


def _serialize_job(job: Job) -> dict[str, str | None]:
    if job.state is JobState.DONE:
        return {"state": job.state, "resultUrl": f"{JOBS_PATH}/{job.id}/result"}
    if job.state is JobState.FAILED:
        return {"state": job.state, "errorCode": job.failure_code}
    return {"state": job.state}
