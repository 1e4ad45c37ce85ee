"""A form version as it applies to the writes of one member. A Configuration caches it by the hidden keys."""

from collections.abc import Sequence, Set
from dataclasses import dataclass, replace

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import get_fixed_default
from formlane.forms.rules.evaluation import FormState, evaluate_form
from formlane.forms.rules.redaction import redact_field, redact_form


@dataclass(frozen=True)
class MemberForm:
    # Hidden fields have all of their rules. Visible fields have those that the member receives.
    all_fields: list[FieldDef]
    # A field that the submission form omits can be required only by its step.
    visible_fields: list[FieldDef]
    submission_fields: list[FieldDef]
    step_only_keys: Set[str]
    # The app fills in the defaults of the fields that the member sees, and a step those of its own fields.
    hidden_defaults: FieldValues

    def evaluate_values(self, values: FieldValues) -> FormState:
        return evaluate_form(self.all_fields, values)


def build_member_form(fields: Sequence[FieldDef], hidden_keys: Set[str], step_only_keys: Set[str]) -> MemberForm:
    visible_fields = [
        replace(field, required=False) if field.key in step_only_keys else field
        for field in redact_form(fields, hidden_keys)
    ]
    default_keys = hidden_keys - step_only_keys
    return MemberForm(
        all_fields=[field if field.key in hidden_keys else redact_field(field, hidden_keys) for field in fields],
        visible_fields=visible_fields,
        submission_fields=[field for field in visible_fields if field.key not in step_only_keys],
        step_only_keys=step_only_keys,
        hidden_defaults={field.key: get_fixed_default(field) for field in fields if field.key in default_keys},
    )
