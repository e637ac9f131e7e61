import errno
import shutil
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from stoopside.body_limit import MEGABYTE
from tests.support.files import PDF_CONTENT, build_image, send_file, upload_file

REFUSED_FILES = {
    "empty": (lambda: b"", "unsupported_file"),
    "svg": (lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unsupported_file"),
    "gif": (lambda: build_image("GIF"), "unsupported_file"),
    "truncated jpeg": (lambda: build_image("JPEG")[:800], "unsupported_file"),
    "truncated heic": (lambda: build_image("HEIF")[:-20], "unsupported_file"),
    "thin image": (lambda: build_image(size=(5000, 1)), "unsupported_file"),
    "large image": (lambda: build_image().ljust(20 * MEGABYTE + 1), "file_too_large"),
    "large pdf": (lambda: PDF_CONTENT.ljust(50 * MEGABYTE + 1), "file_too_large"),
    "many pixels": (lambda: build_image(size=(9000, 9000), mode="1"), "too_many_pixels"),
    "bomb": (lambda: build_image(size=(14000, 14000), mode="1"), "too_many_pixels"),
}


async def upload_and_download_image(organizer, content):
    response = await organizer.get((await upload_file(organizer, content))["url"])
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_image_is_served_as_jpeg(organizer, image_format):
    image = await upload_and_download_image(organizer, build_image(image_format))

    assert (image.format, image.size) == ("JPEG", (300, 200))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_rotated_photo_is_turned_upright(organizer, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = build_image(image_format, exif=exif.tobytes())

    assert (await upload_and_download_image(organizer, content)).size == (200, 300)


async def test_photo_with_a_damaged_exif_tag_is_turned_upright(organizer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    # Artist becomes XResolution, whose value must be a number.
    damaged_exif = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    image = await upload_and_download_image(organizer, build_image("JPEG", exif=damaged_exif))

    assert image.size == (200, 300)


async def test_metadata_is_stripped(organizer):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = build_image("JPEG", exif=exif, comment="private", xmp=b"private")

    response = await organizer.get((await upload_file(organizer, content))["url"])

    assert b"private" not in response.content


async def test_large_photo_is_scaled_for_phones(organizer):
    image = await upload_and_download_image(organizer, build_image("JPEG", size=(4032, 3024)))

    assert image.size == (2048, 1536)


async def test_transparency_becomes_white(organizer):
    image = await upload_and_download_image(organizer, build_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_16_bit_greyscale_keeps_its_brightness(organizer):
    image = await upload_and_download_image(organizer, build_image(mode="I;16", color=0x8000))

    assert image.getpixel((0, 0)) == (128, 128, 128)


async def test_pdf_is_recognized_by_content(organizer, volunteer):
    file = await upload_file(organizer, PDF_CONTENT, name="photo.png")

    response = await volunteer.get(file["url"])

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


async def test_file_is_stored_under_a_generated_name(organizer, list_stored_names):
    file = await upload_file(organizer, name="../poster.png")

    assert list_stored_names() == [file["id"]]


@pytest.mark.parametrize(("build_content", "code"), REFUSED_FILES.values(), ids=list(REFUSED_FILES))
async def test_refused_upload_leaves_no_file(organizer, list_stored_names, build_content, code):
    response = await send_file(organizer, build_content(), name="photo.jpg")

    assert (response.json()["code"], list_stored_names()) == (code, [])


async def test_full_disk_is_a_refusal_that_leaves_no_file(
    organizer, list_stored_names, monkeypatch
):
    def copy_until_full(source, target):
        target.write(source.read(4))
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfileobj", copy_until_full)

    response = await send_file(organizer, PDF_CONTENT)

    assert (response.json()["code"], list_stored_names()) == ("storage_full", [])


async def test_form_without_a_file_names_the_field(organizer):
    response = await organizer.post("/files", data={"file": "text"})

    assert list(response.json()["fieldErrors"]) == ["file"]


async def record_connections_during_upload(account, session_factory):
    connection_counts = []

    async def stream_body():
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())
        yield b"--end--"

    headers = {"Content-Type": "multipart/form-data; boundary=end"}
    response = await account.post("/files", content=stream_body(), headers=headers)
    return response, connection_counts


async def test_no_connection_is_held_while_receiving(organizer, session_factory):
    idle_count = session_factory.kw["bind"].pool.checkedout()

    _, connection_counts = await record_connections_during_upload(organizer, session_factory)

    assert connection_counts == [idle_count]


async def test_volunteer_is_refused_before_the_body_is_read(volunteer, session_factory):
    response, connection_counts = await record_connections_during_upload(volunteer, session_factory)

    assert (response.status_code, connection_counts) == (403, [])


async def test_download_requires_a_session(organizer, client):
    assert (await client.get((await upload_file(organizer))["url"])).status_code == 401
