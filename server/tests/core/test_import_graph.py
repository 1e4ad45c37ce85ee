import grimp


def test_no_module_is_part_of_an_import_cycle():
    """import-linter finds cycles only between packages, and features may import each other's models."""
    graph = grimp.build_graph("formlane", cache_dir=None)

    cyclic_imports = [
        (importer, imported)
        for importer in sorted(graph.modules)
        for imported in graph.find_modules_directly_imported_by(importer)
        if graph.chain_exists(importer=imported, imported=importer)
    ]

    assert graph.count_imports() > 0
    assert cyclic_imports == []
