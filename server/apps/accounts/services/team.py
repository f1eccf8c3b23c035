from contextlib import suppress
from uuid import UUID

from apps.accounts.emails import EmailError, send_invitation
from apps.accounts.limits import verify_row_limit
from apps.accounts.models import AuthSession, Member
from apps.accounts.queries import query_team
from apps.accounts.services.sessions import delete_sessions, list_memberships
from apps.accounts.services.studios import create_invitation
from apps.conversations.models import Conversation
from apps.conversations.services.versioning import change_conversations
from apps.core.errors import ConflictError, ForbiddenError
from apps.core.models import get_or_raise
from apps.realtime.events import lock_studio
from apps.realtime.publishing import publish_access_change

MAX_MEMBER_COUNT = 500


def list_admin_ids(studio_id: UUID) -> set[UUID]:
    """An invited admin does not count, because the invitation may never be accepted."""
    admins = Member.for_studio(studio_id).filter(role=Member.Role.ADMIN, status=Member.Status.ACTIVE)
    return set(admins.values_list("id", flat=True))


def verify_admin(actor: Member) -> None:
    """Call under the studio lock: another admin may have demoted `actor` since the request began."""
    if actor.id not in list_admin_ids(actor.studio_id):
        raise ForbiddenError(f"Member with id={actor.id} is no longer an admin.")


def verify_not_last_admin(member: Member) -> None:
    if list_admin_ids(member.studio_id) == {member.id}:
        raise ConflictError(f"Member with id={member.id} is the only active admin.", code="last_admin")


def get_team_member(studio_id: UUID, member_id: UUID) -> Member:
    return get_or_raise(query_team(studio_id), member_id)


def publish_membership_change(member: Member) -> None:
    """Refresh the studio switch on the user's devices that show another studio."""
    for membership in list_memberships(member.user_id).exclude(id=member.id):
        with lock_studio(membership.studio_id) as events:
            events.add_resource_change("me")


def rename_member(*, member: Member, name: str) -> None:
    with lock_studio(member.studio_id) as events:
        Member.objects.filter(id=member.id).update(name=name)
        events.add_resource_change("members", member.id)


def record_invitation(*, actor: Member, email: str, role: str, invitation_id: UUID | None) -> Member:
    """Return the invited member. A removed member gets the same row back, with their name and history."""
    with lock_studio(actor.studio_id) as events:
        verify_admin(actor)
        member = Member.for_studio(actor.studio_id).filter(user__email=email).first()
        if member and member.status != Member.Status.REMOVED:
            if invitation_id and member.invitation_id == invitation_id:
                return member
            code = "already_invited" if member.status == Member.Status.INVITED else "already_member"
            raise ConflictError(f"email belongs to a member with status={member.status}.", code=code)
        verify_row_limit(query_team(actor.studio_id), max_count=MAX_MEMBER_COUNT, resource_name="members")
        member = member or create_invitation(studio=actor.studio, email=email, role=role)
        member.role, member.status = role, Member.Status.INVITED
        member.invitation_id, member.is_invitation_mailed = invitation_id, False
        member.save()
        events.add_resource_change("members", member.id)
    publish_membership_change(member)
    return member


def mail_invitation(*, member: Member, inviter: Member) -> None:
    send_invitation(member=member, inviter=inviter)
    member.is_invitation_mailed = True
    member.save(update_fields=["is_invitation_mailed"])


def invite_member(*, actor: Member, email: str, role: str, invitation_id: UUID | None = None) -> Member:
    """Invite the normalized `email`. A repeated `invitation_id` sends the email only if none has gone out."""
    member = record_invitation(actor=actor, email=email, role=role, invitation_id=invitation_id)
    if not member.is_invitation_mailed:
        with suppress(EmailError):
            mail_invitation(member=member, inviter=actor)
    return member


def resend_invitation(*, actor: Member, member_id: UUID) -> None:
    member = get_team_member(actor.studio_id, member_id)
    if member.status != Member.Status.INVITED:
        raise ConflictError(f"Member with id={member_id} has already signed in.", code="already_member")
    mail_invitation(member=member, inviter=actor)


def change_role(*, actor: Member, member_id: UUID, role: str) -> Member:
    with lock_studio(actor.studio_id) as events:
        verify_admin(actor)
        member = get_team_member(actor.studio_id, member_id)
        if role != member.role:
            verify_not_last_admin(member)
            member.role = role
            member.save()
            events.add_resource_change("members", member.id)
    return member


def remove_member(*, actor: Member, member_id: UUID) -> None:
    """Remove a member or revoke an invitation. The row stays, for the name. Repeating the call is safe."""
    with lock_studio(actor.studio_id) as events:
        verify_admin(actor)
        member = Member.get_in_studio(actor.studio_id, member_id)
        verify_not_last_admin(member)
        member.status = Member.Status.REMOVED
        member.access_version += 1
        member.save()
        # These devices return to Sign in, which also revokes their device tokens.
        delete_sessions(AuthSession.objects.filter(current_member=member))
        publish_access_change(studio_id=member.studio_id, member_id=member.id)
        events.add_resource_change("members", member.id)
        assigned_conversations = Conversation.for_studio(member.studio_id).filter(assignee=member)
        change_conversations(events, assigned_conversations, assignee=None)
    publish_membership_change(member)
