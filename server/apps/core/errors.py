"""Every error response is `{code, message, fields?}`."""

from typing import Any

from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response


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
        return {path or "body": [str(detail)]}
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        return {path or "body": [str(item) for item in detail]}
    fields: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        fields |= flatten_field_errors(child, f"{path}.{key}" if path else str(key))
    return fields


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the authentication class, which imports models that import this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, Http404):
        exception = NotFoundError("The requested resource does not exist.")
    if isinstance(exception, exceptions.ValidationError):
        fields = flatten_field_errors(exception.detail)
        summary = " ".join(f"{name}: {' '.join(messages)}" for name, messages in fields.items())
        exception = ApiError(summary, fields=fields)
    if isinstance(exception, ApiError):
        body: dict[str, Any] = {"code": exception.code, "message": str(exception)}
        if exception.fields:
            body["fields"] = exception.fields
        return Response(body, status=exception.status_code)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = {"code": exception.default_code, "message": str(exception.detail)}
    return response
