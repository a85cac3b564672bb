"""Entry point of the TCP gateway for Teltonika and GT06 trackers: `python -m roadstead.gateway`."""

import asyncio
import logging
import signal
import ssl
from contextlib import suppress

import uvloop

from roadstead.config import Settings, get_settings
from roadstead.garbage_collection import configure_garbage_collector
from roadstead.ingest.tcp.server import TrackerServer
from roadstead.logs import configure_logging
from roadstead.protocols.tcp_codecs import GT06_CODEC, TELTONIKA_CODEC
from roadstead.tracking.uptime import ProcessKind, track_uptime

logger = logging.getLogger("roadstead.gateway")


def create_tls_context(settings: Settings) -> ssl.SSLContext | None:
    """Return None for plain TCP, which only loopback allows without an explicit setting."""
    if settings.gateway_tls_certificate_file is None:
        if not settings.gateway_host.is_loopback and not settings.gateway_allow_plain_tcp:
            raise SystemExit(
                f"GATEWAY_HOST={settings.gateway_host} is not a loopback address. Set "
                "GATEWAY_TLS_CERTIFICATE_FILE, or GATEWAY_ALLOW_PLAIN_TCP=true on a private APN."
            )
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    try:
        context.load_cert_chain(
            settings.gateway_tls_certificate_file, settings.gateway_tls_key_file
        )
    except OSError as error:
        raise SystemExit(
            f"Cannot load GATEWAY_TLS_CERTIFICATE_FILE with GATEWAY_TLS_KEY_FILE: {error}"
        ) from None
    return context


async def run_gateway(settings: Settings) -> None:
    tls_context = create_tls_context(settings)
    host = str(settings.gateway_host)
    server = TrackerServer()
    listeners = [(TELTONIKA_CODEC, settings.teltonika_port), (GT06_CODEC, settings.gt06_port)]
    for codec, port in listeners:
        try:
            await server.add_listener(codec, host, port, tls_context)
        except OSError as error:
            raise SystemExit(f"Cannot listen for {codec.protocol} trackers: {error}") from None
        logger.info("listening for %s trackers on %s port %d", codec.protocol, host, port)

    monitor_task = asyncio.create_task(server.monitor_connections())
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, monitor_task.cancel)
    async with track_uptime(ProcessKind.GATEWAY):
        with suppress(asyncio.CancelledError):
            await monitor_task
    await server.shut_down()


if __name__ == "__main__":
    configure_logging()
    configure_garbage_collector()
    uvloop.run(run_gateway(get_settings()))
