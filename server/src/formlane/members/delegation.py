"""Delegation periods. Callers hold the workspace's change counter lock."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, timezone
from uuid import UUID

from sqlalchemy import delete

from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.members.models import DelegationPeriod
from formlane.members.service import check_active_member
from formlane.security.log import log_security_event
from formlane.security.models import SecurityEventType


@dataclass(frozen=True)
class DelegationRequest:
    delegate_id: UUID
    first_day: date
    last_day: date
    utc_offset_minutes: int = 0


def save_delegation_period(member: Member, user_id: UUID, request: DelegationRequest) -> None:
    check_active_member(member.workspace_id, user_id)
    check_active_member(member.workspace_id, request.delegate_id)
    if request.delegate_id == user_id:
        raise build_field_error({"delegateId": ["Must differ from userId."]})
    if request.last_day < request.first_day:
        raise build_field_error({"lastDay": ["Must not be before firstDay."]})
    midnight = time(tzinfo=timezone(timedelta(minutes=request.utc_offset_minutes)))
    period = DelegationPeriod(
        workspace_id=member.workspace_id,
        user_id=user_id,
        delegate_id=request.delegate_id,
        first_day=request.first_day,
        last_day=request.last_day,
        starts_at=datetime.combine(request.first_day, midnight),
        ends_at=datetime.combine(request.last_day, midnight) + timedelta(days=1),
    )
    db.session.merge(period)
    log_security_event(member, SecurityEventType.DELEGATION_CHANGED, subject_user_id=user_id)


def delete_delegation_period(member: Member, user_id: UUID) -> None:
    check_active_member(member.workspace_id, user_id)
    statement = delete(DelegationPeriod).filter_by(workspace_id=member.workspace_id, user_id=user_id)
    if db.session.scalar(statement.returning(DelegationPeriod.user_id)):
        log_security_event(member, SecurityEventType.DELEGATION_CHANGED, subject_user_id=user_id)
