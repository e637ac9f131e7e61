from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from stoopside.files.errors import TooManyPixelsError, UnsupportedFileError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_PIXEL_COUNT = 80_000_000
MAX_STORED_SIZE = (2048, 2048)
# Scaling a much thinner image to MAX_STORED_SIZE would leave it no pixels.
MAX_ASPECT_RATIO = 1000
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, LookupError, RuntimeError)

register_heif_opener()


def normalize_image(source: BinaryIO) -> Image.Image:
    """Decode `source` to an upright RGB image for phones. Only its colour profile is kept."""
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read, so a decompression bomb has allocated nothing.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
                raise UnsupportedFileError(f"size={image.size} exceeds {MAX_ASPECT_RATIO}:1")
            return _copy_pixels(image)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except DECODING_ERRORS as error:
        raise UnsupportedFileError("file is not a valid JPEG, PNG, WebP, HEIC or PDF") from error


def _copy_pixels(image: Image.Image) -> Image.Image:
    image.draft(None, MAX_STORED_SIZE)
    _apply_orientation(image)
    if image.mode == "I;16":
        # Pillow clips 16-bit greyscale to white instead of scaling it.
        image = image.point(lambda value: value / 256)
    pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")
    pixels.thumbnail(MAX_STORED_SIZE)
    result = Image.new("RGB", pixels.size, "white")
    result.paste(pixels, mask=pixels if pixels.mode == "RGBA" else None)
    if image.mode in ("RGB", "RGBA"):
        result.info["icc_profile"] = image.info.get("icc_profile")
    return result


def _apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the other tags again, and raises if one of them is damaged.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)
