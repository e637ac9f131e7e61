from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def build_image(image_format="PNG", size=(300, 200), mode="RGB", color="blue", **options):
    content = BytesIO()
    Image.new(mode, size, color).save(content, image_format, **options)
    return content.getvalue()


def send_file(account, content, name="upload.bin"):
    return account.post("/files", files={"file": (name, content)})


async def upload_file(organizer, content=None, name="upload.bin"):
    response = await send_file(organizer, content or build_image(), name)
    assert response.status_code == 201, response.text
    return response.json()
