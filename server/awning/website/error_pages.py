"""Gives every failure a page in the store's brand."""

from http import HTTPStatus

from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from awning.core.database_errors import convert_database_error
from awning.core.errors import AppError, NotFoundError, UnauthenticatedError, UnprocessableError
from awning.core.schemas import ErrorBody
from awning.core.translation import FALLBACK_LANG, translate_text
from awning.models.stores import Palette
from awning.website.cookies import CookieName
from awning.website.localization import WEBSITE_ERROR_KEYS
from awning.website.rendering import redirect_to_page, render_document, render_page
from awning.website.visitor import CurrentVisitor, Visitor

router = APIRouter()


@router.get("/{page_path:path}")
def handle_unknown_path(visitor: CurrentVisitor) -> Response:
    if visitor.page_path.endswith("/"):
        return redirect_to_page(visitor, visitor.page_path.rstrip("/"))
    raise NotFoundError("page", visitor.page_path)


def render_unbranded_error(connection: HTTPConnection, status_code: int, code: str) -> Response:
    """Render the failure of a request whose store is unknown or was not loaded."""
    title_key, message_key = "common.errorTitle", WEBSITE_ERROR_KEYS.get(code, "errors.unknown")
    if status_code == HTTPStatus.NOT_FOUND:
        title_key, message_key = "shop.unknownStoreTitle", "errors.not_found"
    return render_document(
        connection.app.state.services.settings,
        "unbranded_error",
        Palette.PURPLE,
        status_code,
        lang=FALLBACK_LANG,
        heading=translate_text(None, FALLBACK_LANG, title_key),
        message=translate_text(None, FALLBACK_LANG, message_key),
    )


def render_error(connection: HTTPConnection, status_code: int, error: AppError | ErrorBody) -> Response:
    visitor: Visitor | None = getattr(connection.state, "visitor", None)
    if visitor is None:
        return render_unbranded_error(connection, status_code, error.code)
    is_missing = status_code == HTTPStatus.NOT_FOUND
    return render_page(visitor, "error", status_code, is_missing=is_missing, error=error)


def handle_app_error(connection: HTTPConnection, error: AppError) -> Response:
    return render_error(connection, error.status_code, error)


def handle_unauthenticated_error(request: Request, error: UnauthenticatedError) -> Response:
    visitor: Visitor = request.state.visitor
    visitor.cookies.delete_values(CookieName.SESSION)
    return_url = visitor.build_current_url() if request.method == "GET" else visitor.build_url("/account")
    return redirect_to_page(visitor, "/sign-in", next=return_url)


def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    if any(detail["loc"][0] == "path" for detail in error.errors()):
        return handle_app_error(request, NotFoundError("page", request.url.path))
    return handle_app_error(request, UnprocessableError("request parameters are invalid"))


def handle_database_error(request: Request, error: SQLAlchemyError) -> Response:
    return handle_app_error(request, convert_database_error(error))


def handle_other_error(request: Request, error: Exception) -> Response:
    # FastAPI wraps an error that is raised while it reads the body.
    if isinstance(error.__cause__, AppError):
        return handle_app_error(request, error.__cause__)
    status_code = error.status_code if isinstance(error, HTTPException) else HTTPStatus.INTERNAL_SERVER_ERROR
    return render_error(request, status_code, ErrorBody(code="unknown", message=type(error).__name__, params={}))


def register_error_pages(website: FastAPI) -> None:
    website.exception_handler(AppError)(handle_app_error)
    website.exception_handler(UnauthenticatedError)(handle_unauthenticated_error)
    website.exception_handler(SQLAlchemyError)(handle_database_error)
    website.exception_handler(RequestValidationError)(handle_validation_error)
    website.exception_handler(HTTPException)(handle_other_error)
    website.exception_handler(Exception)(handle_other_error)
