"""Search conditions. `%` and `_` in the search text are matched literally."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, false, func

from roadstead.models import User, Vehicle

SEPARATORS = " -()."


def remove_separators(text: str) -> str:
    return re.sub(f"[{re.escape(SEPARATORS)}\u2010-\u2015]", "", text)


def match_text(column: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    return column.icontains(text, autoescape=True)


def match_code(column: SQLColumnExpression[str | None], text: str) -> ColumnElement[bool]:
    """Match a plate, IMEI or phone number, however either side is spaced or dashed."""
    code = remove_separators(text)
    return match_text(func.translate(column, SEPARATORS, ""), code) if code else false()


def match_vehicle(text: str) -> ColumnElement[bool]:
    return match_text(Vehicle.name, text) | match_code(Vehicle.plate, text)


def match_user(text: str) -> ColumnElement[bool]:
    return match_text(User.name, text) | match_text(User.email, text)
