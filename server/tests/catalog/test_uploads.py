from io import BytesIO

import pytest
from PIL import ExifTags, Image


def encode_image(size, image_format="JPEG", mode="RGB", exif_tags=None):
    exif = Image.Exif()
    exif.update(exif_tags or {})
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, exif=exif)
    return output.getvalue()


@pytest.fixture
def upload_file(factory):
    return lambda content: factory.build_client(factory.admin.token).post(
        "/uploads", files={"file": ("a.jpg", content)}
    )


def download_image(client, upload_response):
    return Image.open(BytesIO(client.get(f"http://testserver{upload_response.json()['url']}").content))


def test_large_image_is_resized(client, upload_file):
    assert download_image(client, upload_file(encode_image((2400, 1200)))).size == (1200, 600)


def test_metadata_is_stripped(client, upload_file):
    response = upload_file(encode_image((40, 20), exif_tags={ExifTags.Base.Make: "Camera"}))

    assert dict(download_image(client, response).getexif()) == {}


def test_exif_orientation_is_applied(client, upload_file):
    response = upload_file(encode_image((40, 20), exif_tags={ExifTags.Base.Orientation: 6}))

    assert download_image(client, response).size == (20, 40)


@pytest.mark.parametrize("content", [b"", b"<svg/>", encode_image((400, 400))[:700]], ids=["empty", "svg", "truncated"])
def test_invalid_image_is_refused(upload_file, content):
    assert upload_file(content).json()["code"] == "invalid_image"


def test_image_over_the_pixel_limit_is_refused(upload_file):
    assert upload_file(encode_image((8000, 8000), "PNG", "1")).json()["code"] == "image_too_large"


def test_file_over_the_size_limit_is_refused(upload_file):
    assert upload_file(bytes(10 * 2**20 + 1)).status_code == 413
