from uuid import uuid4

import pytest

from tests.support.api.responses import get_error
from tests.support.api.spreadsheets import build_csv, post_preview, put_import

parametrize_encodings = pytest.mark.parametrize(
    ("encoding", "name"),
    [
        ("windows-1252", "£-Küche-€"),
        ("windows-1250", "Dvořák"),
        ("windows-1254", "Şişli"),
        ("macintosh", "Büro"),
        ("cp850", "Almacén"),
        ("windows-1251", "Склад"),
        ("cp932", "倉庫"),
    ],
)


def get_samples(response):
    return {sample["encoding"]: sample["text"] for sample in response.json["details"]["samples"]}


@parametrize_encodings
def test_file_that_is_not_unicode_is_refused_with_its_spelling_among_the_samples(owner, encoding, name):
    response = put_import(owner, build_csv("Name", name, encoding=encoding))

    assert get_error(response) == (422, "import_encoding_ambiguous")
    assert get_samples(response)[encoding] == name


@parametrize_encodings
def test_file_is_read_in_the_chosen_encoding(owner, encoding, name):
    import_id = uuid4()

    put_import(owner, build_csv("Name", name, encoding=encoding), import_id=import_id, encoding=encoding)

    assert post_preview(owner, import_id).json["sampleRows"][0]["values"] == {"name": name}


def test_samples_have_the_only_word_in_which_two_encodings_differ(owner):
    content = build_csv("Name", *["Müller", "Jäger", "Köhler", "Weiß"] * 100, "Dvořák", encoding="windows-1250")

    samples = get_samples(put_import(owner, content))

    assert samples["windows-1250"] == "Müller, Jäger, Köhler, Dvořák"
    assert samples["windows-1252"] == "Müller, Jäger, Köhler, Dvoøák"


def test_encodings_that_give_the_same_text_share_one_sample(owner):
    samples = get_samples(put_import(owner, build_csv("Name", "Küche", encoding="windows-1250")))

    assert list(samples.values()).count("Küche") == 1


def test_chosen_encoding_that_cannot_decode_the_file_is_refused(owner):
    response = put_import(owner, build_csv("Name", "Šťastný", encoding="windows-1250"), encoding="windows-1252")

    assert get_error(response) == (422, "import_encoding_ambiguous")
