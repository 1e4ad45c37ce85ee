"""Decides which values may be copied. Publish refuses the other copies, and a running workflow skips them."""

from collections import defaultdict
from collections.abc import Iterator, Sequence, Set
from uuid import UUID

from sqlalchemy import select

from formlane.access.roles import load_access_by_role_id
from formlane.access.rules import NO_ACCESS, Scope
from formlane.core.database import db
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.linked_records.rules import get_link_rules
from formlane.workflows.definitions import FieldCopy, LinkRule
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.validation.issues import IssueCode

MATCHING_ATTRIBUTE_NAMES = ("type", "multiple", "unit", "currency", "lookup_table_id")


def can_copy_field(source: FieldDef, target: FieldDef) -> bool:
    """lib/linked-records/ repeats this rule for the editor, checked by the same test vectors."""
    return (
        HANDLERS_BY_TYPE[source.type].is_copyable
        and target.calculation is None
        and all(getattr(source, name) == getattr(target, name) for name in MATCHING_ATTRIBUTE_NAMES)
        and set(source.options or []) <= set(target.options or [])
    )


def find_revealing_copies(source_process_id: UUID, rule: LinkRule) -> Iterator[FieldCopy]:
    """Yield each copy whose target is visible to a role that its source is hidden from."""
    source_access_by_role_id = load_access_by_role_id(source_process_id)
    restricted_keys = {key for access in source_access_by_role_id.values() for key in access.hidden_field_keys}
    for role_id, target_access in load_access_by_role_id(rule.process_id).items():
        if target_access.read == Scope.NONE:
            continue
        source_access = source_access_by_role_id.get(role_id, NO_ACCESS)
        # Nobody has decided which restricted fields a role may see until it reads the source.
        hidden_keys = restricted_keys if source_access.read == Scope.NONE else source_access.hidden_field_keys
        for field_copy in rule.field_copies:
            if field_copy.source_key in hidden_keys and field_copy.target_key not in target_access.hidden_field_keys:
                yield field_copy


def find_copy_issues(
    source_process_id: UUID, rule: LinkRule, source_fields: Sequence[FieldDef], target_fields: Sequence[FieldDef]
) -> dict[FieldCopy, IssueCode]:
    source_by_key = {field.key: field for field in source_fields}
    target_by_key = {field.key: field for field in target_fields}
    code_by_copy = dict.fromkeys(find_revealing_copies(source_process_id, rule), IssueCode.HIDDEN_FIELD_COPY)
    for field_copy in rule.field_copies:
        source, target = source_by_key.get(field_copy.source_key), target_by_key.get(field_copy.target_key)
        if not (source and target and can_copy_field(source, target)):
            code_by_copy[field_copy] = IssueCode.INCOMPATIBLE_FIELD_COPY
    return code_by_copy


def load_target_keys(source_process_id: UUID, source_keys: Set[str]) -> dict[UUID, set[str]]:
    """Return, by process id, the fields into which any published version has copied one of `source_keys`."""
    target_keys_by_process_id = defaultdict(set)
    for version in db.session.scalars(select(WorkflowVersion).where(WorkflowVersion.process_id == source_process_id)):
        for rule in get_link_rules(version):
            for field_copy in rule.field_copies:
                if field_copy.source_key in source_keys:
                    target_keys_by_process_id[rule.process_id].add(field_copy.target_key)
    return target_keys_by_process_id
