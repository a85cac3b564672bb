from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.commands import service
from roadstead.commands.schemas import CommandCreate, CommandQuery, CommandRead
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page

router = APIRouter(
    prefix="/commands",
    tags=["commands"],
    dependencies=[require_permission(Permission.REQUEST_STATUS)],
)

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]


@router.get("")
def list_commands(
    session: DatabaseSession, user: CurrentUser, query: Annotated[CommandQuery, Query()]
) -> Page[CommandRead]:
    return service.list_commands(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_command(
    session: DatabaseSession,
    user: CurrentUser,
    request: CommandCreate,
    idempotency_key: IdempotencyKey = None,
) -> CommandRead:
    """Queue a command.

    A refusal is a 409 with the code `no_device`, `command_unsupported`, `no_position`,
    `position_stale`, `vehicle_moving` or `idempotency_key_reused`.
    """
    command = service.create_command(session, user, request, idempotency_key)
    return CommandRead.model_validate(command)
