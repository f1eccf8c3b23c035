from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.conversations.queries import get_conversation
from apps.core.pagination import PageQuerySerializer, serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.notes.serializers import CreateNoteSerializer, NoteSerializer
from apps.notes.services import create_note, delete_note


class NoteListView(MemberView):
    @extend_schema(
        operation_id="listNotes",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(NoteSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """The conversation's notes, newest first."""
        query = validate_input(PageQuerySerializer, request.query_params)
        notes = get_conversation(self.studio_id, id).notes.all()
        return Response(serialize_page(NoteSerializer, notes, sort_fields=("created_at", "id"), **query))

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
