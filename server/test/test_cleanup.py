import os
import time

import pytest

from studio.cleanup import clean_data_directory
from test.support.polling import wait_until
from test.support.processes import find_free_port, format_redis_url

HOUR_SECONDS = 3600


@pytest.fixture
def run_cleanup(store, files, settings):
    return lambda: clean_data_directory(store, files, settings.retention_seconds)


def set_age(path, hours):
    modified_at = time.time() - hours * HOUR_SECONDS
    os.utime(path, (modified_at, modified_at))


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (24, False)])
def test_job_directory_expires_after_24_hours(
    queued_job, data_directory, run_cleanup, age_hours, is_kept
):
    job_directory = data_directory / queued_job.id
    set_age(job_directory, age_hours)

    run_cleanup()

    assert job_directory.exists() is is_kept


def test_input_of_an_unpolled_overdue_job_is_deleted(
    queued_job, clock, run_cleanup, list_stored_paths
):
    clock.advance_seconds(90)

    run_cleanup()

    assert list_stored_paths() == []


def test_directory_without_a_job_record_is_deleted(
    queued_job, redis, run_cleanup, list_stored_paths
):
    redis.flushall()

    run_cleanup()

    assert list_stored_paths() == []


def test_unrelated_directory_is_kept(data_directory, run_cleanup, list_stored_paths):
    (data_directory / "backups").mkdir()
    set_age(data_directory / "backups", hours=48)

    run_cleanup()

    assert list_stored_paths() == ["backups"]


def test_every_redis_key_of_a_job_expires_within_24_hours(job, redis):
    ttls = [redis.ttl(key) for key in redis.scan_iter()]

    assert -1 not in ttls  # Redis returns -1 for a key without an expiry.
    assert max(ttls) <= 24 * HOUR_SECONDS


def test_running_api_keeps_deleting_expired_files_while_redis_is_down(
    queued_job, create_client, data_directory, list_stored_paths, caplog
):
    unreachable_url = format_redis_url(find_free_port())
    job_directory = data_directory / queued_job.id

    with create_client(redis_url=unreachable_url, cleanup_interval_seconds=0.05):
        wait_until(lambda: "Cleanup failed" in caplog.text)
        set_age(job_directory, hours=24)
        wait_until(lambda: not job_directory.exists())

    assert list_stored_paths() == []
