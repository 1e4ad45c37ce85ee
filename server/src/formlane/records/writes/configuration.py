"""What record writes read about a workspace, apart from its records."""

from collections.abc import Collection, Set
from functools import cached_property, lru_cache
from uuid import UUID

from formlane.access.rules import Member
from formlane.forms.definitions import FieldDef
from formlane.records.definitions import RecordData
from formlane.records.writes.definitions import FormVersionData, ProcessData, WorkflowVersionData
from formlane.records.writes.member_forms import MemberForm, build_member_form
from formlane.records.writes.storage import loading
from formlane.workflows.definitions import get_step_only_keys


class Configuration:
    """Loads each part at its first use and keeps it. Use it only while the workspace's change counter is locked."""

    def __init__(self, workspace_id: UUID) -> None:
        self.workspace_id = workspace_id
        self.form_version_by_id: dict[UUID, FormVersionData] = {}
        self._workflow_version_by_id: dict[UUID, WorkflowVersionData] = {}
        self._member_forms: dict[tuple[UUID, UUID, frozenset[str]], MemberForm] = {}

    @cached_property
    def process_by_id(self) -> dict[UUID, ProcessData]:
        return {process.id: process for process in loading.load_published_processes(self.workspace_id)}

    @cached_property
    def active_user_ids(self) -> Collection[UUID | None]:
        return loading.load_active_user_ids(self.workspace_id)

    @cached_property
    def manager_id_by_user_id(self) -> dict[UUID | None, UUID | None]:
        return loading.load_manager_ids(self.workspace_id)

    @cached_property
    def restricted_fields(self) -> set[tuple[UUID, str]]:
        return loading.load_restricted_fields(self.workspace_id)

    def load_form_versions(self, version_ids: Set[UUID]) -> None:
        """Add those of `version_ids` that belong to the workspace to `form_version_by_id`."""
        if missing_ids := version_ids - self.form_version_by_id.keys():
            versions = loading.load_form_versions(self.workspace_id, missing_ids)
            self.form_version_by_id.update((version.id, version) for version in versions)

    def get_workflow_version(self, version_id: UUID) -> WorkflowVersionData:
        """`version_id` comes from a process or a record of the workspace."""
        if version_id not in self._workflow_version_by_id:
            self._workflow_version_by_id[version_id] = loading.load_workflow_version(version_id)
        return self._workflow_version_by_id[version_id]

    def get_workflow(self, record: RecordData) -> WorkflowVersionData:
        return self.get_workflow_version(record.workflow_version_id)

    def get_fields(self, record: RecordData) -> list[FieldDef]:
        return self.form_version_by_id[record.form_version_id].fields

    def get_member_form(self, member: Member, record: RecordData) -> MemberForm:
        hidden_keys = member.get_access(record.process_id).hidden_field_keys
        cache_key = (record.form_version_id, record.workflow_version_id, hidden_keys)
        form = self._member_forms.get(cache_key)
        if form is None:
            step_only_keys = get_step_only_keys(self.get_workflow(record))
            form = build_member_form(self.get_fields(record), hidden_keys, step_only_keys)
            self._member_forms[cache_key] = form
        return form


@lru_cache(maxsize=64)
def get_configuration(workspace_id: UUID, _configuration_id: UUID) -> Configuration:
    """Any change to what a Configuration loads replaces the workspace's `configuration_id`."""
    return Configuration(workspace_id)
