"""lib/search/normalize-text.ts repeats these steps for offline search, checked by the same test vectors."""

import unicodedata

# Unicode decomposes no letter with a stroke, and lower case has a separate sigma for the end of a word.
BASE_LETTERS = str.maketrans("øłđħς", "oldhσ")


def normalize_text(text: str) -> str:
    """Fold case, remove accents and collapse whitespace. The result is one line."""
    # JavaScript has no casefold(). The round trip through upper case also turns "ß" into "ss".
    folded_text = unicodedata.normalize("NFKD", text).lower().upper().lower()
    if not folded_text.isascii():
        characters = (character for character in folded_text if unicodedata.category(character) != "Mn")
        folded_text = "".join(characters).translate(BASE_LETTERS)
    # Unlike a string, bytes split only at ASCII whitespace.
    return b" ".join(folded_text.encode().split()).decode()
