from fastapi import APIRouter, Depends, UploadFile

from awning.core.clock import get_current_time
from awning.features.accounts import tokens
from awning.features.rate_limits.service import RateLimit, record_hit
from awning.features.uploads import service as uploads
from awning.features.uploads.schemas import UploadedImage
from awning.routes.dependencies import AppServices, TokenHash

UPLOAD_LIMIT = RateLimit("uploads_per_user", 300)

router = APIRouter(tags=["uploads"])


def authorize_upload(services: AppServices, token_hash: TokenHash) -> None:
    """Allow any signed-in user, because the setup wizard uploads a logo before the store exists."""
    with services.database.begin_system_transaction() as session:
        record_hit(session, UPLOAD_LIMIT, str(tokens.get_token_user(session, token_hash).id), get_current_time())


@router.post("/uploads", status_code=201, dependencies=[Depends(authorize_upload)])
async def upload_image(services: AppServices, file: UploadFile) -> UploadedImage:
    file_name = await uploads.store_image(services.public_files, await file.read(uploads.MAX_UPLOAD_BYTE_COUNT + 1))
    return UploadedImage(url=f"{uploads.PUBLIC_URL_PREFIX}/{file_name}")
