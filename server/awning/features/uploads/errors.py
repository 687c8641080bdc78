from awning.core.errors import UnprocessableError


class InvalidImageError(UnprocessableError):
    code = "invalid_image"

    def __init__(self) -> None:
        super().__init__("file is not a complete JPEG, PNG or WebP image")


class ImageTooLargeError(UnprocessableError):
    code = "image_too_large"

    def __init__(self, max_pixel_count: int) -> None:
        super().__init__(
            f"image exceeds max_pixel_count={max_pixel_count}", params={"maxMegapixels": max_pixel_count // 10**6}
        )
