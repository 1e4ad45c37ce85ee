import json

from dev.server.settings import ROOT_DIRECTORY


def load_vectors(name):
    """Read a file of test-vectors/, which the app's tests also run."""
    return json.loads((ROOT_DIRECTORY / "test-vectors" / f"{name}.json").read_bytes())
