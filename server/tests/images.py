from io import BytesIO

from PIL import Image


def encode_image(size=(80, 60), mode="RGB", color="red", image_format="JPEG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
