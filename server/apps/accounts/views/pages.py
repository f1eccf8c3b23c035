"""The HTML pages that a browser reaches during sign-in."""

import re
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from apps.accounts.serializers import SendCodeSerializer, VerifyCodeSerializer

PHONE_USER_AGENT_PATTERN = re.compile("Android|iPhone|iPad")
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}


def render_page(request: HttpRequest, name: str, context: dict[str, Any], status: int = 200) -> HttpResponse:
    response = render(request, f"accounts/{name}.html", context, status=status)
    for header, value in PAGE_HEADERS.items():
        response[header] = value
    return response


def render_failure_page(request: HttpRequest, name: str) -> HttpResponse:
    return render_page(request, name, {"app_url": settings.APP_SIGN_IN_URL}, status=400)


@require_safe
@never_cache
def show_link_page(request: HttpRequest) -> HttpResponse:
    """Hand a mailed link to the app. It reads no database row, because mail scanners open links."""
    serializer_class = VerifyCodeSerializer if "code" in request.GET else SendCodeSerializer
    serializer = serializer_class(data=request.GET)
    if not serializer.is_valid():
        return render_failure_page(request, "incomplete_link")
    context = {
        **serializer.validated_data,
        "app_url": f"{settings.APP_SIGN_IN_URL}?{urlencode(serializer.validated_data)}",
        "is_phone": bool(PHONE_USER_AGENT_PATTERN.search(request.headers.get("User-Agent", ""))),
    }
    return render_page(request, "link", context)
