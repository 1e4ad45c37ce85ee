"""Decides for a whole column whether "01/02/2027" is in January and whether "1.234" is above a thousand."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from formlane.forms.definitions import FieldType
from formlane.imports.cells.dates import DATE_NOTATIONS, parse_date
from formlane.imports.cells.numbers import NUMBER_NOTATIONS, parse_number
from formlane.imports.definitions import Ambiguity, Cell, Interpretation, Notation


@dataclass(frozen=True)
class NotationPair:
    notations: tuple[Notation, Notation]
    parse: Callable[[Cell, Notation], object]

    def can_parse(self, cell: Cell) -> bool:
        return any(self.parse(cell, notation) is not None for notation in self.notations)


NOTATION_PAIR_BY_FIELD_TYPE = {
    FieldType.DATE: NotationPair(DATE_NOTATIONS, parse_date),
    FieldType.NUMBER: NotationPair(NUMBER_NOTATIONS, parse_number),
}


def detect_notation(pair: NotationPair, cells: Iterable[Cell]) -> Notation | Ambiguity:
    """A cell that is valid in only one notation decides, unless another cell is valid only in the other."""
    decisive_cell_by_notation: dict[Notation, Cell] = {}
    ambiguous_cells = []
    for cell in cells:
        first_value, second_value = (pair.parse(cell, notation) for notation in pair.notations)
        if first_value == second_value:
            continue
        if first_value is None or second_value is None:
            decisive_cell_by_notation.setdefault(pair.notations[1 if first_value is None else 0], cell)
        else:
            ambiguous_cells.append(cell)

    if len(decisive_cell_by_notation) == 1:
        return next(iter(decisive_cell_by_notation))
    example_cells = [*ambiguous_cells, *decisive_cell_by_notation.values()]
    if not example_cells:
        return pair.notations[0]
    interpretations = [Interpretation(notation, pair.parse(example_cells[0], notation)) for notation in pair.notations]
    return Ambiguity(str(example_cells[0]), interpretations)
