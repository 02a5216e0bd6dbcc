from unittest.mock import Mock

import pytest

from studio.job_files import JobFiles
from test.support.client import get_error

ORIGIN = "http://localhost:8081"
PREFLIGHT_HEADERS = {
    "Origin": ORIGIN,
    "Access-Control-Request-Method": "PUT",
    "Access-Control-Request-Headers": "authorization,content-type,idempotency-key",
}


def test_health_check_succeeds(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_path_returns_an_error_body(client):
    response = client.get("/unknown")

    assert response.json() == {"errorCode": "not_found", "message": "Not Found"}


def test_unsupported_method_returns_405(client):
    assert get_error(client.get("/studio/jobs")) == (405, "method_not_allowed")


def test_configured_origin_passes_preflight(create_client):
    client = create_client(allowed_origins=[ORIGIN])

    response = client.options("/studio/jobs", headers=PREFLIGHT_HEADERS)

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


@pytest.mark.parametrize("overrides", [{}, {"allowed_origins": ["http://localhost:9000"]}])
def test_other_origin_fails_preflight(create_client, overrides):
    response = create_client(**overrides).options("/studio/jobs", headers=PREFLIGHT_HEADERS)

    assert response.status_code == 400
    assert "Access-Control-Allow-Origin" not in response.headers


def test_unexpected_error_returns_a_500_that_a_browser_can_read(create_client, monkeypatch):
    monkeypatch.setattr(JobFiles, "get_free_bytes", Mock(side_effect=PermissionError))

    response = create_client(allowed_origins=[ORIGIN]).get("/health", headers={"Origin": ORIGIN})

    assert get_error(response) == (500, "server")
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
