import pytest

from entrypoints.startup import load_settings
from studio.settings import ApiSettings, WorkerSettings


@pytest.fixture(autouse=True)
def set_required_variables(clear_studio_environment, monkeypatch, required_settings):
    for name, value in required_settings.items():
        monkeypatch.setenv(f"STUDIO_{name.upper()}", str(value))


def test_default_host_is_loopback():
    assert load_settings(ApiSettings).host == "127.0.0.1"


def test_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("STUDIO_ALLOWED_ORIGINS", "http://localhost:1, http://localhost:2")

    origins = load_settings(ApiSettings).allowed_origins

    assert origins == ["http://localhost:1", "http://localhost:2"]


@pytest.mark.parametrize("name", ["STUDIO_SECRET", "STUDIO_REDIS_URL", "STUDIO_DATA_DIR"])
def test_missing_variable_is_named_on_exit(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(ApiSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("STUDIO_SECRET", "x" * 31),
        ("STUDIO_SECRET", " " * 32),
        ("STUDIO_REDIS_URL", "localhost:6379"),
        ("STUDIO_PORT", "70000"),
        ("STUDIO_ALLOWED_ORIGINS", "*"),
        ("STUDIO_ALLOWED_ORIGINS", "http://localhost:8081/"),
    ],
)
def test_invalid_variable_is_named_on_exit(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(ApiSettings)


def test_rejected_secret_is_not_printed(monkeypatch):
    monkeypatch.setenv("STUDIO_SECRET", "short-value")

    with pytest.raises(SystemExit) as error:
        load_settings(ApiSettings)

    assert "short-value" not in str(error.value)


def test_worker_does_not_need_the_secret(monkeypatch, data_directory):
    monkeypatch.delenv("STUDIO_SECRET")

    assert load_settings(WorkerSettings).data_dir == data_directory
