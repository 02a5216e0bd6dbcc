import jwt
import pytest

from test.support.client import create_job, get_error

ENDPOINTS = [("PUT", "/input"), ("GET", ""), ("GET", "/result"), ("DELETE", "")]


@pytest.fixture(params=ENDPOINTS, ids="".join)
def send_request(request, client):
    method, suffix = request.param
    return lambda job, headers: client.request(method, job.path + suffix, headers=headers)


def test_missing_token_returns_401(send_request, job):
    assert get_error(send_request(job, {})) == (401, "unauthorized")


def test_malformed_token_returns_401(send_request, job):
    assert get_error(send_request(job, {"Authorization": "Bearer x"})) == (401, "unauthorized")


def test_expired_token_returns_401(send_request, client, clock):
    clock.now -= 31 * 60
    job = create_job(client)

    assert get_error(send_request(job, job.headers)) == (401, "unauthorized")


def test_token_of_another_job_returns_403(send_request, client, job):
    assert get_error(send_request(job, create_job(client).headers)) == (403, "forbidden")


def test_token_signed_with_another_secret_returns_401(create_client, job):
    response = create_client(secret="x" * 32).get(job.path, headers=job.headers)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("claim", ["exp", "sub", "job"])
def test_token_without_a_required_claim_returns_401(client, settings, job, claim):
    key = jwt.Key.from_secret(settings.secret.get_secret_value(), "HS256")
    claims = jwt.decode(job.token, key)
    del claims[claim]
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key)}"}

    assert get_error(client.get(job.path, headers=headers)) == (401, "unauthorized")
