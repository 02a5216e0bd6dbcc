"""Mapping of exceptions to `{errorCode, message}` responses."""

import logging
from collections.abc import Mapping
from enum import Enum

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from studio.quotas import QuotaExceededError

logger = logging.getLogger(__name__)


class ErrorKind(Enum):
    BAD_REQUEST = 400, "bad_request"
    UNAUTHORIZED = 401, "unauthorized"
    FORBIDDEN = 403, "forbidden"
    UPLOAD_EXPIRED = 403, "upload_expired"
    NOT_FOUND = 404, "not_found"
    METHOD_NOT_ALLOWED = 405, "method_not_allowed"
    REQUEST_TIMEOUT = 408, "request_timeout"
    NOT_READY = 409, "not_ready"
    TOO_LARGE = 413, "too_large"
    BAD_IMAGE = 415, "bad_image"
    LIMIT = 429, "limit"
    SERVER = 500, "server"
    UNAVAILABLE = 503, "unavailable"
    DISK_FULL = 507, "disk_full"

    def __init__(self, status_code: int, error_code: str) -> None:
        self.status_code = status_code
        self.error_code = error_code


ROUTING_ERROR_KINDS = {404: ErrorKind.NOT_FOUND, 405: ErrorKind.METHOD_NOT_ALLOWED}


class ApiError(Exception):
    def __init__(
        self, kind: ErrorKind, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.kind = kind
        self.headers = headers


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        if error.kind.status_code >= 500:
            logger.error("%s", error)
        return _build_response(error.kind, str(error), error.headers)

    @app.exception_handler(QuotaExceededError)
    async def handle_quota_error(_: Request, error: QuotaExceededError) -> JSONResponse:
        headers = {"Retry-After": str(error.quota.ttl_seconds)}
        return _build_response(ErrorKind.LIMIT, str(error), headers)

    @app.exception_handler(RedisError)
    async def handle_redis_error(_: Request, error: RedisError) -> JSONResponse:
        logger.error("Redis command failed: %s", error)
        return _build_response(ErrorKind.UNAVAILABLE, "Redis is unavailable.")

    @app.exception_handler(HTTPException)
    async def handle_routing_error(_: Request, error: HTTPException) -> JSONResponse:
        kind = ROUTING_ERROR_KINDS.get(error.status_code, ErrorKind.BAD_REQUEST)
        return _build_response(kind, error.detail, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return _build_response(ErrorKind.SERVER, "Internal server error.")


def _build_response(
    kind: ErrorKind, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = {"errorCode": kind.error_code, "message": message}
    return JSONResponse(body, kind.status_code, headers)
