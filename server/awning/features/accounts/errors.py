from awning.core.errors import UnprocessableError


class InvalidSignInCodeError(UnprocessableError):
    code = "invalid_sign_in_code"

    def __init__(self) -> None:
        super().__init__("sign-in code is incorrect, expired, already used or out of attempts")
