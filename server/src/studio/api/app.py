"""Assembles the ASGI application."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from studio.api.errors import register_error_handlers
from studio.api.job_service import JobService
from studio.api.routes import job_router, public_router
from studio.cleanup import run_periodic_cleanup
from studio.job_files import JobFiles
from studio.job_queue import create_broker
from studio.job_store import Clock, JobStore
from studio.redis_client import create_redis_client
from studio.settings import ApiSettings


def create_app(settings: ApiSettings, clock: Clock = time.time) -> ASGIApp:
    redis = create_redis_client(settings, decode_responses=True)
    store = JobStore(redis, settings.retention_seconds, clock)
    files = JobFiles(settings.data_dir)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        with run_periodic_cleanup(store, files, settings):
            yield

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.job_service = JobService(settings, store, files, create_broker(settings), clock)
    app.include_router(public_router)
    app.include_router(job_router)
    register_error_handlers(app)

    # Wrapping, unlike `add_middleware`, also adds CORS headers to 500 responses.
    return CORSMiddleware(
        app,
        allow_origins=settings.allowed_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization", "Content-Type", "Idempotency-Key"],
        expose_headers=["Retry-After"],
    )
