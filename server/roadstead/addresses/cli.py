import re
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import Progress
from sqlalchemy import text
from sqlalchemy.orm import Session

from roadstead.addresses import osm, storage
from roadstead.database import open_session

# Matches the extension and the "-latest" or "-270109" that download sites append to a region.
FILE_NAME_SUFFIX = re.compile(r"(-latest|-\d{6,8})?(\.osm)?\.pbf$")

app = typer.Typer()


@app.command()
def import_addresses(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf extract.")],
    region: Annotated[
        str | None,
        typer.Option(help="The region to replace. Default: 'ontario' for ontario-latest.osm.pbf."),
    ] = None,
) -> None:
    """Load streets and districts from OpenStreetMap, replacing those of the same region."""
    region = region or FILE_NAME_SUFFIX.sub("", file.name.lower())
    try:
        with open_session() as session:
            segment_count, district_count = _replace_region(session, region, file)
            regions = storage.list_regions(session)
    except osm.InvalidExtractError as error:
        raise SystemExit(f"Error: {file}: {error}. No address was changed.") from None
    typer.echo(f"Imported {segment_count:,} street segments and {district_count:,} districts.")
    typer.echo(f"Regions: {', '.join(regions)}")


@app.command()
def delete_addresses(region: Annotated[str, typer.Argument(help="The region to delete.")]) -> None:
    """Delete the streets and districts of one imported region."""
    with open_session() as session:
        regions = storage.list_regions(session)
        if region not in regions:
            raise SystemExit(f"Error: region {region!r} is not one of {regions}")
        storage.delete_region(session, region)
    typer.echo(f"Deleted region {region}.")


def _replace_region(session: Session, region: str, path: Path) -> tuple[int, int]:
    """Return the inserted (segment_count, district_count)."""
    with Progress() as progress:
        task_id = progress.add_task(f"Importing {region}", total=None)
        street_count = osm.count_streets(path)
        storage.delete_region(session, region)
        district_count = storage.insert_districts(session, region, osm.read_districts(path))
        streets = progress.track(osm.read_streets(path), total=street_count, task_id=task_id)
        segment_count = storage.insert_streets(session, region, streets)
    if segment_count == 0:
        raise osm.InvalidExtractError("the extract contains no named streets")
    session.execute(text("ANALYZE street_segments, districts"))
    return segment_count, district_count
