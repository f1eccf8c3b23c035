from django.db.models.functions import Collate


def order_alphabetically(field_name: str) -> Collate:
    """Sort "Álvaro" before "ana" and "Zoe". The database's default collation may compare code points."""
    return Collate(field_name, "und-x-icu")
