"""Draws the demo's receipts and signatures."""

import math
from io import BytesIO

from PIL import Image, ImageDraw


def encode_png(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


def draw_receipt(text: str) -> bytes:
    image = Image.new("RGB", (720, 960), "#b9a58c")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((110, 70, 610, 890), fill="#fbfaf6")
    canvas.multiline_text((360, 210), text, fill="#26282b", anchor="mm", align="center", spacing=24, font_size=46)
    for index, top in enumerate(range(380, 820, 64)):
        canvas.rounded_rectangle((160, top, 330 + index * 37 % 110, top + 16), radius=8, fill="#d5d3cc")
        canvas.rounded_rectangle((490, top, 560, top + 16), radius=8, fill="#d5d3cc")
    return encode_png(image)


def draw_signature(name: str) -> bytes:
    """Draw one loop for each letter of `name`, with a height that depends on the letter."""
    points = []
    for index in range(len(name) * 40):
        angle = index / 40 * math.tau
        height = 20 + ord(name[index // 40]) * 29 % 70
        points.append((140 + index * 2.4 + 34 * math.sin(angle), 240 - index / 9 - height * (1 - math.cos(angle))))
    image = Image.new("RGBA", (900, 300))
    ImageDraw.Draw(image).line(points, fill="black", width=6, joint="curve")
    return encode_png(image)


DRAW_FUNCTION_BY_KIND = {"receipt": draw_receipt, "signature": draw_signature}
