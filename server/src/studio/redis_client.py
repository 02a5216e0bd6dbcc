"""Redis connections that fail fast, so that an outage becomes a prompt 503."""

from redis import BlockingConnectionPool, Redis

from studio.settings import WorkerSettings

TIMEOUT_SECONDS = 3


def create_redis_client(settings: WorkerSettings, *, decode_responses: bool) -> Redis:
    pool = BlockingConnectionPool.from_url(
        settings.redis_url.get_secret_value(),
        decode_responses=decode_responses,
        timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
    )
    return Redis.from_pool(pool)
