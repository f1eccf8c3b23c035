from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.conversations.queries import get_conversation
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.notes.serializers import CreateNoteSerializer, NoteSerializer
from apps.notes.services import create_note, delete_note


class NoteListView(MemberView):
    @extend_schema(operation_id="listNotes", responses=build_page_serializer(NoteSerializer))
    def get(self, request: Request, id: UUID) -> Response:
        """Every note of the conversation, newest first."""
        notes = get_conversation(self.studio_id, id).notes.order_by("-created_at", "-id")
        return Response(serialize_list(NoteSerializer, notes))

    @extend_schema(operation_id="createNote", request=CreateNoteSerializer, responses={201: NoteSerializer})
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_input(CreateNoteSerializer, request.data)
        note = create_note(author=self.member, conversation_id=id, **values)
        return Response(NoteSerializer(note).data, status=201)


class NoteView(MemberView):
    @extend_schema(operation_id="deleteNote", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_note(member=self.member, note_id=id)
        return Response(status=204)
