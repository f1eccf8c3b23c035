from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.accounts.models import Member
from apps.accounts.serializers import MemberSerializer, MeSerializer
from apps.accounts.services.sessions import list_memberships
from apps.core.clock import get_current_time
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.realtime.events import get_committed_sequence


class MeView(MemberView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        sequence = get_committed_sequence(self.studio_id)
        member = Member.objects.select_related("studio", "user").get(id=self.member.id)
        me = {
            "member": member,
            "studio": member.studio,
            "memberships": list_memberships(member.user_id),
            "sequence": sequence,
            "server_time": get_current_time(),
        }
        return Response(MeSerializer(me).data)


class MemberListView(MemberView):
    @extend_schema(operation_id="listMembers", responses=build_page_serializer(MemberSerializer))
    def get(self, request: Request) -> Response:
        """Removed members are included, because their messages and notes still show their names."""
        members = Member.for_studio(self.studio_id).select_related("user").order_by("name", "id")
        return Response(serialize_list(MemberSerializer, members))
