"""Every error response is `{code, message, fields?}`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404
from psycopg.errors import UniqueViolation
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from apps.core.text import sanitize_text

logger = logging.getLogger(__name__)


class ApiError(Exception):
    status_code = 400
    code = "invalid"

    def __init__(self, message: str, *, code: str | None = None, fields: dict[str, list[str]] | None = None):
        super().__init__(message)
        self.code = code or self.code
        self.fields = fields


class ForbiddenError(ApiError):
    status_code = 403
    code = "permission_denied"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class ResetRequiredError(ApiError):
    status_code = 410
    code = "reset_required"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class ThrottledError(ApiError):
    status_code = 429
    code = "throttled"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def flatten_field_errors(detail: Any, path: str = "") -> dict[str, list[str]]:
    """Turn DRF's nested validation detail into `{"dotted.path": [message, ...]}`."""
    if isinstance(detail, str):
        return {path or "body": [sanitize_text(detail)]}
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        return {path or "body": [sanitize_text(item) for item in detail]}
    fields: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        fields |= flatten_field_errors(child, sanitize_text(f"{path}.{key}" if path else key))
    return fields


def is_primary_key_conflict(exception: Exception) -> bool:
    cause = exception.__cause__
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).endswith("_pkey")


def convert_exception(exception: Exception) -> Exception:
    """Return the ApiError that stands for a library's exception, or `exception` itself."""
    if isinstance(exception, Http404):
        return NotFoundError("The requested resource does not exist.")
    if isinstance(exception, exceptions.ValidationError):
        fields = flatten_field_errors(exception.detail)
        summary = " ".join(f"{name}: {' '.join(messages)}" for name, messages in fields.items())
        return ApiError(summary, fields=fields)
    if is_primary_key_conflict(exception):
        # The studio lock does not exclude another studio's request with the same client id.
        return ConflictError("id was taken by a concurrent request.")
    if isinstance(exception, RecursionError):
        return ApiError("The request body is nested too deeply.", code="parse_error")
    if isinstance(exception, OperationalError | RedisError):
        logger.error("A request failed in PostgreSQL or Redis.", exc_info=exception)
        return UnavailableError(
            f"{'Redis' if isinstance(exception, RedisError) else 'PostgreSQL'} is unavailable."
        )
    return exception


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the authentication class, which imports models that import this module.
    from rest_framework.views import exception_handler

    exception = convert_exception(exception)
    if isinstance(exception, ApiError):
        body: dict[str, Any] = {"code": exception.code, "message": sanitize_text(exception)}
        if exception.fields:
            body["fields"] = exception.fields
        return Response(body, status=exception.status_code)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = {"code": exception.default_code, "message": str(exception.detail)}
    return response
