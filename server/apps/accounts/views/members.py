from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.accounts.models import Member
from apps.accounts.serializers import (
    ChangeRoleSerializer,
    InvitationSerializer,
    InviteMemberSerializer,
    MemberSerializer,
    MeSerializer,
    UpdateMeSerializer,
)
from apps.accounts.services import team
from apps.accounts.services.sessions import list_memberships
from apps.accounts.throttles import InvitationThrottle
from apps.core.clock import get_current_time
from apps.core.ordering import order_alphabetically
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.realtime.events import get_committed_sequence


class MeView(MemberView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        # The member is read again after the sequence, so it is at least as new as the sequence.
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

    @extend_schema(operation_id="updateMe", request=UpdateMeSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        team.rename_member(member=self.member, **validate_input(UpdateMeSerializer, request.data))
        return self.get(request)


class MemberListView(MemberView):
    throttle_classes = (InvitationThrottle,)

    @extend_schema(operation_id="listMembers", responses=build_page_serializer(MemberSerializer))
    def get(self, request: Request) -> Response:
        """Removed members are included, because their messages and notes still show their names."""
        members = (
            Member.for_studio(self.studio_id)
            .select_related("user")
            .order_by(order_alphabetically("name"), "id")
        )
        return Response(serialize_list(MemberSerializer, members))

    @extend_schema(
        operation_id="inviteMember", request=InviteMemberSerializer, responses={201: InvitationSerializer}
    )
    def post(self, request: Request) -> Response:
        """The invitation is valid even when `emailSent` is false."""
        self.require_admin()
        member = team.invite_member(actor=self.member, **validate_input(InviteMemberSerializer, request.data))
        return Response(InvitationSerializer(member).data, status=201)


class MemberDetailView(MemberView):
    @extend_schema(operation_id="changeMemberRole", request=ChangeRoleSerializer, responses=MemberSerializer)
    def patch(self, request: Request, member_id: UUID) -> Response:
        self.require_admin()
        values = validate_input(ChangeRoleSerializer, request.data)
        return Response(
            MemberSerializer(team.change_role(actor=self.member, member_id=member_id, **values)).data
        )

    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        self.require_admin()
        team.remove_member(actor=self.member, member_id=member_id)
        return Response(status=204)


class InvitationResendView(MemberView):
    throttle_classes = (InvitationThrottle,)

    @extend_schema(operation_id="resendInvitation", request=None, responses={204: None})
    def post(self, request: Request, member_id: UUID) -> Response:
        self.require_admin()
        team.resend_invitation(actor=self.member, member_id=member_id)
        return Response(status=204)
