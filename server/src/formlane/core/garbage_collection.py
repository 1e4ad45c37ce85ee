import gc


def reduce_garbage_collection() -> None:
    """Call this after the imports and before forking. By default, collection takes a third of a feed page."""
    gc.freeze()
    gc.set_threshold(50_000)
