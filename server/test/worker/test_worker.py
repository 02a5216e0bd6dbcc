from studio.settings import ApiSettings
from studio.worker import run_worker
from test.support.client import submit_job
from test.support.fake_models import HANG_MESSAGE, load_command_model, reverse_bytes
from test.support.images import create_blank_jpeg
from test.support.processes import run_module


def test_two_workers_give_every_job_its_own_result(client, settings):
    photos = [create_blank_jpeg(width) for width in range(10, 30)]
    jobs = [submit_job(client, photo, f"install-{index}") for index, photo in enumerate(photos)]

    with run_worker(settings, load_command_model), run_worker(settings, load_command_model):
        for job in jobs:
            job.wait_for_final_status()

    assert [job.get_result().content for job in jobs] == [reverse_bytes(photo) for photo in photos]


def test_job_of_a_killed_worker_is_completed_by_another(queued_job, required_settings, tmp_path):
    with run_module("test.support.hanging_worker", tmp_path, **required_settings) as worker:
        worker.wait_for_log(HANG_MESSAGE)
        worker.kill_group()
    settings = ApiSettings(**required_settings, heartbeat_timeout_seconds=1)

    with run_worker(settings, load_command_model):
        assert queued_job.wait_for_final_status()["state"] == "done"
