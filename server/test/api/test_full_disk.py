import sys

from test.support.client import create_job, get_error


def test_failed_write_returns_507(job, photo, simulate_full_disk, list_stored_paths):
    simulate_full_disk()

    assert get_error(job.upload_photo(photo)) == (507, "disk_full")
    assert list_stored_paths() == []


def test_failed_write_keeps_the_job_uploading(job, photo, simulate_full_disk):
    simulate_full_disk()

    job.upload_photo(photo)

    assert job.get_status().json() == {"state": "uploading"}


def test_upload_below_the_free_space_minimum_returns_507(create_client, photo, list_stored_paths):
    job = create_job(create_client(min_free_disk_bytes=sys.maxsize))

    assert get_error(job.upload_photo(photo)) == (507, "disk_full")
    assert list_stored_paths() == []


def test_health_check_below_the_free_space_minimum_returns_507(create_client):
    client = create_client(min_free_disk_bytes=sys.maxsize)

    assert get_error(client.get("/health")) == (507, "disk_full")
