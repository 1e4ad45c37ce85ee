"""Gives every error response the shape `{code, message, details}`."""

import logging
from typing import Any

import psycopg
import sqlalchemy.exc
from flask import Flask, Response, jsonify, request
from werkzeug.exceptions import HTTPException, InternalServerError, RequestEntityTooLarge

from formlane.core.errors import ApiError, ErrorCode, PayloadTooLargeError, ServiceUnavailableError

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 429: ErrorCode.RATE_LIMITED, 500: ErrorCode.INTERNAL_ERROR}
# A lost or refused connection, a deadlock, or an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (psycopg.OperationalError, sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, code: ErrorCode, message: str, details: dict[str, Any]) -> Response:
    response = jsonify(code=code, message=message, details=details)
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status_code, error.code, error.message, error.details)


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    limit = request.max_content_length
    return handle_api_error(
        PayloadTooLargeError(f"The request body exceeds the limit of {limit} bytes", details={"maxByteCount": limit})
    )


def handle_database_error(error: Exception) -> Response:
    logger.warning("The database is unavailable", exc_info=error)
    return handle_api_error(ServiceUnavailableError("The database is unavailable. Retry the request."))


def handle_http_exception(error: HTTPException) -> Response:
    # The commit runs after the view, where Flask wraps every exception.
    if isinstance(error, InternalServerError) and isinstance(error.original_exception, TRANSIENT_DATABASE_ERRORS):
        return handle_database_error(error.original_exception)
    status_code = error.code or 500
    code = ERROR_CODE_BY_STATUS.get(status_code, ErrorCode.INVALID_REQUEST)
    return build_error_response(status_code, code, error.description or error.name, {})


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_class, handle_database_error)
