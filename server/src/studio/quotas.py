"""Daily job quotas per install, per client address and per server."""

import hmac
import ipaddress
from datetime import datetime, timedelta, timezone

from attrs import frozen

from studio.settings import ApiSettings

# Quotas reset at midnight India Standard Time, which has no daylight saving.
QUOTA_TIMEZONE = timezone(timedelta(hours=5, minutes=30))
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@frozen
class Quota:
    """A counter, identified by `key`, that admits `limit` jobs and resets in `ttl_seconds`."""

    scope: str
    key: str
    limit: int
    ttl_seconds: int


class QuotaExceededError(Exception):
    def __init__(self, quota: Quota) -> None:
        super().__init__(f"Daily limit of {quota.limit} jobs per {quota.scope} reached.")
        self.quota = quota


def build_quotas(settings: ApiSettings, install_id: str, address: str, now: float) -> list[Quota]:
    """Return the quotas that a job created at Unix time `now` counts against."""
    local_now = datetime.fromtimestamp(int(now), QUOTA_TIMEZONE)
    next_midnight = local_now.replace(hour=0, minute=0, second=0) + timedelta(days=1)
    ttl_seconds = int((next_midnight - local_now).total_seconds())
    secret = settings.secret.get_secret_value().encode()

    def build_quota(scope: str, subject: str, limit: int) -> Quota:
        # A keyed digest keeps install ids and IP addresses out of Redis.
        digest = hmac.new(secret, subject.encode(), "sha256").hexdigest()
        return Quota(scope, f"{local_now.date()}:{scope}:{digest}", limit, ttl_seconds)

    return [
        build_quota("install", install_id, settings.daily_jobs_per_install),
        build_quota("address", normalize_address(address), settings.daily_jobs_per_address),
        build_quota("server", "", settings.daily_jobs_total),
    ]


def normalize_address(address: str) -> str:
    """Map an IPv6 address to its /64 network, since one subscriber controls all of it."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    if ipv6_address.ipv4_mapped:
        return str(ipv6_address.ipv4_mapped)
    network = (int(ipv6_address), IPV6_SUBSCRIBER_PREFIX_LENGTH)
    return str(ipaddress.IPv6Network(network, strict=False))
