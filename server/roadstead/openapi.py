"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from roadstead.api import build_api

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_api().openapi(), indent=2) + "\n")
