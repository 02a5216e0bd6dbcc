from unittest.mock import Mock

import pytest

from studio.enhance import EnhanceError, FailureCode
from studio.processing import process_job
from test.support.fake_models import reverse_bytes


@pytest.fixture
def process_with(queued_job, store, files):
    return lambda enhance: process_job(queued_job.id, store, files, enhance)


def test_success_keeps_only_the_result(queued_job, process_with, list_stored_paths):
    process_with(reverse_bytes)

    assert list_stored_paths() == [queued_job.id, f"{queued_job.id}/result.jpg"]


@pytest.mark.parametrize(
    "code", ["bad_image", "no_face", "many_faces", "face_too_small", "head_cut"]
)
def test_rejection_fails_the_job_with_its_code(queued_job, process_with, list_stored_paths, code):
    process_with(Mock(side_effect=EnhanceError(FailureCode(code))))

    assert list_stored_paths() == []
    assert queued_job.get_status().json() == {"state": "failed", "errorCode": code}


def test_unexpected_error_fails_the_job(queued_job, process_with, list_stored_paths):
    process_with(Mock(side_effect=MemoryError))

    assert list_stored_paths() == []
    assert queued_job.get_status().json() == {"state": "failed", "errorCode": "server"}


def test_full_disk_fails_the_job(queued_job, process_with, simulate_full_disk, list_stored_paths):
    simulate_full_disk()

    process_with(reverse_bytes)

    assert list_stored_paths() == []
    assert queued_job.get_status().json() == {"state": "failed", "errorCode": "server"}


def test_delete_during_processing_discards_the_result(queued_job, process_with, list_stored_paths):
    def delete_then_enhance(photo):
        queued_job.delete_job()
        return photo

    process_with(delete_then_enhance)

    assert list_stored_paths() == []
    assert queued_job.get_status().status_code == 404


def test_result_after_a_reported_timeout_is_discarded(
    queued_job, process_with, clock, list_stored_paths
):
    def time_out_then_enhance(photo):
        clock.advance_seconds(90)
        queued_job.get_status()
        return photo

    process_with(time_out_then_enhance)

    assert list_stored_paths() == []
    assert queued_job.get_status().json() == {"state": "failed", "errorCode": "timeout"}


def test_deleted_job_is_skipped(queued_job, process_with):
    enhance = Mock()
    queued_job.delete_job()

    process_with(enhance)

    enhance.assert_not_called()


def test_overdue_job_is_skipped(process_with, clock):
    enhance = Mock()
    clock.advance_seconds(90)

    process_with(enhance)

    enhance.assert_not_called()


def test_redelivery_keeps_the_first_result(queued_job, process_with):
    process_with(lambda _: b"first")
    process_with(lambda _: b"second")

    assert queued_job.get_result().content == b"first"


def test_failure_of_a_concurrent_delivery_keeps_the_result(queued_job, process_with):
    def fail_after_other_delivery(_photo):
        process_with(lambda _: b"result")
        raise MemoryError

    process_with(fail_after_other_delivery)

    assert queued_job.get_result().content == b"result"
