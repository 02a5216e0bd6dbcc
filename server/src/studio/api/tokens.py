"""Signed tokens, each granting one install access to one job."""

import jwt

from studio.api.errors import ApiError, ErrorKind

ALGORITHM = "HS256"
LEEWAY_SECONDS = 10
CHALLENGE_HEADERS = {"WWW-Authenticate": "Bearer"}


def issue_token(secret: str, install_id: str, job_id: str, expires_at: float) -> str:
    claims = {"sub": install_id, "job": job_id, "exp": int(expires_at)}
    return jwt.encode(claims, jwt.Key.from_secret(secret, ALGORITHM))


def verify_token(secret: str, token: str | None, job_id: str) -> None:
    """Raise `ApiError` unless `token` is valid and was issued for `job_id`."""
    if token is None:
        raise ApiError(ErrorKind.UNAUTHORIZED, "Bearer token is missing.", CHALLENGE_HEADERS)
    try:
        claims = jwt.decode(
            token,
            jwt.Key.from_secret(secret, ALGORITHM),
            algorithms=[ALGORITHM],
            leeway=LEEWAY_SECONDS,
            options={"require": ["exp", "sub", "job"]},
        )
    except jwt.InvalidTokenError as error:
        message = "Bearer token is invalid or expired."
        raise ApiError(ErrorKind.UNAUTHORIZED, message, CHALLENGE_HEADERS) from error
    if claims["job"] != job_id:
        raise ApiError(ErrorKind.FORBIDDEN, "Bearer token was issued for a different job.")
