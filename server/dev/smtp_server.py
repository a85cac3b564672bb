"""`python -m dev.smtp_server`: accepts every message and saves it as an .eml file."""

import asyncio
from email import message_from_bytes, policy
from pathlib import Path

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import load_dev_settings
from roadstead.clock import get_current_time
from roadstead.config import get_settings


class MailboxHandler:
    def __init__(self, mailbox_directory: Path) -> None:
        self.mailbox_directory = mailbox_directory.resolve()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.mailbox_directory.mkdir(parents=True, exist_ok=True)
        path = self.mailbox_directory / f"{get_current_time():%Y%m%d-%H%M%S-%f}.eml"
        path.write_bytes(content)
        subject = message_from_bytes(content, policy=policy.default)["Subject"]
        typer.echo(f"To {', '.join(envelope.rcpt_tos)}: {subject} ({path})")
        return "250 OK"


async def serve_smtp() -> None:
    handler = MailboxHandler(load_dev_settings().mailbox_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True),
        "127.0.0.1",
        get_settings().smtp_port,
    )
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(serve_smtp())
