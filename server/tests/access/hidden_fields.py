"""The fields that are hidden from the participant, with a sentinel in each key, label and, if possible, value."""

import re
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile, is_zipfile

from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef, FieldType
from tests.support.api.images import upload_attachment

SENTINEL = "ZEBRA"
# The title of a record in the lookup table. It is also hidden from the admin of the process that refers to it.
TITLE_SENTINEL = f"{SENTINEL} site"
ATTACHMENT_ID_PREFIX = "2eb2a000-0000"
# The last three alternatives are the calculated value and the date, as data and as formatted text.
SENTINEL_PATTERN = re.compile(
    rf"{SENTINEL}|{ATTACHMENT_ID_PREFIX}|[89]00\.987654|1987-06-05|Jun 5, 1987", re.IGNORECASE
)

HIDDEN_KEY = "zebra_note"
CALCULATED_KEY = "zebra_total"
HIDDEN_CONDITION = f'{HIDDEN_KEY} CONTAINS "{SENTINEL}"'
HIDDEN_TEXT_FIELD = FieldDef(HIDDEN_KEY, f"{SENTINEL} label", FieldType.TEXT, default_value=f"{SENTINEL} default")


def build_hidden_field(key, field_type, **attributes):
    return FieldDef(key, key.upper(), field_type, help_text=SENTINEL, section=SENTINEL, **attributes)


HIDDEN_FIELDS = [
    # As the first text field, it is also the record's title for those who see it.
    HIDDEN_TEXT_FIELD,
    build_hidden_field(
        CALCULATED_KEY,
        FieldType.NUMBER,
        visibility_condition=HIDDEN_CONDITION,
        calculation=Calculation(CalculationOperator.ADD, ["amount", 0.987654]),
    ),
    build_hidden_field("zebra_date", FieldType.DATE),
    build_hidden_field("zebra_choice", FieldType.CHOICE, options=[f"{SENTINEL} option"]),
    build_hidden_field("zebra_checkbox", FieldType.CHECKBOX),
    build_hidden_field("zebra_photos", FieldType.PHOTO),
    build_hidden_field("zebra_code", FieldType.QR_VALUE),
    build_hidden_field("zebra_signature", FieldType.SIGNATURE),
    build_hidden_field("zebra_user", FieldType.USER),
    build_hidden_field("zebra_site", FieldType.REFERENCE),
    build_hidden_field("zebra_rows", FieldType.TABLE, columns=[FieldDef("zebra_cell", SENTINEL, FieldType.TEXT)]),
]
HIDDEN_KEYS = [field.key for field in HIDDEN_FIELDS]


def upload_hidden_attachment(actor):
    return upload_attachment(actor, attachment_id=ATTACHMENT_ID_PREFIX + str(uuid4())[len(ATTACHMENT_ID_PREFIX) :])


def create_hidden_values(actor, site_id):
    return {
        HIDDEN_KEY: f"{SENTINEL} 1",
        "zebra_date": "1987-06-05",
        "zebra_choice": f"{SENTINEL} option",
        "zebra_checkbox": True,
        "zebra_photos": [upload_hidden_attachment(actor)],
        "zebra_code": f"{SENTINEL} code",
        "zebra_signature": upload_hidden_attachment(actor),
        "zebra_user": str(actor.user.id),
        "zebra_site": site_id,
        "zebra_rows": [{"id": str(uuid4()), "values": {"zebra_cell": f"{SENTINEL} cell"}}],
    }


def read_response(response):
    """Return the headers and the body. A workbook is decompressed."""
    content = response.data
    if is_zipfile(BytesIO(content)):
        with ZipFile(BytesIO(content)) as archive:
            content = b"".join(map(archive.read, archive.namelist()))
    return str(response.headers) + content.decode(errors="replace")


def find_sentinels(response):
    return SENTINEL_PATTERN.findall(read_response(response))
