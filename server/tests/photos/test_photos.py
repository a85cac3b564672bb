from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.images import encode_image


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def upload_photo(client, vehicle, content):
    return client.put(f"/vehicles/{vehicle.id}/photo", files={"photo": ("photo.jpg", content)})


def download_image(client, vehicle, size="full"):
    response = client.get(f"/vehicles/{vehicle.id}/photo", params={"size": size})
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_accepted_format_is_served_as_jpeg(client, vehicle, image_format):
    upload_photo(client, vehicle, encode_image(image_format=image_format))

    assert download_image(client, vehicle).format == "JPEG"


def test_photo_is_stored_in_two_sizes(client, vehicle):
    upload_photo(client, vehicle, encode_image(size=(4032, 3024)))

    assert download_image(client, vehicle, "full").size == (1600, 1200)
    assert download_image(client, vehicle, "list").size == (480, 360)


def test_very_narrow_image_keeps_one_pixel(client, vehicle):
    upload_photo(client, vehicle, encode_image(size=(60_000, 1), image_format="PNG"))

    assert download_image(client, vehicle, "list").size == (480, 1)


@pytest.mark.parametrize(
    ("orientation", "expected_box"),
    [
        (2, (64, 0, 80, 16)),
        (3, (64, 32, 80, 48)),
        (4, (0, 32, 16, 48)),
        (5, (0, 0, 16, 16)),
        (6, (32, 0, 48, 16)),
        (7, (32, 64, 48, 80)),
        (8, (0, 64, 16, 80)),
    ],
)
def test_exif_orientation_moves_the_top_left_corner(client, vehicle, orientation, expected_box):
    image = Image.new("RGB", (80, 48))
    image.paste("white", (0, 0, 16, 16))
    content = BytesIO()
    image.save(content, "JPEG", exif=build_exif(ExifTags.Base.Orientation, orientation))

    upload_photo(client, vehicle, content.getvalue())

    bitmap = download_image(client, vehicle).convert("1", dither=Image.Dither.NONE)
    assert bitmap.getbbox() == expected_box


def test_metadata_is_removed(client, vehicle):
    metadata = {
        "exif": build_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitude: (52.0, 0.0, 0.0)}),
        "comment": b"Taken at home",
        "xmp": b"<x:xmpmeta/>",
        "icc_profile": ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    }

    upload_photo(client, vehicle, encode_image(**metadata))

    assert download_image(client, vehicle).info.keys() & metadata.keys() == set()


def test_16_bit_gray_keeps_its_brightness(client, vehicle):
    upload_photo(client, vehicle, encode_image(mode="I;16", color=32_768, image_format="PNG"))

    assert download_image(client, vehicle).getpixel((0, 0)) == (128, 128, 128)


def test_corrupt_color_profile_is_ignored(client, vehicle):
    assert upload_photo(client, vehicle, encode_image(icc_profile=b"corrupt")).status_code == 200


@pytest.mark.parametrize(
    "options", [{"mode": "RGBA"}, {"mode": "LA"}, {"mode": "P", "transparency": 0}]
)
def test_transparent_pixels_become_white(client, vehicle, options):
    upload_photo(client, vehicle, encode_image(color=0, image_format="PNG", **options))

    assert download_image(client, vehicle).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(size=(800, 600))[:2000], encode_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "unsupported format"],
)
def test_invalid_image_is_refused(client, vehicle, content):
    response = upload_photo(client, vehicle, content)

    assert response.json()["fieldErrors"][0]["code"] == "invalid_image"


def test_pixel_limit_is_checked_on_the_header(client, vehicle):
    header = encode_image(size=(10_000, 5_001), mode="1", color=0, image_format="PNG")[:100]

    response = upload_photo(client, vehicle, header)

    assert response.json()["fieldErrors"][0]["code"] == "too_many_pixels"


def test_refused_upload_keeps_the_previous_photo(client, vehicle):
    upload_photo(client, vehicle, encode_image(size=(80, 60)))

    upload_photo(client, vehicle, b"not an image")

    assert download_image(client, vehicle).size == (80, 60)


def test_replacing_the_photo_changes_its_url(client, vehicle):
    first_url = upload_photo(client, vehicle, encode_image(color="red")).json()["photoUrl"]

    second_url = upload_photo(client, vehicle, encode_image(color="blue")).json()["photoUrl"]

    assert second_url != first_url


def test_deleted_photo_is_no_longer_served(client, vehicle):
    photo_url = upload_photo(client, vehicle, encode_image()).json()["photoUrl"]

    response = client.delete(f"/vehicles/{vehicle.id}/photo")

    assert response.json()["photoUrl"] is None
    assert client.get(photo_url).status_code == 404
