from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest

from studio.quotas import normalize_address
from test.support.client import create_job, get_error, post_job

ONE_HOUR_BEFORE_MIDNIGHT = datetime.fromisoformat("2027-01-08T23:00:00+05:30").timestamp()


def test_sixth_job_of_the_day_returns_429(client):
    for _ in range(5):
        create_job(client)

    assert get_error(post_job(client)) == (429, "limit")


def test_concurrent_requests_create_exactly_five_jobs(client):
    with ThreadPoolExecutor(20) as executor:
        status_codes = executor.map(lambda _: post_job(client).status_code, range(20))

    assert Counter(status_codes) == {201: 5, 429: 15}


def test_retried_create_counts_once(create_client):
    client = create_client(daily_jobs_per_install=2)
    post_job(client, idempotency_key="key")
    post_job(client, idempotency_key="key")

    assert [post_job(client).status_code for _ in range(2)] == [201, 429]


def test_retry_succeeds_when_the_quota_is_exhausted(create_client):
    client = create_client(daily_jobs_per_install=1)
    post_job(client, idempotency_key="key")

    assert post_job(client, idempotency_key="key").status_code == 201


def test_deleted_job_still_counts(create_client):
    client = create_client(daily_jobs_per_install=1)
    create_job(client).delete_job()

    assert post_job(client).status_code == 429


def test_quota_resets_at_midnight_in_india(create_client, clock):
    client = create_client(daily_jobs_per_install=1)
    clock.now = ONE_HOUR_BEFORE_MIDNIGHT
    create_job(client)

    clock.advance_seconds(3600)

    assert post_job(client).status_code == 201


def test_retry_after_is_the_time_until_the_reset(create_client, clock):
    client = create_client(daily_jobs_per_install=1)
    clock.now = ONE_HOUR_BEFORE_MIDNIGHT
    create_job(client)

    assert post_job(client).headers["Retry-After"] == "3600"


def test_address_quota_applies_across_installs(create_client):
    client = create_client(daily_jobs_per_address=2)

    assert [post_job(client, install_id).status_code for install_id in "abc"] == [201, 201, 429]


def test_address_quota_does_not_affect_other_addresses(create_client):
    create_job(create_client("127.0.0.2", daily_jobs_per_address=1), "a")

    assert post_job(create_client("127.0.0.3", daily_jobs_per_address=1), "b").status_code == 201


def test_total_quota_applies_across_addresses(create_client):
    create_job(create_client("127.0.0.2", daily_jobs_total=1), "a")

    assert post_job(create_client("127.0.0.3", daily_jobs_total=1), "b").status_code == 429


def test_rejected_request_does_not_count_against_other_quotas(create_client):
    client = create_client(daily_jobs_per_install=1, daily_jobs_total=2)

    assert [post_job(client, install_id).status_code for install_id in "aab"] == [201, 429, 201]


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_address_is_normalized_to_one_subscriber(address, expected):
    assert normalize_address(address) == expected


@pytest.mark.parametrize("identifier", ["install-1", "127.0.0.1"])
def test_redis_keys_contain_no_client_identifier(job, redis, identifier):
    keys = " ".join(redis.keys())

    assert job.id in keys
    assert identifier not in keys
