"""The operations that the gateway needs from each TCP protocol."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime

from roadstead.enums import CommandType, DeviceProtocol
from roadstead.protocols.gt06 import decoding as gt06_decoding
from roadstead.protocols.gt06 import encoding as gt06_encoding
from roadstead.protocols.gt06 import framing as gt06_framing
from roadstead.protocols.gt06 import replies as gt06_replies
from roadstead.protocols.messages import CommandReply, Message, ReplyOutcome
from roadstead.protocols.teltonika import decoding as teltonika_decoding
from roadstead.protocols.teltonika import encoding as teltonika_encoding
from roadstead.protocols.teltonika import framing as teltonika_framing
from roadstead.protocols.teltonika import replies as teltonika_replies


@dataclass(frozen=True)
class TcpCodec:
    protocol: DeviceProtocol
    login_rejection: bytes
    command_payloads: Mapping[CommandType, bytes]
    pop_frame: Callable[[bytearray], bytes | None]
    decode_frame: Callable[[bytes], Message]
    encode_acknowledgement: Callable[[bytes, datetime], bytes]
    encode_command: Callable[[bytes, int], bytes]
    get_reply_outcome: Callable[[CommandReply, CommandType], ReplyOutcome | None]


TELTONIKA_CODEC = TcpCodec(
    protocol=DeviceProtocol.TELTONIKA,
    login_rejection=teltonika_encoding.LOGIN_REJECTED,
    command_payloads=teltonika_encoding.COMMAND_PAYLOADS,
    pop_frame=teltonika_framing.pop_frame,
    decode_frame=teltonika_decoding.decode_frame,
    encode_acknowledgement=teltonika_encoding.encode_acknowledgement,
    encode_command=teltonika_encoding.encode_command,
    get_reply_outcome=teltonika_replies.get_reply_outcome,
)

GT06_CODEC = TcpCodec(
    protocol=DeviceProtocol.GT06,
    login_rejection=b"",
    command_payloads=gt06_encoding.COMMAND_PAYLOADS,
    pop_frame=gt06_framing.pop_frame,
    decode_frame=gt06_decoding.decode_frame,
    encode_acknowledgement=gt06_encoding.encode_acknowledgement,
    encode_command=gt06_encoding.encode_command,
    get_reply_outcome=gt06_replies.get_reply_outcome,
)
