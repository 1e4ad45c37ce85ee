import pytest
from babel import Locale

from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.field_types import HANDLERS_BY_TYPE, format_value, get_search_text, merge_value
from formlane.forms.field_types.base import MergeResult
from formlane.forms.format_context import FormatContext


def build_field(field_type, **attributes):
    return FieldDef("answer", "Answer", field_type, **attributes)


def test_every_type_has_a_handler():
    assert set(HANDLERS_BY_TYPE) == set(FieldType)


@pytest.mark.parametrize(
    ("field", "value", "locale", "expected"),
    [
        (build_field(FieldType.NUMBER), 800.0, "en", "800"),
        (build_field(FieldType.NUMBER, unit="kg"), 1250.5, "en", "1,250.5 kg"),
        (build_field(FieldType.NUMBER), 0.123456, "en", "0.123456"),
        (build_field(FieldType.NUMBER, decimal_count=2), 1250.5, "de", "1.250,50"),
        (build_field(FieldType.NUMBER), 12500.5, "es_MX", "12,500.5"),
        (build_field(FieldType.NUMBER, currency="EUR"), 276, "en", "€276.00"),
        (build_field(FieldType.NUMBER, currency="EUR"), 1.799, "en", "€1.799"),
        (build_field(FieldType.NUMBER, currency="JPY"), -276, "en", "-¥276"),
        (build_field(FieldType.NUMBER, decimal_count=0, currency="EUR"), 54000.0, "en", "€54,000"),
        (build_field(FieldType.NUMBER, decimal_count=2, currency="EUR"), 1250.5, "de", "1.250,50\u00a0€"),
        (build_field(FieldType.DATE), "2022-06-07", "en", "Jun 7, 2022"),
        (build_field(FieldType.DATE), "2022-06-07", "en_GB", "7 Jun 2022"),
        (build_field(FieldType.DATE), "2022-06-07", "de", "7. Juni 2022"),
        (build_field(FieldType.CHOICE, multiple=True), ["Good", "Worn"], "en", "Good, Worn"),
        (build_field(FieldType.CHECKBOX), True, "es", "Sí"),
        (build_field(FieldType.USER), "user-1", "en", "Tom Weber"),
        (build_field(FieldType.TEXT), None, "en", ""),
    ],
)
def test_value_is_formatted_for_the_locale(field, value, locale, expected):
    context = FormatContext(Locale.parse(locale), {"user-1": "Tom Weber"})

    assert format_value(field, value, context) == expected


def test_search_covers_only_text_and_qr_values():
    searchable_types = {field_type for field_type in FieldType if get_search_text(build_field(field_type), "007")}

    assert searchable_types == {FieldType.TEXT, FieldType.QR_VALUE}


@pytest.mark.parametrize(
    ("local", "remote", "expected"),
    [
        ("local", "base", MergeResult("local")),
        ("base", "remote", MergeResult("remote")),
        ("same", "same", MergeResult("same")),
        ("local", "remote", MergeResult("remote", has_conflict=True)),
    ],
)
def test_value_conflicts_only_if_both_sides_changed_it_differently(local, remote, expected):
    assert merge_value(build_field(FieldType.TEXT), "base", local, remote) == expected


def test_reordered_options_are_not_a_change():
    field = build_field(FieldType.CHOICE, multiple=True)

    assert merge_value(field, ["a", "b"], ["c"], ["b", "a"]) == MergeResult(["c"])


def test_photos_merge_by_attachment_id():
    result = merge_value(build_field(FieldType.PHOTO), ["a", "b"], ["b", "local"], ["a", "remote"])

    assert result == MergeResult(["remote", "local"])


def test_photos_conflict_if_the_merge_exceeds_the_limit():
    remote_ids = [str(index) for index in range(20)]

    assert merge_value(build_field(FieldType.PHOTO), None, ["local"], remote_ids).has_conflict
