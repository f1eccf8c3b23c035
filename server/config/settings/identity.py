"""The OpenID Connect identity providers."""
