import pytest

from studio.processing import process_job
from test.support.client import get_error
from test.support.fake_models import reverse_bytes


@pytest.fixture
def done_job(queued_job, store, files):
    process_job(queued_job.id, store, files, reverse_bytes)
    return queued_job


def test_done_job_reports_its_result_path(done_job):
    assert done_job.get_status().json() == {"state": "done", "resultUrl": f"{done_job.path}/result"}


def test_result_is_the_output_of_the_model(done_job, photo):
    response = done_job.get_result()

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.content == reverse_bytes(photo)


def test_result_is_not_cacheable(done_job):
    assert done_job.get_result().headers["Cache-Control"] == "no-store"


def test_result_of_an_unfinished_job_returns_409(queued_job):
    assert get_error(queued_job.get_result()) == (409, "not_ready")


def test_result_without_a_file_returns_404(done_job, files):
    files.delete_directory(done_job.id)

    assert get_error(done_job.get_result()) == (404, "not_found")


def test_delete_removes_the_files(done_job, list_stored_paths):
    assert done_job.delete_job().status_code == 204
    assert list_stored_paths() == []


def test_repeated_delete_returns_204(job):
    job.delete_job()

    assert job.delete_job().status_code == 204


def test_deleted_job_returns_404(done_job, photo):
    done_job.delete_job()

    responses = [done_job.get_status(), done_job.get_result(), done_job.upload_photo(photo)]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_job_without_a_worker_times_out(queued_job, clock, list_stored_paths):
    clock.advance_seconds(90)

    assert queued_job.get_status().json() == {"state": "failed", "errorCode": "timeout"}
    assert list_stored_paths() == []


def test_timeout_is_measured_from_the_upload(job, photo, clock):
    clock.advance_seconds(300)
    job.upload_photo(photo)
    clock.advance_seconds(89)

    assert job.get_status().json() == {"state": "processing"}


def test_done_job_does_not_time_out(done_job, clock):
    clock.advance_seconds(90)

    assert done_job.get_status().json()["state"] == "done"
