"""Runs the entry point of `npm run studio` with real HTTP, Redis and model weights."""

import secrets
import socket

import pytest
from attrs import frozen

from test.support.client import create_http_client, submit_job
from test.support.images import decode_image, read_sample_portrait
from test.support.polling import TIMEOUT_SECONDS
from test.support.processes import (
    API_READY_MESSAGE,
    WORKER_READY_MESSAGE,
    find_free_port,
    run_module,
)

ENTRY_POINT = "entrypoints.api_and_worker"


@frozen
class CompletedRun:
    job_id: str
    token: str
    result: bytes
    log: str
    exit_code: int


@pytest.fixture(scope="module")
def completed_run(redis_url, tmp_path_factory):
    """Start the server, process the sample portrait, and send SIGTERM."""
    directory = tmp_path_factory.mktemp("server")
    port = find_free_port()
    settings = {"redis_url": redis_url, "data_dir": directory, "secret": secrets.token_hex()}
    with run_module(ENTRY_POINT, directory, port=port, **settings) as server:
        server.wait_for_log(API_READY_MESSAGE)
        server.wait_for_log(WORKER_READY_MESSAGE)
        with create_http_client(port) as http:
            job = submit_job(http, read_sample_portrait())
            job.wait_for_final_status()
            result = job.get_result().raise_for_status().content
        server.popen.terminate()
        exit_code = server.popen.wait(TIMEOUT_SECONDS)
        return CompletedRun(job.id, job.token, result, server.read_log(), exit_code)


def test_sample_photo_becomes_a_portrait(completed_run):
    portrait = decode_image(completed_run.result)

    assert (portrait.format, portrait.size) == ("JPEG", (900, 1200))
    assert completed_run.result != read_sample_portrait()


def test_log_contains_the_job_id_but_no_token_or_image(completed_run):
    assert completed_run.job_id in completed_run.log
    assert completed_run.token not in completed_run.log
    assert "JFIF" not in completed_run.log


def test_sigterm_stops_the_server_cleanly(completed_run):
    assert completed_run.exit_code == 0
    assert "Traceback" not in completed_run.log


def test_server_exits_when_its_port_is_in_use(required_settings, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        with run_module(ENTRY_POINT, tmp_path, port=port, **required_settings) as server:
            assert server.popen.wait(TIMEOUT_SECONDS) == 1
            assert "entrypoints.api exited" in server.read_log()
