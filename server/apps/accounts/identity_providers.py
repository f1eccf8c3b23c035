"""The social-auth backends of settings.IDENTITY_PROVIDERS, and their pipeline."""

from typing import Any

from django.conf import settings
from social_core.backends.open_id_connect import OpenIdConnectAuth

from apps.accounts.models import User
from apps.accounts.services.sessions import get_invited_user
from apps.core.errors import ForbiddenError


class ConfiguredProvider(OpenIdConnectAuth):
    DEFAULT_USE_PKCE = True
    # Studios share phones: the provider must not sign the previous user in again without asking.
    PROMPT = "login"
    JWT_LEEWAY = 60.0

    def setting(self, name: str, default: Any = None) -> Any:
        options = settings.IDENTITY_PROVIDERS[self.name]["options"]
        return options[name] if name in options else super().setting(name, default)


class PrimaryProvider(ConfiguredProvider):
    name = "primary"


class SecondaryProvider(ConfiguredProvider):
    name = "secondary"


def find_invited_user(
    backend: ConfiguredProvider, response: dict[str, Any], **kwargs: Any
) -> dict[str, User]:
    """The only pipeline step. It stores no provider token and creates no user."""
    email = backend.get_user_details(response)["email"]
    if not isinstance(email, str) or backend.get_email_verified(response) is not True:
        raise ForbiddenError(
            "The provider returned no email with email_verified=true.", code="email_unverified"
        )
    return {"user": get_invited_user(email)}
