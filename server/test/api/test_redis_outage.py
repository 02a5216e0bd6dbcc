from unittest.mock import patch

import pytest
import redis

from test.support.client import get_error, post_job, submit_job
from test.support.processes import find_free_port, format_redis_url, run_redis


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def job_during_outage(create_client, redis_port, tmp_path, photo):
    """A queued job whose Redis server has been killed."""
    with run_redis(redis_port, tmp_path):
        return submit_job(create_client(redis_url=format_redis_url(redis_port)), photo)


def upload_with_failing_broker(job, photo):
    with patch("studio.api.job_service.enqueue_job", side_effect=redis.ConnectionError):
        return job.upload_photo(photo)


def test_every_endpoint_returns_503(job_during_outage, photo):
    job = job_during_outage

    responses = [
        job.http.get("/health"),
        post_job(job.http),
        job.upload_photo(photo),
        job.get_status(),
        job.get_result(),
        job.delete_job(),
    ]

    assert {get_error(response) for response in responses} == {(503, "unavailable")}


def test_delete_still_removes_the_files(job_during_outage, list_stored_paths):
    job_during_outage.delete_job()

    assert list_stored_paths() == []


def test_api_recovers_when_redis_restarts(job_during_outage, redis_port, tmp_path, photo):
    with run_redis(redis_port, tmp_path):
        job = submit_job(job_during_outage.http, photo)

        assert job.get_status().json() == {"state": "processing"}


def test_failed_enqueue_returns_503(job, photo, list_stored_paths):
    assert get_error(upload_with_failing_broker(job, photo)) == (503, "unavailable")
    assert list_stored_paths() == []


def test_upload_can_be_retried_after_a_failed_enqueue(job, photo, consume_job_ids):
    upload_with_failing_broker(job, photo)

    job.upload_photo(photo)

    assert consume_job_ids() == [job.id]
