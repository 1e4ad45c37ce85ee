from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar

NodeId = TypeVar("NodeId")


def find_reachable_ids(initial_ids: set[NodeId], edges: Iterable[tuple[NodeId, NodeId]]) -> set[NodeId]:
    """The result includes `initial_ids`."""
    successor_ids_by_id = defaultdict(set)
    for from_id, to_id in edges:
        successor_ids_by_id[from_id].add(to_id)
    reachable_ids = set(initial_ids)
    stack = list(initial_ids)
    while stack:
        new_ids = successor_ids_by_id[stack.pop()] - reachable_ids
        reachable_ids |= new_ids
        stack += new_ids
    return reachable_ids
