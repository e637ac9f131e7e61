import pytest


@pytest.fixture(autouse=True)
def list_stored_names(settings, tmp_path, monkeypatch):
    """Give the test an empty upload directory, and a function that lists it."""
    monkeypatch.setattr(settings, "upload_directory", tmp_path)
    return lambda: [path.name for path in tmp_path.iterdir()]
