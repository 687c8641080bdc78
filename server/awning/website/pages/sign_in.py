from http import HTTPStatus

from fastapi import APIRouter, Response
from pydantic import ValidationError

from awning.core.errors import AppError
from awning.features.accounts import tokens
from awning.features.accounts.schemas import SignInCodeRequest, SignInCodeVerification
from awning.website.cookies import PERSONAL_COOKIE_NAMES, CookieName
from awning.website.forms import FormValues, describe_field_errors
from awning.website.rendering import redirect_to_page, redirect_to_url, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import sign_in

router = APIRouter()


def send_code(visitor: Visitor, values: dict[str, str]) -> Response:
    try:
        body = SignInCodeRequest.model_validate(values | {"lang": visitor.lang, "storeSlug": visitor.store.slug})
        sign_in.send_sign_in_code(visitor.services, body, visitor.client_address)
    except ValidationError as error:
        errors = describe_field_errors(visitor.formatter, error)
    except AppError as error:
        errors = {"email": visitor.formatter.describe_error(error)}
    else:
        return render_page(visitor, "sign_in_code", values={"email": body.email}, errors={})
    return render_page(visitor, "sign_in", HTTPStatus.UNPROCESSABLE_ENTITY, values=values, errors=errors)


def verify_code(visitor: Visitor, values: dict[str, str], return_url: str) -> Response:
    try:
        result = sign_in.verify_sign_in_code(visitor.services, SignInCodeVerification.model_validate(values))
    except ValidationError as error:
        errors = describe_field_errors(visitor.formatter, error)
    except AppError as error:
        errors = {"code": visitor.formatter.describe_error(error)}
    else:
        visitor.cookies.set_value(CookieName.SESSION, result.token)
        visitor.cookies.delete_values(CookieName.CHECKOUT)
        return redirect_to_url(visitor, return_url)
    return render_page(visitor, "sign_in_code", HTTPStatus.UNPROCESSABLE_ENTITY, values=values, errors=errors)


@router.get("/sign-in")
def show_sign_in_form(visitor: CurrentVisitor) -> Response:
    return render_page(visitor, "sign_in", values={}, errors={})


@router.post("/sign-in")
def submit_sign_in_form(visitor: CurrentVisitor, values: FormValues, next: str = "") -> Response:
    if values.get("intent") == "verify":
        return verify_code(visitor, values, visitor.resolve_return_url(next))
    return send_code(visitor, values)


@router.post("/sign-out")
def end_session(visitor: CurrentVisitor) -> Response:
    sign_in.end_session(visitor.services, tokens.hash_token(visitor.cookies.get_value(CookieName.SESSION)))
    visitor.cookies.delete_values(*PERSONAL_COOKIE_NAMES)
    return redirect_to_page(visitor)
