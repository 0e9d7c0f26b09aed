"""Draws the velocity-time graph that the sample questions refer to."""

import io

from PIL import Image, ImageDraw, ImageFont

IMAGE_SIZE = (840, 520)
ORIGIN = (110, 420)
PIXELS_PER_SECOND = 100
PIXELS_PER_VELOCITY_UNIT = 38
# (time in s, velocity in m/s)
GRAPH_POINTS = [(0, 0), (2, 8), (6, 8)]


def to_pixels(time: float, velocity: float) -> tuple[float, float]:
    return ORIGIN[0] + time * PIXELS_PER_SECOND, ORIGIN[1] - velocity * PIXELS_PER_VELOCITY_UNIT


def draw_velocity_graph() -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "white")
    canvas = ImageDraw.Draw(image)
    font = ImageFont.load_default(34)
    for time in (2, 4, 6):
        canvas.line([to_pixels(time, 0), to_pixels(time, 8)], "lightgray", 2)
        canvas.text(to_pixels(time, -0.4), str(time), "black", font, "ma")
    for velocity in (0, 4, 8):
        canvas.line([to_pixels(0, velocity), to_pixels(6, velocity)], "lightgray", 2)
        canvas.text(to_pixels(-0.2, velocity), str(velocity), "black", font, "rm")
    canvas.line([to_pixels(0, 9.3), to_pixels(0, 0), to_pixels(6.8, 0)], "black", 4)
    canvas.text(to_pixels(0, 9.6), "v (m/s)", "black", font, "ms")
    canvas.text(to_pixels(6.8, -0.4), "t (s)", "black", font, "ma")
    canvas.line([to_pixels(*point) for point in GRAPH_POINTS], "#3B6FE8", 7, "curve")
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()
