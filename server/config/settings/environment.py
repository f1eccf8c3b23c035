import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def read_required(name: str) -> str:
    """A blank value, such as an unfilled line of an environment file, counts as missing."""
    if value := env.str(name, default="").strip():
        return value
    raise ImproperlyConfigured(f"Set the {name} environment variable")
