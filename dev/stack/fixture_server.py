"""Create studios for the Playwright tests: POST a profile like those in seed/studios.json.

One resident process saves each test the start-up time of Django. It listens on the loopback address only.
"""

import json
import sys
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any
from uuid import uuid4

from dev.seed.studio import create_studio_with_members, seed_studio

# isort: split
from django.utils import timezone

from apps.accounts.models import AuthSession, Member
from apps.accounts.services.sessions import accept_invitation
from apps.accounts.tokens import issue_token


def describe_member(member: Member, *, is_signed_in: bool) -> dict[str, Any]:
    description = {"id": str(member.id), "name": member.name, "email": member.user.email}
    if is_signed_in:
        accept_invitation(member)
        session = AuthSession.objects.create(user=member.user, expires_at=timezone.now())
        description["token"] = issue_token(member=member, session_id=session.id)
    return description


def create_fixture(request: dict[str, Any]) -> dict[str, Any]:
    profile = {**request, "id": uuid4()}
    if request["seed"] == "none":
        studio, members = create_studio_with_members(profile)
    else:
        studio, members = seed_studio(profile, is_busy=request["seed"] == "busy")
    studio.is_assistant_enabled = request["isAssistantEnabled"]
    studio.save()
    descriptions = [describe_member(member, is_signed_in=request["isSignedIn"]) for member in members]
    return {"id": str(studio.id), "name": studio.name, "members": descriptions}


class FixtureHandler(BaseHTTPRequestHandler):
    def do_POST(self) -> None:
        fixture = create_fixture(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response_only(200)
        self.end_headers()
        self.wfile.write(json.dumps(fixture).encode())


if __name__ == "__main__":
    HTTPServer(("127.0.0.1", int(sys.argv[1])), FixtureHandler).serve_forever()
