from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEMO_DIRECTORY = SERVER_DIRECTORY / "dev" / "demo"
APP_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
