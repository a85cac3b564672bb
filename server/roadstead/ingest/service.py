"""Handles tracker requests on the event loop. Only commands need a thread of their own."""

import asyncio
from collections.abc import Sequence
from datetime import UTC
from http import HTTPStatus
from uuid import UUID

from pydantic import ValidationError

from roadstead.commands.delivery import claim_next_command
from roadstead.commands.results import record_result
from roadstead.database import open_session
from roadstead.devices.tokens import hash_ingest_token
from roadstead.errors import ApiError, UnauthorizedError
from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.device_store import TokenIdentity
from roadstead.ingest.schemas import (
    CommandResult,
    DeliveredCommand,
    IngestRequest,
    IngestResponse,
    RejectedPosition,
    ReportedPosition,
)
from roadstead.ingest.submission import Submission, SubmissionResult
from roadstead.protocols import osmand
from roadstead.protocols.messages import DecodeError, ReplyOutcome, Report

batch_writer = BatchWriter()


async def ingest_positions(token: str, request: IngestRequest) -> IngestResponse:
    reports: list[Report | None] = []
    messages_by_index: dict[int, str] = {}
    for index, position in enumerate(request.positions):
        try:
            reports.append(_build_report(ReportedPosition.model_validate(position)))
        except ValidationError as error:
            reports.append(None)
            messages_by_index[index] = _describe_error(error)

    result = await _store_submission(Submission(TokenIdentity(hash_ingest_token(token)), reports))

    commands = []
    if request.command_results or result.has_queued_commands:
        command_results = request.command_results or []
        commands = await asyncio.to_thread(_exchange_commands, result.device.id, command_results)
    return IngestResponse(
        accepted_count=len(reports) - len(result.rejections_by_index),
        rejected_positions=[
            RejectedPosition(index=index, reason=reason, message=messages_by_index.get(index))
            for index, reason in result.rejections_by_index.items()
        ],
        commands=commands,
    )


async def ingest_osmand_report(token: str, content: bytes, *, is_json: bool) -> None:
    report: Report | None
    try:
        report = osmand.decode_json(content) if is_json else osmand.decode_query(content)
    except osmand.MissingDeviceIdError as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "missing_device_id", str(error)) from error
    except DecodeError:
        # Counted and acknowledged: phones resend a refused report forever, blocking later ones.
        report = None
    identity = TokenIdentity(hash_ingest_token(token))
    await _store_submission(Submission(identity, [report], uses_device_speed_unit=not is_json))


async def _store_submission(submission: Submission) -> SubmissionResult:
    result = await batch_writer.submit(submission)
    if result is None:
        raise UnauthorizedError
    return result


def _build_report(position: ReportedPosition) -> Report:
    return Report(
        recorded_at=position.ts if position.ts.tzinfo else position.ts.replace(tzinfo=UTC),
        latitude=position.lat,
        longitude=position.lon,
        speed_kmh=position.speed_kmh,
        heading=position.heading,
        satellite_count=position.satellites,
        ignition=position.ignition,
        event=position.event,
    )


def _describe_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    return ": ".join([*map(str, detail["loc"]), detail["msg"]])


def _exchange_commands(device_id: UUID, results: Sequence[CommandResult]) -> list[DeliveredCommand]:
    commands = []
    with open_session() as session:
        for result in results:
            outcome = ReplyOutcome.SUCCEEDED if result.success else ReplyOutcome.REFUSED
            record_result(session, device_id, result.id, outcome, result.response or "")
        while command := claim_next_command(session, device_id):
            commands.append(DeliveredCommand.model_validate(command))
    return commands
