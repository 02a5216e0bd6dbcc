"""The dramatiq queue. A message carries only a job id."""

from dramatiq import Broker, Message
from dramatiq.brokers.redis import RedisBroker

from studio.redis_client import create_redis_client
from studio.settings import WorkerSettings

QUEUE_NAME = "portraits"
ACTOR_NAME = "process_job"

# Broker commands per million that requeue the messages of dead workers. With dramatiq's default
# of 1,000 a killed worker's job would usually be requeued after its deadline.
MAINTENANCE_CHANCE = 1_000_000


def create_broker(settings: WorkerSettings) -> Broker:
    return RedisBroker(  # type: ignore[no-untyped-call]
        client=create_redis_client(settings, decode_responses=False),
        namespace="studio:queue",
        # No Retries or TimeLimit: a failure is final, and ModelProcess enforces the timeout.
        middleware=[],
        heartbeat_timeout=settings.heartbeat_timeout_seconds * 1000,
        maintenance_chance=MAINTENANCE_CHANCE,
        dead_message_ttl=settings.retention_seconds * 1000,
    )


def enqueue_job(broker: Broker, job_id: str) -> None:
    broker.enqueue(
        Message(queue_name=QUEUE_NAME, actor_name=ACTOR_NAME, args=(job_id,), kwargs={}, options={})
    )
