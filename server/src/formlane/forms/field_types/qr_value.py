from formlane.forms.field_types.text import TextHandler


class QrValueHandler(TextHandler):
    """A scanned or typed code. It is always a string, so "012345" stays distinct from "12345"."""

    is_default_title = False
    is_scannable = True
