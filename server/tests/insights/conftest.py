from tests.catalog.conftest import other_store, product, store

__all__ = ["other_store", "product", "store"]
