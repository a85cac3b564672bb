from hashlib import sha256
from io import BytesIO
from typing import Literal

from PIL import Image, ImageOps
from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.errors import NotFoundError
from roadstead.models import Vehicle, VehiclePhoto

PhotoSize = Literal["list", "full"]

LIST_SIZE_PX = 480
FULL_SIZE_PX = 1600


def get_photo(session: Session, vehicle: Vehicle, size: PhotoSize) -> bytes:
    column = VehiclePhoto.full_jpeg if size == "full" else VehiclePhoto.list_jpeg
    jpeg = session.scalar(select(column).where(VehiclePhoto.vehicle_id == vehicle.id))
    if jpeg is None:
        raise NotFoundError("photo of vehicle", vehicle.id)
    return jpeg


def save_photo(session: Session, vehicle: Vehicle, content: bytes) -> None:
    image = ImageOps.exif_transpose(Image.open(BytesIO(content))).convert("RGB")
    full_jpeg = _encode_jpeg(image, FULL_SIZE_PX)
    list_jpeg = _encode_jpeg(image, LIST_SIZE_PX)
    session.merge(VehiclePhoto(vehicle_id=vehicle.id, list_jpeg=list_jpeg, full_jpeg=full_jpeg))
    vehicle.photo_url = f"/vehicles/{vehicle.id}/photo?v={sha256(content).hexdigest()[:8]}"


def _encode_jpeg(image: Image.Image, max_size_px: int) -> bytes:
    image.thumbnail((max_size_px, max_size_px))
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
