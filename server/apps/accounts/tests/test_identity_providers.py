import ssl
import time
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.test import Client
from django.utils import timezone
from pytest_httpserver import HTTPServer
from werkzeug.serving import make_ssl_devcert

from testing.api import JsonClient
from testing.concurrency import send_concurrently

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
APP_REQUEST = {
    "redirect_uri": "foyer://oauth",
    "state": "app-state",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="module")
def https_server(tmp_path_factory):
    certificate_path, key_path = make_ssl_devcert(
        str(tmp_path_factory.mktemp("tls") / "idp"), host="localhost"
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    with HTTPServer(ssl_context=context) as server:
        server.certificate_path = certificate_path
        yield server


@pytest.fixture(autouse=True)
def issuer(https_server, settings):
    """Configure a provider by discovery alone. Each test has its own path: social-auth caches by URL."""
    path = f"/{uuid4()}"
    url = https_server.url_for(path)
    endpoints = {f"{name}_endpoint": f"{url}/{name}" for name in ("authorization", "token", "userinfo")}
    public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    https_server.clear()
    https_server.expect_request(f"{path}/.well-known/openid-configuration").respond_with_json(
        {"issuer": url, "jwks_uri": f"{url}/jwks", **endpoints}
    )
    https_server.expect_request(f"{path}/jwks").respond_with_json({"keys": [{**public_key, "kid": "key"}]})
    options = {
        "OIDC_ENDPOINT": url,
        "KEY": "foyer",
        "SECRET": "secret",
        "VERIFY_SSL": https_server.certificate_path,
    }
    settings.IDENTITY_PROVIDERS = {"primary": {"label": "Studio ID", "options": options}}
    return url


def parse_location(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def start_sign_in(client, **overrides):
    return client.get("/auth/providers/primary/authorize", APP_REQUEST | overrides)


def redeem_code(code, code_verifier=CODE_VERIFIER):
    return JsonClient().post("/auth/providers/token", {"code": code, "codeVerifier": code_verifier})


@pytest.fixture
def complete_sign_in(client, https_server, issuer):
    """Run the round trip to the provider, and return the query of the redirect to the app."""

    def complete_with_claims(audience="foyer", **user_claims):
        request, now, path = parse_location(start_sign_in(client)), int(time.time()), urlsplit(issuer).path
        claims = {
            "iss": issuer,
            "aud": audience,
            "sub": "1",
            "iat": now,
            "exp": now + 60,
            "nonce": request["nonce"],
        }
        tokens = {
            "access_token": "access",
            "id_token": jwt.encode(claims, jwt.Key.load(SIGNING_KEY, "RS256"), "RS256", {"kid": "key"}),
        }
        https_server.expect_request(f"{path}/token").respond_with_json({"token_type": "Bearer", **tokens})
        https_server.expect_request(f"{path}/userinfo").respond_with_json({"sub": "1", **user_claims})
        response = client.get(request["redirect_uri"], {"state": request["state"], "code": "provider-code"})
        assert response["Location"].startswith("foyer://oauth?")
        return parse_location(response)

    return complete_with_claims


@pytest.fixture
def code(complete_sign_in, agent):
    return complete_sign_in(email=agent.user.email, email_verified=True)["code"]


def test_only_configured_providers_exist(public_api):
    assert public_api.get("/auth/providers").json()["results"] == [{"id": "primary", "label": "Studio ID"}]
    assert public_api.get("/auth/providers/secondary/authorize", APP_REQUEST).status_code == 404


def test_verified_invited_email_signs_in(complete_sign_in, agent):
    query = complete_sign_in(email=agent.user.email.upper(), email_verified=True)

    assert (query.keys(), query["state"]) == ({"code", "state"}, "app-state")
    api = JsonClient(redeem_code(query["code"]).json()["token"])
    assert api.get("/me").json()["member"]["id"] == str(agent.id)


def test_uninvited_email_is_refused(complete_sign_in):
    assert complete_sign_in(email="uninvited@example.com", email_verified=True)["error"] == "no_invitation"


@pytest.mark.parametrize("claims", [{}, {"email_verified": False}, {"email_verified": "false"}])
def test_unverified_email_is_refused(complete_sign_in, agent, claims):
    assert complete_sign_in(email=agent.user.email, **claims)["error"] == "email_unverified"


def test_id_token_for_another_client_is_refused(complete_sign_in, agent):
    query = complete_sign_in(audience="another-client", email=agent.user.email, email_verified=True)

    assert query["error"] == "provider_failed"


def test_cancellation_returns_to_the_app(client):
    request = parse_location(start_sign_in(client))

    response = client.get(request["redirect_uri"], {"state": request["state"], "error": "access_denied"})

    assert parse_location(response) == {"error": "access_denied", "state": "app-state"}


def test_failed_discovery_returns_to_the_app(client, https_server):
    https_server.clear()

    assert parse_location(start_sign_in(client))["error"] == "provider_failed"


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://elsewhere.example/oauth"},
        {"redirect_uri": "foyer://oauth/extra"},
        {"code_challenge": ""},
        {"code_challenge_method": "plain"},
    ],
)
def test_invalid_app_request_is_not_redirected(client, overrides):
    assert start_sign_in(client, **overrides).status_code == 400


def test_callback_in_another_browser_is_refused(client):
    request = parse_location(start_sign_in(client))

    assert Client().get(request["redirect_uri"], {"state": request["state"], "code": "x"}).status_code == 400


def test_code_works_once_under_concurrency(code):
    assert send_concurrently([lambda: redeem_code(code)] * 3) == [200, 400, 400]


def test_code_needs_its_verifier(code):
    assert redeem_code(code, code_verifier="x" * 43).json()["code"] == "invalid_grant"


def test_code_expires(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=3))

    assert redeem_code(code).json()["code"] == "invalid_grant"


def test_member_removed_before_redemption_is_refused(code, admin_api, agent):
    admin_api.delete(f"/members/{agent.id}")

    assert redeem_code(code).json()["code"] == "no_invitation"
