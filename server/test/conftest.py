import errno
import os
import time
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from studio.api.app import create_app
from studio.job_files import JobFiles
from studio.job_queue import QUEUE_NAME, create_broker
from studio.job_store import JobStore
from studio.settings import ENV_PREFIX, ApiSettings
from test.support.client import create_job, submit_job
from test.support.clock import FakeClock
from test.support.images import create_blank_jpeg
from test.support.processes import find_free_port, format_redis_url, run_redis


@pytest.fixture(autouse=True)
def clear_studio_environment(monkeypatch):
    for name in list(os.environ):
        if name.startswith(ENV_PREFIX):
            monkeypatch.delenv(name)


@pytest.fixture(scope="session")
def redis_url(tmp_path_factory):
    port = find_free_port()
    with run_redis(port, tmp_path_factory.mktemp("redis")):
        yield format_redis_url(port)


@pytest.fixture
def redis(redis_url):
    with Redis.from_url(redis_url, decode_responses=True) as client:
        client.flushall()
        yield client


@pytest.fixture
def data_directory(tmp_path):
    return tmp_path / "jobs"


@pytest.fixture
def required_settings(redis, redis_url, data_directory):
    return {"redis_url": redis_url, "data_dir": data_directory, "secret": "0123456789abcdef" * 2}


@pytest.fixture
def settings(required_settings):
    return ApiSettings(**required_settings)


@pytest.fixture
def clock():
    return FakeClock(int(time.time()))


@pytest.fixture
def create_client(required_settings, clock):
    def create(address="127.0.0.1", **overrides):
        app = create_app(ApiSettings(**required_settings | overrides), clock.get_time)
        return TestClient(app, client=(address, 50000), raise_server_exceptions=False)

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def store(redis, settings, clock):
    return JobStore(redis, settings.retention_seconds, clock.get_time)


@pytest.fixture
def files(data_directory):
    return JobFiles(data_directory)


@pytest.fixture
def photo():
    return create_blank_jpeg()


@pytest.fixture
def job(client):
    return create_job(client)


@pytest.fixture
def queued_job(client, photo):
    return submit_job(client, photo)


@pytest.fixture
def list_stored_paths(data_directory):
    def list_paths():
        return sorted(str(path.relative_to(data_directory)) for path in data_directory.rglob("*"))

    return list_paths


@pytest.fixture
def consume_job_ids(settings):
    def consume():
        consumer = create_broker(settings).consume(QUEUE_NAME, prefetch=100, timeout=1)
        return [message.args[0] for message in iter(lambda: next(consumer), None)]

    return consume


@pytest.fixture
def simulate_full_disk(monkeypatch):
    """Return a function after which every write stores one byte and raises ENOSPC."""
    write_bytes = Path.write_bytes

    def write_partially(path, content):
        write_bytes(path, content[:1])
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    return lambda: monkeypatch.setattr(Path, "write_bytes", write_partially)
