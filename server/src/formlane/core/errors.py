"""The catalogue of error codes. The app translates `code`; `message` is for programmers."""

from enum import StrEnum, auto
from typing import Any, ClassVar


class ErrorCode(StrEnum):
    # Any route
    FORBIDDEN = auto()
    INTERNAL_ERROR = auto()
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    UNAUTHORIZED = auto()
    VALIDATION_FAILED = auto()
    VERSION_CONFLICT = auto()

    # Accounts and workspaces
    ACCOUNT_OWNS_WORKSPACES = auto()
    EMAIL_TAKEN = auto()
    INVALID_CREDENTIALS = auto()
    PASSWORD_INCORRECT = auto()
    RESET_CODE_INVALID = auto()
    WORKSPACE_NAME_MISMATCH = auto()

    # Members and security
    ALREADY_MEMBER = auto()
    INVITE_EXPIRED = auto()
    INVITE_INVALID = auto()
    OWNER_PROTECTED = auto()
    ROLE_NAME_TAKEN = auto()

    # Processes and forms
    FIELD_TYPE_CHANGED = auto()
    FIELD_USED_BY_WORKFLOW = auto()
    PROCESS_ARCHIVED = auto()

    # Attachments
    ATTACHMENT_MISSING = auto()
    IMAGE_INVALID = auto()
    IMAGE_TOO_LARGE = auto()

    # Import and export
    EXPORT_TOO_LARGE = auto()
    IMPORT_CONTENT_TOO_LARGE = auto()
    IMPORT_ENCODING_AMBIGUOUS = auto()
    IMPORT_FILE_EMPTY = auto()
    IMPORT_FILE_UNREADABLE = auto()
    IMPORT_QUOTES_UNBALANCED = auto()
    IMPORT_TOO_MANY_COLUMNS = auto()
    IMPORT_TOO_MANY_ROWS = auto()

    # Workflows
    WORKFLOW_INVALID = auto()

    # Records
    ACTION_NOT_ALLOWED = auto()
    ASSIGNEE_NOT_ALLOWED = auto()
    COMMENT_REQUIRED = auto()
    FIELD_LOCKED = auto()
    FORM_VERSION_OUTDATED = auto()
    NO_MATCHING_TRANSITION = auto()
    RECORD_NOT_DELETABLE = auto()
    RECORD_NOT_EDITABLE = auto()
    RECORD_TOO_LARGE = auto()
    SUBMITTER_UNAVAILABLE = auto()
    USER_NOT_MEMBER = auto()
    REFERENCE_UNAVAILABLE = auto()

    # Dashboard
    TOO_MANY_WIDGETS = auto()


class ApiError(Exception):
    """Becomes the response `{code, message, details}`. Neither `message` nor `details` may hold a hidden value."""

    status_code: ClassVar[int]
    default_code: ClassVar[ErrorCode]

    def __init__(self, message: str, code: ErrorCode | None = None, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.details = details or {}


class InvalidRequestError(ApiError):
    status_code = 400
    default_code = ErrorCode.INVALID_REQUEST


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.VERSION_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationError(ApiError):
    status_code = 422
    default_code = ErrorCode.VALIDATION_FAILED


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.SERVICE_UNAVAILABLE
