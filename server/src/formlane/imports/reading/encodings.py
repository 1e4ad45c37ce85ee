"""Only a Unicode file identifies its encoding. In the others, one byte is "ř", "ø" or "¯", so the user chooses."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from itertools import filterfalse

import chardet

from formlane.core.errors import ErrorCode, ValidationError

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"]
# None of the separators is part of a multibyte character in any LegacyEncoding.
WORD_PATTERN = re.compile(rb'[^\s,;"]+')
MIN_SAMPLE_WORD_COUNT = 3
MAX_SAMPLE_WORD_LENGTH = 40


class LegacyEncoding(StrEnum):
    """What spreadsheet programs write, the most common first."""

    WESTERN = "windows-1252"
    CENTRAL_EUROPEAN = "windows-1250"
    TURKISH = "windows-1254"
    BALTIC = "windows-1257"
    MAC_ROMAN = "macintosh"
    DOS_WESTERN = "cp850"
    CYRILLIC = "windows-1251"
    JAPANESE = "cp932"
    KOREAN = "cp949"
    CHINESE = "gb18030"


@dataclass(frozen=True)
class EncodingSample:
    encoding: LegacyEncoding
    text: str


def list_possible_encodings(content: bytes) -> list[LegacyEncoding]:
    """Of the encodings that give the same text, only the first is listed."""
    encoding_by_text_hash: dict[int, LegacyEncoding] = {}
    for encoding in LegacyEncoding:
        with suppress(UnicodeDecodeError):
            encoding_by_text_hash.setdefault(hash(content.decode(encoding)), encoding)
    return list(encoding_by_text_hash.values())


def find_words_with_new_bytes(content: bytes) -> Iterator[bytes]:
    """Yield the first word that has each byte outside ASCII."""
    seen_bytes = set(range(128))
    for line in filterfalse(bytes.isascii, BytesIO(content)):
        for match in WORD_PATTERN.finditer(line):
            if not seen_bytes.issuperset(match[0]):
                seen_bytes.update(match[0])
                yield match[0]


def decode_words(words: list[bytes], encoding: LegacyEncoding) -> str:
    return ", ".join(word.decode(encoding)[:MAX_SAMPLE_WORD_LENGTH] for word in words)


def build_encoding_samples(content: bytes) -> list[EncodingSample]:
    """A sample has the first words outside ASCII, and each later one that distinguishes two of the encodings."""
    encodings = list_possible_encodings(content)
    sample_words: list[bytes] = []
    distinct_sample_count = 0
    for word in find_words_with_new_bytes(content):
        samples = {decode_words([*sample_words, word], encoding) for encoding in encodings}
        if len(sample_words) < MIN_SAMPLE_WORD_COUNT or len(samples) > distinct_sample_count:
            sample_words.append(word)
            distinct_sample_count = len(samples)
    return [EncodingSample(encoding, decode_words(sample_words, encoding)) for encoding in encodings]


def decode_text(content: bytes, chosen_encoding: LegacyEncoding | None) -> str:
    detection = chardet.detect(content, include_encodings=UNICODE_ENCODINGS, no_match_encoding="utf-8")
    if detection["encoding"] is None:
        raise ValidationError("The file is neither text nor an XLSX workbook", ErrorCode.IMPORT_FILE_UNREADABLE)
    try:
        return content.decode(chosen_encoding or detection["encoding"])
    except UnicodeDecodeError as error:
        raise ValidationError(
            f"The file is not {error.encoding} at byte {error.start}. Upload it again with the `encoding` of the "
            "correctly spelled item of details.samples, or save it as UTF-8 or XLSX.",
            ErrorCode.IMPORT_ENCODING_AMBIGUOUS,
            {"samples": build_encoding_samples(content)},
        ) from error
