"""The OpenID Connect identity providers, and the addresses at which a browser returns to the app."""

from typing import Any

from config.settings.environment import env, read_required


def read_provider(prefix: str) -> dict[str, Any]:
    """`options` holds social-auth's backend settings, without their SOCIAL_AUTH_<NAME>_ prefix."""
    return {
        "label": read_required(f"{prefix}_LABEL"),
        "options": {
            "OIDC_ENDPOINT": read_required(f"{prefix}_ISSUER").rstrip("/"),
            "KEY": read_required(f"{prefix}_CLIENT_ID"),
            "SECRET": read_required(f"{prefix}_CLIENT_SECRET"),
            **env.json(f"{prefix}_OPTIONS", default={}),
        },
    }


IDENTITY_PROVIDERS = {
    provider_id: read_provider(prefix)
    for provider_id, prefix in {"primary": "OIDC_PRIMARY", "secondary": "OIDC_SECONDARY"}.items()
    if env.str(f"{prefix}_ISSUER", default="")
}

OAUTH_REDIRECT_URIS = env.list("OAUTH_REDIRECT_URIS", default=["foyer://oauth"])
APP_SIGN_IN_URL = env.str("APP_SIGN_IN_URL", default="foyer://sign-in")

AUTHENTICATION_BACKENDS = [
    "apps.accounts.identity_providers.PrimaryProvider",
    "apps.accounts.identity_providers.SecondaryProvider",
]
SOCIAL_AUTH_PIPELINE = ["apps.accounts.identity_providers.find_invited_user"]

# The cookie session only spans the round trip to a provider.
SESSION_COOKIE_AGE = 30 * 60
SESSION_COOKIE_NAME = "foyer_sign_in"
SESSION_COOKIE_PATH = "/auth/providers/"
