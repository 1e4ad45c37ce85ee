import pytest
from PIL import ExifTags, Image

from tests.support.api.images import (
    build_photo,
    encode_test_image,
    get_attachment,
    open_image,
    put_attachment,
    upload_attachment,
)
from tests.support.api.responses import get_error

ROTATE_CLOCKWISE_ORIENTATION = 6


def upload_and_download(actor, content, suffix=""):
    return get_attachment(actor, upload_attachment(actor, content), suffix)


def test_photo_is_rotated_according_to_its_orientation_tag(owner):
    image = Image.new("L", (40, 20), "black")
    image.paste("white", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    stored_image = open_image(upload_and_download(owner, encode_test_image(image, exif=exif))).convert("1")

    assert stored_image.size == (20, 40)
    assert (stored_image.getpixel((10, 5)), stored_image.getpixel((10, 35))) == (255, 0)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_location_and_other_metadata_are_removed(owner, suffix):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}

    response = upload_and_download(owner, build_photo(exif=exif, comment="Berlin", xmp=b"<x>Berlin</x>"), suffix)

    assert not open_image(response).getexif()
    assert b"Berlin" not in response.data


@pytest.mark.parametrize(("suffix", "expected_size"), [("", (2560, 640)), ("/thumbnail", (480, 120))])
def test_large_photo_is_reduced(owner, suffix, expected_size):
    assert open_image(upload_and_download(owner, build_photo((4000, 1000)), suffix)).size == expected_size


def test_signature_retains_its_transparency(owner):
    response = upload_and_download(owner, encode_test_image(Image.new("RGBA", (40, 20)), "PNG"))

    assert (response.content_type, open_image(response).getpixel((0, 0))) == ("image/png", (0, 0, 0, 0))


def test_repeated_upload_retains_the_first_content(owner):
    attachment_id = upload_attachment(owner, build_photo((40, 20)))

    response = put_attachment(owner, build_photo((10, 10)), attachment_id)

    assert response.status_code == 204
    assert open_image(get_attachment(owner, attachment_id)).size == (40, 20)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_photo((400, 400))[:-800], build_photo(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_content_that_is_not_an_accepted_image_is_refused(owner, content):
    response = put_attachment(owner, content)

    assert get_error(response) == (422, "image_invalid")


def test_photo_with_damaged_metadata_is_refused(owner):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: ROTATE_CLOCKWISE_ORIENTATION, ExifTags.Base.Make: "Maker"})
    text_tag, numeric_tag = (tag.to_bytes(2) for tag in (ExifTags.Base.Make, ExifTags.Base.ImageWidth))

    response = put_attachment(owner, build_photo(exif=exif.tobytes().replace(text_tag, numeric_tag)))

    assert get_error(response) == (422, "image_invalid")


def test_image_may_exceed_the_limit_for_json_bodies(owner):
    assert put_attachment(owner, build_photo() + bytes(6 * 1024 * 1024)).status_code == 204


def test_image_above_20_megabytes_is_refused(owner):
    response = put_attachment(owner, bytes(20 * 1024 * 1024 + 1))

    assert (response.status_code, response.json["details"]) == (413, {"maxByteCount": 20 * 1024 * 1024})


def test_image_above_64_megapixels_is_refused_from_its_header(owner):
    header = encode_test_image(Image.new("1", (8001, 8000)), "PNG")[:100]

    response = put_attachment(owner, header)

    assert (response.status_code, response.json["details"]) == (413, {"maxPixelCount": 64_000_000})
