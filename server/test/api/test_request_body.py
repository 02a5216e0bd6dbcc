import asyncio

import pytest
from fastapi import Request

from studio.api.errors import ApiError, ErrorKind
from studio.api.request_body import read_body

SCOPE = {"type": "http", "headers": []}


def test_stalled_body_raises_a_request_timeout():
    request = Request(SCOPE, receive=asyncio.Event().wait)

    with pytest.raises(ApiError) as error:
        asyncio.run(read_body(request, max_bytes=100, timeout_seconds=0))

    assert error.value.kind is ErrorKind.REQUEST_TIMEOUT


def test_disconnect_raises_a_bad_request():
    async def receive_disconnect():
        return {"type": "http.disconnect"}

    request = Request(SCOPE, receive_disconnect)

    with pytest.raises(ApiError) as error:
        asyncio.run(read_body(request, max_bytes=100, timeout_seconds=60))

    assert error.value.kind is ErrorKind.BAD_REQUEST
