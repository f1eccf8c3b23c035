"""One valid request for each operation of openapi.yaml, and a studio that holds every row that they name."""

import json
import re
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

import yaml
from django.core.files.uploadedfile import SimpleUploadedFile

from apps.accounts.models import Member
from apps.assistant.models import Learning
from apps.conversations.services.sending import send_message
from apps.media.models import Media
from apps.message_templates.models import MessageTemplate, QuickReply
from apps.notes.models import Note
from apps.payments.models import ClassOffer
from apps.realtime.events import lock_studio
from apps.tags.models import Tag
from testing.factories import create_conversation, create_member

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.yaml"
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method, "path": path}
    for path, methods in yaml.safe_load(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in methods.items()
}
PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")


class Example(NamedTuple):
    """`<name>` stands for the id of that name in the result of `populate_studio`."""

    operation_id: str
    path_id: str = ""
    body: dict | None = None
    query: str = ""

    def list_placeholders(self):
        return sorted(set(PLACEHOLDER_PATTERN.findall(json.dumps(self))))

    def send_request(self, api, ids):
        filled_json = PLACEHOLDER_PATTERN.sub(lambda match: str(ids[match[1]]), json.dumps(self))
        operation_id, path_id, body, query = json.loads(filled_json)
        operation = OPERATIONS[operation_id]
        url = re.sub(r"\{\w+\}", path_id, operation["path"]) + query
        if operation_id == "uploadMedia":
            file = SimpleUploadedFile("Timetable.pdf", b"%PDF-1.4", "application/pdf")
            return api.post(url, {"file": file}, format="multipart")
        return getattr(api, operation["method"])(url, body)


PUBLIC_OPERATION_IDS = {
    "getHealth",
    "getMediaFile",
    "getMediaThumbnail",
    "listIdentityProviders",
    "receiveGatewayEvent",
    "redeemAuthorizationCode",
    "requestCode",
    "verifyCode",
}

AGENT_EXAMPLES = [
    Example("askAssistant", "<conversation>", {"instruction": "offer the trial"}),
    Example("countConversations"),
    Example("countLeads"),
    Example("createContact", body={"phone": "+351933333333", "name": "Noah"}),
    Example("createLearning", body={"question": "Parking?", "answer": "Yes.", "sourceMessageId": "<reply>"}),
    Example("createNote", "<conversation>", {"body": "Prefers mornings"}),
    Example("createQuickReply", body={"shortcut": "bye", "body": "See you!"}),
    Example("createTag", body={"name": "Member"}),
    Example("deleteContact", "<contact>"),
    Example("getAssistantActivity", "<conversation>"),
    Example("getContact", "<contact>"),
    Example("getConversation", "<conversation>"),
    Example("getHomeMetrics"),
    Example("getMe"),
    Example("getMedia", "<media>"),
    Example("listClasses"),
    Example("listContacts"),
    Example("listConversationChanges", query="?afterSequence=0"),
    Example("listConversations"),
    Example("listLeads"),
    Example("listMembers"),
    Example("listMessages", "<conversation>"),
    Example("listNotes", "<conversation>"),
    Example("listPayments", query="?contactId=<contact>"),
    Example("listQuickReplies"),
    Example("listTags"),
    Example("listTemplates"),
    Example("lookUpPhone", query="?phone=351912345678"),
    Example("moveLead", "<lead>", {"stage": "converted"}),
    Example("pauseAssistant", "<conversation>", {"hours": 1}),
    Example("registerDevice", body={"token": "device", "platform": "ios"}),
    Example("resumeAssistant", "<conversation>"),
    Example("retryMediaDownload", "<media>"),
    Example("retryMessage", "<reply>"),
    Example("sendMessage", "<conversation>", {"id": "<reply>", "body": "Hello"}),
    Example("sendMessage", "<conversation>", {"kind": "document", "mediaId": "<media>"}),
    Example("sendMessage", "<conversation>", {"kind": "template", "templateId": "<template>"}),
    Example("sendPaymentLink", body={"contactId": "<contact>", "classId": "<class>"}),
    Example("signOut"),
    Example("switchStudio", body={"studioId": "<studio>"}),
    Example("unregisterDevice"),
    Example("updateContact", "<contact>", {"name": "Maya L."}),
    Example("updateConversation", "<conversation>", {"assigneeId": "<admin>", "addTagIds": ["<tag>"]}),
    Example("updateConversations", body={"ids": ["<conversation>"], "archived": True}),
    Example("updateMe", body={"name": "Sam"}),
    Example("uploadMedia"),
]

# The note, the tag and the quick reply are the admin's own, so an agent may not change them.
ADMIN_EXAMPLES = [
    Example("approveLearning", "<learning>"),
    Example("changeMemberRole", "<invitee>", {"role": "admin"}),
    Example("countLearnings"),
    Example("createClass", body={"title": "Workshop", "priceMinor": 4000}),
    Example("createTemplate", body={"name": "Reminder", "language": "en", "bodyText": "See you soon."}),
    Example("deleteClass", "<class>"),
    Example("deleteNote", "<note>"),
    Example("deleteQuickReply", "<quick_reply>"),
    Example("deleteTag", "<tag>"),
    Example("deleteTemplate", "<template>"),
    Example("inviteMember", body={"email": "new@example.com", "role": "agent"}),
    Example("listLearnings"),
    Example("rejectLearning", "<learning>"),
    Example("removeMember", "<invitee>"),
    Example("reopenLearning", "<learning>"),
    Example("resendInvitation", "<invitee>"),
    Example("updateAssistantSettings", body={"enabled": False}),
    Example("updateClass", "<class>", {"priceMinor": 3000}),
    Example("updateQuickReply", "<quick_reply>", {"body": "Hi!"}),
    Example("updateTag", "<tag>", {"color": "red"}),
]

EXAMPLES = AGENT_EXAMPLES + ADMIN_EXAMPLES


def populate_studio(admin):
    """Create one row of each kind in the studio of `admin`, and return their ids by name."""
    studio = admin.studio
    conversation = create_conversation(studio, phone="+351912345678")
    with lock_studio(studio.id) as events:
        reply = send_message(events, conversation, sender=None, body="There is no parking.")
    rows = {
        "studio": studio,
        "admin": admin,
        "invitee": create_member(studio, status=Member.Status.INVITED),
        "conversation": conversation,
        "contact": conversation.contact,
        "lead": conversation.contact.lead,
        "reply": reply,
        "class": ClassOffer.objects.create(studio=studio, title="Trial class", price_minor=2500),
        "learning": Learning.objects.create(studio=studio, question="Socks?", answer="Yes."),
        "media": Media.objects.create(
            studio=studio, file=str(uuid4()), mime_type="application/pdf", size_bytes=8
        ),
        "note": Note.objects.create(studio=studio, conversation=conversation, author=admin, body="Injury"),
        "quick_reply": QuickReply.objects.create(
            studio=studio, shortcut="hi", body="Hello!", created_by=admin
        ),
        "tag": Tag.objects.create(studio=studio, name="Trial", created_by=admin),
        "template": MessageTemplate.objects.create(
            studio=studio, name="Welcome", language="en", body_text="Welcome!", status="approved"
        ),
    }
    return {name: row.id for name, row in rows.items()}
