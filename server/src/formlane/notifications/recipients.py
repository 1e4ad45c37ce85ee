"""Finds the members who receive a rule's notification, without loading or testing the rest of the workspace."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, or_, select

from formlane.access.members import MEMBER_ROWS, MEMBERS_STATEMENT, parse_member
from formlane.access.rules import Member, can_read_record, get_represented_ids
from formlane.core.bulk_statements import build_id_array
from formlane.core.database import fetch_rows
from formlane.members.models import DelegationPeriod
from formlane.notifications.definitions import Recipient
from formlane.notifications.models import NotificationRule
from formlane.outbox.service import EventData
from formlane.records.definitions import RecordData

ADDRESSEE_IDS = build_id_array("addressee_ids")
DELEGATE_IDS = select(DelegationPeriod.delegate_id).where(DelegationPeriod.workspace_id == bindparam("workspace_id"))
CANDIDATES_STATEMENT = MEMBERS_STATEMENT.where(
    or_(
        MEMBER_ROWS.c.user_id == any_(ADDRESSEE_IDS),
        MEMBER_ROWS.c.role_id == any_(ADDRESSEE_IDS),
        MEMBER_ROWS.c.user_id.in_(DELEGATE_IDS),
    )
)


class RuleMatch(NamedTuple):
    event: EventData
    rule: NotificationRule
    record: RecordData

    @property
    def addressee_ids(self) -> list[UUID]:
        """The users and roles that the rule can address."""
        return [*self.rule.recipient_role_ids, *self.event.assignee_ids, self.record.submitter_id]


def is_recipient(member: Member, match: RuleMatch) -> bool:
    event, rule, record = match
    is_match_by_recipient = {
        Recipient.ROLE: member.role_id in rule.recipient_role_ids and not event.is_reassignment,
        Recipient.ASSIGNEE: not get_represented_ids(member, record).keys().isdisjoint(event.assignee_ids),
        Recipient.SUBMITTER: member.user_id == record.submitter_id and not event.is_reassignment,
    }
    return any(is_match_by_recipient[recipient] for recipient in rule.recipients) and can_read_record(member, record)


def load_candidates(matches: Iterable[RuleMatch]) -> list[Member]:
    """Return the members whom `matches` address, and every delegate in their workspaces."""
    addressee_ids_by_workspace_id: dict[UUID, set[UUID]] = defaultdict(set)
    for match in matches:
        addressee_ids_by_workspace_id[match.event.workspace_id].update(match.addressee_ids)
    return [
        parse_member(*row)
        for workspace_id, ids in addressee_ids_by_workspace_id.items()
        for row in fetch_rows(CANDIDATES_STATEMENT, {"workspace_id": workspace_id, "addressee_ids": list(ids)})
    ]


class RecipientIndex:
    def __init__(self, matches: Iterable[RuleMatch]) -> None:
        self._members_by_addressee_id: dict[UUID, list[Member]] = defaultdict(list)
        for member in load_candidates(matches):
            delegated_ids = [item for delegator in member.delegators for item in (delegator.user_id, delegator.role_id)]
            for addressee_id in [*member.assignee_ids, *delegated_ids]:
                self._members_by_addressee_id[addressee_id].append(member)

    def get_user_ids(self, match: RuleMatch) -> set[UUID]:
        return {
            member.user_id
            for addressee_id in match.addressee_ids
            for member in self._members_by_addressee_id[addressee_id]
            if is_recipient(member, match)
        }
