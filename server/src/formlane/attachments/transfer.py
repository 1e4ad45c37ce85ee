"""Images as raw HTTP bodies, and their OpenAPI descriptions for `blueprint.doc`."""

from flask import request

from formlane.attachments.images import MAX_IMAGE_BYTE_COUNT

BINARY_CONTENT = {"schema": {"description": "The bytes of the image."}}
IMAGE_REQUEST_BODY = {"required": True, "content": {"application/octet-stream": BINARY_CONTENT}}
IMAGE_RESPONSES = {"200": {"description": "OK", "content": {"image/jpeg": BINARY_CONTENT, "image/png": BINARY_CONTENT}}}


def read_image_body() -> bytes:
    """Return the request body. A Content-Length above MAX_IMAGE_BYTE_COUNT is refused before the body is read."""
    request.max_content_length = MAX_IMAGE_BYTE_COUNT
    return request.get_data()
