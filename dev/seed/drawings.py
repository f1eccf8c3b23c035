"""The sample files of the seed data."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

TIMETABLE = [
    ("Monday", "07:30  Reformer", "18:00  Mat Pilates"),
    ("Tuesday", "12:15  Reformer", "18:00  Foundations"),
    ("Wednesday", "07:30  Vinyasa Flow", "19:00  Reformer"),
    ("Thursday", "12:15  Mat Pilates", "18:00  Foundations"),
    ("Friday", "07:30  Reformer", "17:30  Stretch"),
    ("Saturday", "10:00  Vinyasa Flow", "11:30  Reformer"),
]


def create_gradient(size: tuple[int, int], top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(size), top_color, bottom_color)


def draw_window(image: Image.Image, left: int) -> None:
    mask = Image.new("L", (320, 520))
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, 319, 700), 160, fill=255)
    view = create_gradient(mask.size, "#8fcbe8", "#fdeccb")
    ImageDraw.Draw(view).ellipse((-120 - left // 6, 400, 620 - left // 6, 760), "#9dbf9a")
    image.paste(view, (left, 130), mask)
    draw = ImageDraw.Draw(image, "RGBA")
    draw.line((left + 160, 130, left + 160, 650), "#fffaf2", 10)
    draw.line((left, 340, left + 320, 340), "#fffaf2", 10)
    draw.rectangle((left - 14, 645, left + 334, 665), "#fffaf2")
    draw.polygon([(left + 20, 790), (left + 330, 790), (left + 520, 1200), (left + 90, 1200)], "#fff3d045")


@cache
def draw_studio_photo() -> bytes:
    """Return a JPEG of a sunlit room with mats."""
    image = create_gradient((1600, 1200), "#f3e9dc", "#dcc8ae")
    image.paste(create_gradient((1600, 440), "#c99a68", "#a87545"), (0, 760))
    draw = ImageDraw.Draw(image, "RGBA")
    for x in range(-400, 2100, 110):
        draw.line((x, 760, 800 + (x - 800) * 1.9, 1200), "#6b452030", 3)
    draw.rectangle((0, 738, 1600, 762), "#fffaf2")
    for left, mat_color in ((150, "#2c7f8f"), (610, "#d9795b"), (1070, "#5d5fa3")):
        draw_window(image, left)
        center = left + 190
        near_center = 800 + (center - 800) * 1.22
        corners = [
            (center - 105, 860),
            (center + 105, 860),
            (near_center + 165, 1130),
            (near_center - 165, 1130),
        ]
        draw.polygon(corners, mat_color)
        draw.rounded_rectangle((center - 70, 850, center + 70, 900), 25, "#f6efe4")
    for x, y in ((1490, 470), (1440, 560), (1545, 550), (1465, 650), (1530, 640)):
        draw.line((1500, 760, x, y), "#35603f", 6)
        draw.ellipse((x - 34, y - 70, x + 34, y + 30), "#477a52")
    draw.polygon([(1440, 730), (1560, 730), (1542, 850), (1458, 850)], "#b8603f")
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1)).save(output, "JPEG", quality=85)
    return output.getvalue()


@cache
def draw_timetable_pdf() -> bytes:
    page = Image.new("RGB", (1240, 1754), "white")
    draw = ImageDraw.Draw(page)
    draw.rectangle((0, 0, 1240, 280), "#06758c")
    draw.text((100, 100), "Weekly timetable", "white", ImageFont.load_default(80))
    font = ImageFont.load_default(36)
    for row_index, cells in enumerate(TIMETABLE):
        top = 400 + row_index * 150
        for left, text in zip((100, 380, 780), cells, strict=True):
            draw.text((left, top), text, "#0b1622", font)
        draw.line((100, top + 95, 1140, top + 95), "#dde5ed", 2)
    output = BytesIO()
    page.save(output, "PDF", resolution=150, quality=90, title="Weekly timetable")
    return output.getvalue()
