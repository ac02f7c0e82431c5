import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms

from lowtag.accounts.models import Role
from lowtag.media.router import MAX_IMAGE_BYTES
from tests.accounts.factories import create_user, sign_in


@pytest.fixture(autouse=True)
def sign_in_curator(client, session):
    sign_in(client, session, create_user(session, role=Role.CURATOR))


def encode_image(size=(40, 20), mode="RGB", image_format="JPEG", color=0, **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_image(client, content):
    return client.post("/curator/images", files={"file": ("photo.jpg", content)})


def download_image(client, upload, size="detail"):
    url = upload.json()["url"].replace("detail.webp", f"{size}.webp")
    return Image.open(io.BytesIO(client.get(url).content))


@pytest.mark.parametrize(("size", "expected"), [("card", (600, 300)), ("detail", (1400, 700))])
def test_large_image_is_served_in_each_size(client, size, expected):
    upload = upload_image(client, encode_image((3000, 1500)))

    assert download_image(client, upload, size).size == expected


def test_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload = upload_image(client, encode_image((40, 20), exif=exif))

    assert download_image(client, upload).size == (20, 40)


def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Dana"

    upload = upload_image(client, encode_image(exif=exif, xmp=b"<x>Dana</x>", comment="Dana"))

    assert b"Dana" not in client.get(upload.json()["url"]).content


def test_transparency_is_kept(client):
    upload = upload_image(client, encode_image(mode="RGBA", image_format="PNG"))

    assert download_image(client, upload).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "GIF"), ("I;16", "PNG"), ("LA", "PNG")]
)
def test_other_color_modes_are_accepted(client, mode, image_format):
    upload = upload_image(client, encode_image(mode=mode, image_format=image_format))

    assert download_image(client, upload).format == "WEBP"


def test_colors_are_converted_from_the_profile_to_srgb(client):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging the names of two tags makes the first channel blue.
    profile = srgb_profile.replace(b"rXYZ", b"----").replace(b"bXYZ", b"rXYZ")
    content = encode_image(color=(255, 0, 0), icc_profile=profile.replace(b"----", b"bXYZ"))

    image = download_image(client, upload_image(client, content))

    assert image.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=5)


def test_damaged_color_profile_is_ignored(client):
    assert upload_image(client, encode_image(icc_profile=b"damaged")).status_code == 201


def test_16_bit_gray_keeps_its_brightness(client):
    upload = upload_image(client, encode_image(mode="I;16", image_format="PNG", color=32_768))

    assert download_image(client, upload).getpixel((0, 0)) == pytest.approx((128,) * 3, abs=2)


def test_image_is_cached_for_a_year(client):
    response = client.get(upload_image(client, encode_image()).json()["url"])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image((400, 400))[:900], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_unreadable_file_is_refused(client, content):
    assert upload_image(client, content).json()["code"] == "unreadable_image"


def test_image_with_too_many_pixels_is_refused(client):
    upload = upload_image(client, encode_image((8000, 7000), "1", "PNG"))

    assert upload.json()["code"] == "image_too_large"


def test_file_with_too_many_bytes_is_refused(client):
    assert upload_image(client, bytes(MAX_IMAGE_BYTES + 1)).status_code == 413


def test_unknown_image_is_not_found(client):
    assert client.get(f"/media/images/{uuid4()}/card.webp").status_code == 404
