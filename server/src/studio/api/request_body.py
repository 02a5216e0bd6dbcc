"""Reads a request body with a size limit and a timeout."""

import asyncio

from fastapi import Request
from starlette.requests import ClientDisconnect

from studio.api.errors import ApiError, ErrorKind


async def read_body(request: Request, max_bytes: int, timeout_seconds: float) -> bytes:
    _check_size(int(request.headers.get("Content-Length", 0)), max_bytes)
    body = bytearray()
    try:
        async with asyncio.timeout(timeout_seconds):
            async for chunk in request.stream():
                body.extend(chunk)
                # A chunked request has no Content-Length.
                _check_size(len(body), max_bytes)
    except TimeoutError as error:
        message = f"Request body was not received within {timeout_seconds:g} seconds."
        raise ApiError(ErrorKind.REQUEST_TIMEOUT, message, {"Connection": "close"}) from error
    except ClientDisconnect as error:
        raise ApiError(ErrorKind.BAD_REQUEST, "Request body is incomplete.") from error
    return bytes(body)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise ApiError(ErrorKind.TOO_LARGE, f"Request body exceeds {max_bytes} bytes.")
