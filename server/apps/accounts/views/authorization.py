"""The browser's round trip to an identity provider. docs/accounts.md describes the flow."""

import logging
from typing import cast
from urllib.parse import parse_qs, urlencode, urlsplit

from django.conf import settings
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.decorators import decorator_from_middleware
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from rest_framework.request import Request
from social_core.exceptions import AuthCanceled, SocialAuthBaseException
from social_django.utils import load_backend, load_strategy

from apps.accounts.identity_providers import ConfiguredProvider
from apps.accounts.models import User
from apps.accounts.serializers import AuthorizationRequestSerializer
from apps.accounts.services.authorization_codes import create_authorization_code
from apps.accounts.throttles import SignInThrottle
from apps.accounts.views.pages import render_failure_page
from apps.core.errors import ApiError

logger = logging.getLogger(__name__)

# Only the two browser views have a cookie session, so the API does not pay for the middleware.
with_session = decorator_from_middleware(SessionMiddleware)


def load_provider(request: HttpRequest, provider_id: str) -> ConfiguredProvider:
    if provider_id not in settings.IDENTITY_PROVIDERS:
        raise Http404
    callback_url = f"{settings.PUBLIC_URL}/auth/providers/{provider_id}/callback"
    return load_backend(load_strategy(request), provider_id, callback_url)


def redirect_browser(url: str) -> HttpResponse:
    """HttpResponseRedirect refuses the app's scheme, and Django's opener policy detaches a sign-in popup."""
    return HttpResponse(status=302, headers={"Location": url, "Cross-Origin-Opener-Policy": "unsafe-none"})


def redirect_to_app(app_request: dict[str, str], **parameters: str) -> HttpResponse:
    query = urlencode({**parameters, "state": app_request["state"]})
    return redirect_browser(f"{app_request['redirect_uri']}?{query}")


def report_provider_error(app_request: dict[str, str], error: SocialAuthBaseException) -> HttpResponse:
    logger.warning("Identity provider sign-in failed with code=%s at stage=%s.", error.code, error.stage)
    return redirect_to_app(app_request, error="provider_failed")


@require_GET
@never_cache
@with_session
def start_authorization(request: HttpRequest, provider_id: str) -> HttpResponse:
    provider = load_provider(request, provider_id)
    serializer = AuthorizationRequestSerializer(data=request.GET)
    if not serializer.is_valid():
        logger.warning("Authorization request has invalid parameters: %s.", ", ".join(serializer.errors))
        return render_failure_page(request, "provider_failure")
    app_request = dict(serializer.validated_data)
    if not SignInThrottle().allow_request(Request(request), None):
        return redirect_to_app(app_request, error="throttled")
    try:
        provider_url = provider.auth_url()
    except SocialAuthBaseException as error:
        return report_provider_error(app_request, error)
    [provider_state] = parse_qs(urlsplit(provider_url).query)["state"]
    request.session[f"app_request:{provider_state}"] = app_request
    return redirect_browser(provider_url)


@require_GET
@never_cache
@with_session
def complete_authorization(request: HttpRequest, provider_id: str) -> HttpResponse:
    provider = load_provider(request, provider_id)
    app_request = request.session.pop(f"app_request:{request.GET.get('state')}", None)
    if app_request is None:
        logger.warning("Callback state matches no authorization request in the browser's session.")
        return render_failure_page(request, "provider_failure")
    try:
        user = cast(User, provider.complete())
    except AuthCanceled:
        return redirect_to_app(app_request, error="access_denied")
    except SocialAuthBaseException as error:
        return report_provider_error(app_request, error)
    except ApiError as error:
        return redirect_to_app(app_request, error=error.code)
    code = create_authorization_code(user=user, code_challenge=app_request["code_challenge"])
    return redirect_to_app(app_request, code=code)
