from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from test.support.client import create_job, get_error
from test.support.images import create_blank_jpeg, encode_image


def test_upload_starts_processing(job, photo):
    assert job.upload_photo(photo).status_code == 202
    assert job.get_status().json() == {"state": "processing"}


def test_repeated_upload_is_accepted_and_queues_nothing(queued_job, photo, consume_job_ids):
    assert queued_job.upload_photo(photo).status_code == 202
    assert consume_job_ids() == [queued_job.id]


def test_repeated_upload_keeps_the_first_photo(queued_job, photo, files):
    queued_job.upload_photo(create_blank_jpeg(60, 80))

    assert files.read_input(queued_job.id) == photo


def test_concurrent_uploads_queue_the_job_once(job, photo, consume_job_ids):
    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(job.upload_photo, [photo] * 10)

    assert {response.status_code for response in responses} == {202}
    assert consume_job_ids() == [job.id]


def test_upload_in_the_last_second_of_the_window_is_accepted(job, photo, clock):
    clock.advance_seconds(599)

    assert job.upload_photo(photo).status_code == 202


def test_late_upload_returns_403(job, photo, clock, list_stored_paths):
    clock.advance_seconds(600)

    assert get_error(job.upload_photo(photo)) == (403, "upload_expired")
    assert list_stored_paths() == []


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", b"\xff\xd8\xff\xe0", encode_image(Image.new("RGB", (3, 4)), "PNG")],
    ids=["empty", "text", "truncated header", "png"],
)
def test_body_that_is_not_a_jpeg_returns_415(job, content, list_stored_paths):
    assert get_error(job.upload_photo(content)) == (415, "bad_image")
    assert list_stored_paths() == []


def test_valid_upload_is_accepted_after_a_rejected_one(job, photo, consume_job_ids):
    job.upload_photo(b"plain text")

    assert job.upload_photo(photo).status_code == 202
    assert consume_job_ids() == [job.id]


def test_upload_at_both_limits_is_accepted(create_client):
    photo = create_blank_jpeg(30, 40)
    job = create_job(create_client(max_upload_bytes=len(photo), max_upload_pixels=30 * 40))

    assert job.upload_photo(photo).status_code == 202


def test_too_many_bytes_returns_413(create_client, photo, list_stored_paths):
    job = create_job(create_client(max_upload_bytes=len(photo) - 1))

    assert get_error(job.upload_photo(photo)) == (413, "too_large")
    assert list_stored_paths() == []


def test_too_many_bytes_without_content_length_returns_413(create_client, photo):
    job = create_job(create_client(max_upload_bytes=len(photo) - 1))

    assert get_error(job.upload_photo(iter([photo]))) == (413, "too_large")


def test_too_many_pixels_returns_413(create_client, list_stored_paths):
    job = create_job(create_client(max_upload_pixels=30 * 40))

    assert get_error(job.upload_photo(create_blank_jpeg(30, 41))) == (413, "too_large")
    assert list_stored_paths() == []


def test_header_beyond_the_pixel_limit_of_pillow_returns_413(job):
    original_dimensions = (40).to_bytes(2) + (30).to_bytes(2)
    photo = create_blank_jpeg(30, 40).replace(original_dimensions, (60_000).to_bytes(2) * 2)

    assert get_error(job.upload_photo(photo)) == (413, "too_large")


def test_delete_during_the_upload_returns_404(job, photo, store, list_stored_paths):
    def delete_then_stream_photo():
        store.delete_job(job.id)
        yield photo

    assert get_error(job.upload_photo(delete_then_stream_photo())) == (404, "not_found")
    assert list_stored_paths() == []
