"""Reads the outcome of a command from the text of a Codec 12 reply."""

import re

from roadstead.enums import CommandType
from roadstead.protocols.messages import CommandReply, ReplyOutcome

OUTPUT_STATE = r"DOUT1:\s*(Already set to\s*)?"
SUCCESS_PATTERNS = {
    CommandType.ENGINE_LOCK: re.compile(OUTPUT_STATE + r"(1|ON)\b", re.IGNORECASE),
    CommandType.ENGINE_UNLOCK: re.compile(OUTPUT_STATE + r"(0|OFF)\b", re.IGNORECASE),
    CommandType.STATUS_REQUEST: re.compile(r"Data Link|GPRS", re.IGNORECASE),
}
DEFERRED_PATTERN = re.compile(r"queued", re.IGNORECASE)
REFUSED_PATTERN = re.compile(r"disabled from CFG|Bad syntax|invalid|ERROR", re.IGNORECASE)


def get_reply_outcome(reply: CommandReply, command_type: CommandType) -> ReplyOutcome | None:
    """Return None unless `reply` answers `command_type`.

    Replies carry no correlation id and share their frame type with unsolicited serial-port data,
    so only the text identifies the command.
    """
    if DEFERRED_PATTERN.search(reply.text):
        return None if command_type == CommandType.STATUS_REQUEST else ReplyOutcome.DEFERRED
    for answered_type, pattern in SUCCESS_PATTERNS.items():
        if pattern.search(reply.text):
            return ReplyOutcome.SUCCEEDED if answered_type == command_type else None
    return ReplyOutcome.REFUSED if REFUSED_PATTERN.search(reply.text) else None
