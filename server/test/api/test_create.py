from concurrent.futures import ThreadPoolExecutor

import pytest

from test.support.client import JobClient, get_error, post_job


def test_create_returns_an_id_an_upload_path_and_a_token(client):
    response = post_job(client)

    body = response.json()
    assert response.status_code == 201
    assert body.keys() == {"jobId", "uploadUrl", "token"}
    assert body["uploadUrl"] == f"/studio/jobs/{body['jobId']}/input"


def test_new_job_is_uploading(job):
    assert job.get_status().json() == {"state": "uploading"}


@pytest.mark.parametrize(
    "body", [b"", b"\xff", b"[]", b"{}", b'{"installId": 7}', b'{"installId": ""}']
)
def test_invalid_body_returns_400(client, body):
    assert get_error(client.post("/studio/jobs", content=body)) == (400, "bad_request")


def test_overlong_install_id_returns_400(client):
    assert get_error(post_job(client, "x" * 129)) == (400, "bad_request")


def test_oversized_body_returns_413(client):
    assert get_error(post_job(client, "x" * 5000)) == (413, "too_large")


def test_retry_returns_a_token_for_the_original_job(client):
    original = post_job(client, idempotency_key="key").json()

    retry = post_job(client, idempotency_key="key").json()

    assert JobClient(client, original["jobId"], retry["token"]).get_status().status_code == 200


def test_concurrent_retries_return_the_same_job(client):
    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(lambda _: post_job(client, idempotency_key="key"), range(10))

    assert len({response.json()["jobId"] for response in responses}) == 1


def test_idempotency_key_is_scoped_to_the_install(client):
    first = post_job(client, "install-1", "key").json()
    second = post_job(client, "install-2", "key").json()

    assert first["jobId"] != second["jobId"]
