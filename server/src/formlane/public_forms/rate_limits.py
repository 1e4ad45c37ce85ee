"""Limits for each address admit a crowd on one network. Limits for each link bound what many addresses can add."""

from flask import request
from werkzeug import Response

from formlane.core.http.rate_limits import build_rate_limit


def get_link_key() -> str:
    return str((request.view_args or {})["token"])


def is_success(response: Response) -> bool:
    return response.status_code < 400


limit_views_by_address = build_rate_limit("600 per 10 minutes")
limit_submissions_by_address = build_rate_limit("60 per minute; 300 per hour")
limit_submissions_by_link = build_rate_limit("1000 per hour", get_key=get_link_key, is_counted=is_success)
limit_uploads_by_address = build_rate_limit("120 per minute; 600 per hour")
limit_uploads_by_link = build_rate_limit("2000 per hour", get_key=get_link_key, is_counted=is_success)
