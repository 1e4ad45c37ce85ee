import pytest

from formlane.processes.prefixes import build_unique_prefix


@pytest.mark.parametrize(
    ("name", "expected_prefix"),
    [
        ("Expense claim", "EXP"),
        ("IT request", "ITR"),
        ("5S audit", "5SA"),
        ("Übergabe", "ÜBE"),
        ("Заявка", "ЗАЯ"),
        ("経費精算", "経費精"),
        ("휴가 신청", "휴가신"),
        ("किराया रसीद", "किराया"),
        ("🧾 - ✔️", "REC"),
    ],
)
def test_prefix_is_the_first_three_letters_in_any_script(name, expected_prefix):
    assert build_unique_prefix(name, []) == expected_prefix


def test_used_prefix_gets_the_next_free_number():
    assert build_unique_prefix("Export licence", ["EXP", "EXP2"]) == "EXP3"
