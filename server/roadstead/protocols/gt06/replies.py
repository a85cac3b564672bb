"""Reads the outcome of a command from the text of a GT06 reply."""

import re

from roadstead.enums import CommandType
from roadstead.protocols.messages import CommandReply, ReplyOutcome

# In match order: the reply to an unlock mentions the fuel supply too.
SUBJECT_PATTERNS = {
    CommandType.STATUS_REQUEST: re.compile(r"Battery|GPRS", re.IGNORECASE),
    CommandType.ENGINE_UNLOCK: re.compile(r"restore|resume|HFYD", re.IGNORECASE),
    CommandType.ENGINE_LOCK: re.compile(r"cut.?off|fuel|DYD|delay\s*execution", re.IGNORECASE),
}
DEFERRED_PATTERN = re.compile(r"delay", re.IGNORECASE)
REFUSED_PATTERN = re.compile(r"fail|error|unsuccess|unvalued|invalid|limit", re.IGNORECASE)
SUCCESS_PATTERN = re.compile(r"success|already\s*in\s*the\s*state|\bok\b", re.IGNORECASE)


def get_reply_outcome(reply: CommandReply, command_type: CommandType) -> ReplyOutcome | None:
    """Return None unless `reply` answers `command_type`.

    The caller matches correlation ids. Where the firmware sends none, the text decides.
    """
    if reply.correlation_id is None and not _is_reply_to(reply.text, command_type):
        return None
    if command_type == CommandType.STATUS_REQUEST:
        is_refused = _find_subject(reply.text) is None and REFUSED_PATTERN.search(reply.text)
        return ReplyOutcome.REFUSED if is_refused else ReplyOutcome.SUCCEEDED
    if DEFERRED_PATTERN.search(reply.text):
        return ReplyOutcome.DEFERRED
    if SUCCESS_PATTERN.search(reply.text) and not REFUSED_PATTERN.search(reply.text):
        return ReplyOutcome.SUCCEEDED
    return ReplyOutcome.REFUSED


def _is_reply_to(text: str, command_type: CommandType) -> bool:
    subject = _find_subject(text)
    if subject is None:
        return bool(REFUSED_PATTERN.search(text) or SUCCESS_PATTERN.search(text))
    return subject == command_type


def _find_subject(text: str) -> CommandType | None:
    for command_type, pattern in SUBJECT_PATTERNS.items():
        if pattern.search(text):
            return command_type
    return None
