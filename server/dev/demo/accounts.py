"""The test logins of dev/accounts.json. The first workspace gets the demo fleet."""

from pydantic import BaseModel

from dev.paths import APP_DEV_DIRECTORY
from roadstead.enums import Role


class DemoUser(BaseModel):
    name: str
    email: str
    role: Role


class DemoWorkspace(BaseModel):
    name: str
    timezone: str
    users: list[DemoUser]


class DemoAccounts(BaseModel):
    password: str
    workspaces: list[DemoWorkspace]

    @property
    def manager_email(self) -> str:
        return next(user.email for user in self.workspaces[0].users if user.role is Role.MANAGER)


def load_accounts() -> DemoAccounts:
    return DemoAccounts.model_validate_json((APP_DEV_DIRECTORY / "accounts.json").read_bytes())
