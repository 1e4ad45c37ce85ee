"""Generates images and uploads them as a device does."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_test_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(size=(40, 20), **options):
    return encode_test_image(Image.new("RGB", size, "red"), **options)


def open_image(response):
    return Image.open(BytesIO(response.data))


def put_attachment(actor, content, attachment_id=None):
    path = f"/api/attachments/{attachment_id or uuid4()}?workspaceId={actor.membership.workspace_id}"
    return actor.client.put(path, data=content, content_type="application/octet-stream")


def upload_attachment(actor, content=None, attachment_id=None):
    attachment_id = attachment_id or str(uuid4())
    response = put_attachment(actor, content or build_photo(), attachment_id)
    assert response.status_code == 204, response.json
    return attachment_id


def get_attachment(actor, attachment_id, suffix=""):
    # Buffering closes the file that the response streams.
    return actor.client.get(f"/api/attachments/{attachment_id}{suffix}", buffered=True)
