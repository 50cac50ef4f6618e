"""Maps the Cloud API's error codes to the reasons that the app translates."""

from collections.abc import Collection

from cartera.chat.schemas import ErrorCode

GRAPH_CODES_BY_REASON: dict[ErrorCode, Collection[int]] = {
    "window_closed": {131047},
    "undeliverable": {131021, 131026, 131030, 131049, 131050, 131062, 130472},
    "media_too_large": {131052},
    "unsupported_format": {131053},
    "template_unavailable": {132000, 132001, 132005, 132007, 132012, 132015, 132016},
    "rate_limited": {4, 80007, 130429, 131056},
    "whatsapp_unavailable": {1, 2, 131000, 131016, 131057, 133004},
    "token_revoked": {0, 3, 10, 190, 131005, *range(200, 300)},
    "account_restricted": {33, 368, 130497, 131031, 131042, 131045, 131048, 131064, 133010},
}
TRANSIENT_REASONS: Collection[ErrorCode] = {"rate_limited", "whatsapp_unavailable"}


def get_error_reason(graph_code: int | None) -> ErrorCode:
    return next(
        (reason for reason, codes in GRAPH_CODES_BY_REASON.items() if graph_code in codes),
        "rejected",
    )


class WhatsAppError(Exception):
    """A failed exchange. With the reason `unknown_outcome`, WhatsApp may have acted on it."""

    def __init__(self, reason: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.reason = reason

    @property
    def is_transient(self) -> bool:
        """Whether WhatsApp did not act on the request, and may accept it later."""
        return self.reason in TRANSIENT_REASONS
