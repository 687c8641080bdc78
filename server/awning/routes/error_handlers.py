"""Gives every failure the `{code, message, params}` body."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from awning.core.database_errors import convert_database_error
from awning.core.errors import AppError, UnprocessableError
from awning.core.logs import current_request_id

MAX_REPORTED_FIELD_COUNT = 20


def build_error_response(
    status_code: int, code: str, message: str, params: dict[str, Any] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message, "params": params or {}}, status_code)


def build_app_error_response(error: AppError) -> JSONResponse:
    response = build_error_response(error.status_code, error.code, error.message, error.params)
    if "retryAfterSeconds" in error.params:
        response.headers["Retry-After"] = str(error.params["retryAfterSeconds"])
    return response


async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
    return build_app_error_response(error)


async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
    return await handle_app_error(request, convert_database_error(error))


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    messages_by_field = {
        ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    }
    message = "; ".join(f"{field}: {field_message}" for field, field_message in messages_by_field.items())
    return await handle_app_error(request, UnprocessableError(message, params={"fields": list(messages_by_field)}))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI wraps an error that is raised while it reads the body.
    if isinstance(error.__cause__, AppError):
        return await handle_app_error(request, error.__cause__)
    return build_error_response(error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail)


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    response = build_error_response(500, "internal_error", "request failed with an unexpected error")
    # This handler runs outside the middleware that adds the header to other responses.
    response.headers["X-Request-Id"] = current_request_id.get()
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AppError)(handle_app_error)
    app.exception_handler(SQLAlchemyError)(handle_database_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(Exception)(handle_unexpected_error)
