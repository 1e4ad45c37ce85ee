"""Asks PostgreSQL's planner for a number of records, which reads none of them."""

from typing import Any

from sqlalchemy import ClauseElement, Executable, Select, select, text
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

from formlane.access.predicates import Predicate
from formlane.core.database import fetch_rows
from formlane.records.models import Record


class Explain(Executable, ClauseElement):
    inherit_cache = False

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        self.statement = statement


@compiles(Explain)
def compile_explain(element: Explain, compiler: SQLCompiler, **options: Any) -> str:
    return f"EXPLAIN (FORMAT JSON) {compiler.process(element.statement, **options)}"


def estimate_record_count(*predicates: Predicate) -> int:
    """Without a predicate that names a workspace, the estimate covers all of them."""
    ((plans,),) = fetch_rows(Explain(select(text("1")).select_from(Record).where(*predicates)))
    return int(plans[0]["Plan"]["Plan Rows"])
