"""Settings, read once from `STUDIO_*` environment variables."""

from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import Field, NonNegativeInt, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from redis import ConnectionPool

ENV_PREFIX = "STUDIO_"
MIN_SECRET_BYTES = 32


class WorkerSettings(BaseSettings):
    """Settings of a worker. The API needs the same values."""

    model_config = SettingsConfigDict(
        env_prefix=ENV_PREFIX, env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    redis_url: SecretStr
    data_dir: Path
    job_timeout_seconds: PositiveInt = 90
    retention_seconds: PositiveInt = 24 * 60 * 60
    cleanup_interval_seconds: PositiveFloat = 60
    heartbeat_timeout_seconds: PositiveInt = 15

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, redis_url: SecretStr) -> SecretStr:
        # Parses without connecting; raises ValueError for a malformed URL.
        ConnectionPool.from_url(redis_url.get_secret_value())
        return redis_url


class ApiSettings(WorkerSettings):
    """Settings of the HTTP API."""

    secret: SecretStr
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    allowed_origins: Annotated[list[str], NoDecode] = []
    trusted_proxies: Annotated[list[str], NoDecode] = ["127.0.0.1"]
    daily_jobs_per_install: PositiveInt = 5
    daily_jobs_per_address: PositiveInt = 500
    daily_jobs_total: PositiveInt = 20_000
    max_upload_bytes: PositiveInt = 5 * 1024 * 1024
    max_upload_pixels: PositiveInt = 16_000_000
    min_free_disk_bytes: NonNegativeInt = 50 * 1024 * 1024
    upload_window_seconds: PositiveInt = 10 * 60
    upload_timeout_seconds: PositiveFloat = 120
    token_ttl_seconds: PositiveInt = 30 * 60

    @field_validator("secret")
    @classmethod
    def validate_secret(cls, secret: SecretStr) -> SecretStr:
        if len(secret.get_secret_value().strip().encode()) < MIN_SECRET_BYTES:
            raise ValueError(
                f"must be at least {MIN_SECRET_BYTES} bytes; use `openssl rand -hex 32`"
            )
        return secret

    @field_validator("allowed_origins", "trusted_proxies", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value

    @field_validator("allowed_origins")
    @classmethod
    def validate_origins(cls, origins: list[str]) -> list[str]:
        for origin in origins:
            url = urlsplit(origin)
            if "*" in origin or origin != f"{url.scheme}://{url.netloc}":
                raise ValueError(f"origin {origin!r} must have the form scheme://host[:port]")
        return origins
