from awning.core.errors import ConflictError, UnprocessableError
from awning.features.accounts.schemas import DeletionBlocker


class InvalidSignInCodeError(UnprocessableError):
    code = "invalid_sign_in_code"

    def __init__(self) -> None:
        super().__init__("sign-in code is incorrect, expired, already used or out of attempts")


class DeletionBlockedError(ConflictError):
    code = "account_deletion_blocked"

    def __init__(self, blocker: DeletionBlocker) -> None:
        super().__init__(
            f"account cannot be deleted because of kind={blocker.kind}", params=blocker.model_dump(by_alias=True)
        )
