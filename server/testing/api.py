import json
from uuid import uuid4

from django.conf import settings
from django.utils import timezone
from rest_framework.test import APIClient
from standardwebhooks import Webhook

from apps.accounts.models import AuthSession
from apps.accounts.tokens import issue_token


class JsonClient(APIClient):
    def __init__(self, token=None):
        super().__init__()
        self.default_format = "json"
        self.token = token
        if token:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")


def create_api_client(member):
    session = AuthSession.objects.create(user=member.user, expires_at=timezone.now())
    return JsonClient(issue_token(member=member, session_id=session.id))


def post_signed_body(body, *, signed_at=None, secret=None):
    webhook_id, signed_at = str(uuid4()), signed_at or timezone.now()
    headers = {
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(signed_at.timestamp())),
        "webhook-signature": Webhook(secret or settings.GATEWAY_WEBHOOK_SECRET).sign(
            webhook_id, signed_at, body
        ),
    }
    return JsonClient().post("/webhooks/gateway", body, content_type="application/json", headers=headers)


def post_webhook(studio, event_type, **data):
    return post_signed_body(
        json.dumps({"type": event_type, "data": {"studioId": studio.id, **data}}, default=str)
    )


def post_inbound_message(studio, phone="+351912345678", body="Hello", **overrides):
    data = {"externalId": str(uuid4()), "senderPhone": phone, "kind": "text", "sentAt": timezone.now()}
    return post_webhook(studio, "message.received", **{**data, "body": body, **overrides})
