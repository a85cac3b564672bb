from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.auth.passwords import hash_password
from roadstead.auth.sessions import revoke_sessions
from roadstead.errors import InvalidFieldError, NotFoundError
from roadstead.models import User, Workspace
from roadstead.pagination import Page, fetch_page
from roadstead.search import match_user
from roadstead.users.schemas import UserCreate, UserQuery, UserRead, WorkspaceCreate


def create_workspace(session: Session, request: WorkspaceCreate) -> Workspace:
    workspace = Workspace(
        name=request.name, timezone=request.timezone.key, distance_unit=request.distance_unit
    )
    session.add(workspace)
    session.flush()
    return workspace


def get_workspace(session: Session, workspace_id: UUID) -> Workspace:
    workspace = session.get(Workspace, workspace_id)
    if workspace is None:
        raise NotFoundError("workspace", workspace_id)
    return workspace


def list_workspaces(session: Session) -> list[Workspace]:
    return list(session.scalars(select(Workspace).order_by(Workspace.name)))


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == normalize_email(email)))


def get_user_by_email(session: Session, email: str) -> User:
    user = find_user_by_email(session, email)
    if user is None:
        raise NotFoundError("user", email)
    return user


def list_workspace_users(session: Session, workspace: Workspace) -> list[User]:
    return list(session.scalars(select(User).filter_by(workspace=workspace).order_by(User.name)))


def list_users(session: Session, workspace: Workspace, query: UserQuery) -> Page[UserRead]:
    statement = select(User).where(User.workspace_id == workspace.id, match_user(query.search))
    if query.role:
        statement = statement.where(User.role == query.role)
    users, next_cursor = fetch_page(session, statement, query, sort_key=[User.name, User.id])
    return Page(items=[UserRead.model_validate(user) for user in users], next_cursor=next_cursor)


def create_user(session: Session, workspace: Workspace, request: UserCreate) -> User:
    if find_user_by_email(session, request.email):
        raise InvalidFieldError("email", "duplicate", f"user {request.email} already exists")
    user = User(
        workspace=workspace,
        name=request.name,
        email=normalize_email(request.email),
        role=request.role,
        password_hash=None if request.password is None else hash_password(request.password),
    )
    session.add(user)
    session.flush()
    return user


def set_password(session: Session, user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_sessions(session, user)


def deactivate_user(session: Session, user: User) -> None:
    user.active = False
    revoke_sessions(session, user)
