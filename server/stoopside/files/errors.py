from stoopside.errors import ApiError, ConflictError, ContentTooLargeError


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_file"


class FileTooLargeError(ContentTooLargeError):
    code = "file_too_large"


class TooManyPixelsError(ContentTooLargeError):
    code = "too_many_pixels"


class StorageFullError(ConflictError):
    """Not a 507, because the app reports every 5xx as being offline."""

    code = "storage_full"
