"""The processes of the development server. When one exits, all are stopped."""

import os
import shlex
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from honcho.manager import Manager

from dev.paths import SERVER_DIRECTORY
from dev.settings import DevSettings

PYTHON = f"{shlex.quote(sys.executable)} -m"
CELERY = f"{PYTHON} celery --app roadstead.worker --quiet"


def list_commands(settings: DevSettings, state_directory: Path) -> dict[str, str]:
    """Return the shell command of each process name."""
    schedule_path = shlex.quote(str(state_directory / "beat-schedule"))
    return {
        "api": (
            f"{PYTHON} uvicorn --factory roadstead.main:create_app"
            f" --host {shlex.quote(settings.api_host)} --port {settings.api_port}"
            " --log-level warning --timeout-graceful-shutdown 2"
        ),
        "worker": (
            f"{CELERY} worker --pool threads --concurrency 2"
            " --without-gossip --without-mingle --without-heartbeat"
        ),
        "beat": f"{CELERY} beat --schedule {schedule_path}",
        "gateway": f"{PYTHON} roadstead.gateway",
        "smtp": f"{PYTHON} dev.smtp_server",
        "oidc": "node --import tsx ../dev/oidc-provider.ts",
        "simulator": f"{PYTHON} dev.simulator",
    }


def run_processes(settings: DevSettings, *, with_simulator: bool) -> int:
    """Block until Ctrl-C, SIGTERM or the exit of a process, and return the exit status."""
    manager = Manager()
    environment = {**os.environ, "PYTHONUNBUFFERED": "1"}
    with TemporaryDirectory(prefix="roadstead-dev-") as state_directory:
        commands = list_commands(settings, Path(state_directory))
        if not with_simulator:
            del commands["simulator"]
        for name, command in commands.items():
            manager.add_process(name, f"exec {command}", env=environment, cwd=SERVER_DIRECTORY)
        manager.loop()
    return int(manager.returncode)
