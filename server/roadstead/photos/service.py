from hashlib import sha256
from typing import Literal

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roadstead.errors import NotFoundError
from roadstead.models import Vehicle, VehiclePhoto
from roadstead.photos.images import resize_photo
from roadstead.websocket.publisher import Topic, publish_change

PhotoSize = Literal["list", "full"]


def get_photo(session: Session, vehicle: Vehicle, size: PhotoSize) -> bytes:
    column = VehiclePhoto.full_jpeg if size == "full" else VehiclePhoto.list_jpeg
    jpeg = session.scalar(select(column).where(VehiclePhoto.vehicle_id == vehicle.id))
    if jpeg is None:
        raise NotFoundError("photo of vehicle", vehicle.id)
    return jpeg


def save_photo(session: Session, vehicle: Vehicle, content: bytes) -> None:
    jpeg_by_column = resize_photo(content)._asdict()
    session.execute(
        insert(VehiclePhoto)
        .values(vehicle_id=vehicle.id, **jpeg_by_column)
        .on_conflict_do_update(index_elements=[VehiclePhoto.vehicle_id], set_=jpeg_by_column)
    )
    vehicle.photo_url = f"/vehicles/{vehicle.id}/photo?v={sha256(content).hexdigest()[:8]}"
    publish_change(session, vehicle.workspace_id, Topic.ASSETS)


def delete_photo(session: Session, vehicle: Vehicle) -> None:
    session.execute(delete(VehiclePhoto).where(VehiclePhoto.vehicle_id == vehicle.id))
    vehicle.photo_url = None
    publish_change(session, vehicle.workspace_id, Topic.ASSETS)
