from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import AuthSession, Member, User
from apps.accounts.queries import query_current_members
from apps.accounts.services.studios import normalize_email
from apps.accounts.tokens import issue_token
from apps.core.errors import NotFoundError
from apps.realtime.events import lock_studio
from apps.realtime.publishing import publish_access_change


class NoInvitationError(NotFoundError):
    code = "no_invitation"

    def __init__(self) -> None:
        super().__init__("No studio has invited this email.")


def list_memberships(user_id: UUID) -> QuerySet[Member]:
    memberships = query_current_members().filter(user_id=user_id)
    return memberships.select_related("studio").order_by("created_at", "id")


def get_invited_user(email: str) -> User:
    user = User.objects.filter(email=normalize_email(email)).first()
    if user is None or not list_memberships(user.id).exists():
        raise NoInvitationError
    return user


def accept_invitation(member: Member) -> None:
    if member.status != Member.Status.INVITED:
        return
    with lock_studio(member.studio_id) as events:
        Member.objects.filter(id=member.id, status=Member.Status.INVITED).update(status=Member.Status.ACTIVE)
        events.add_resource_change("members")


def start_session(user: User) -> str:
    """Return a token for the user's oldest active membership, or else for the oldest invitation.

    A user with several memberships chooses a studio next, so none of the invitations is accepted yet.
    """
    memberships = list(list_memberships(user.id))
    if not memberships:
        raise NoInvitationError
    member = min(memberships, key=lambda membership: membership.status != Member.Status.ACTIVE)
    if len(memberships) == 1:
        accept_invitation(member)
    session = AuthSession.objects.create(user=user, expires_at=timezone.now())
    return issue_token(member=member, session_id=session.id)


def switch_studio(*, user_id: UUID, session_id: UUID, studio_id: UUID) -> str:
    """Return a new token for `studio_id`. With the current studio, this renews the token."""
    member = list_memberships(user_id).filter(studio_id=studio_id).first()
    if member is None:
        raise NotFoundError(f"The user has no membership with studioId={studio_id}.")
    accept_invitation(member)
    return issue_token(member=member, session_id=session_id)


@transaction.atomic
def delete_sessions(sessions: QuerySet[AuthSession]) -> None:
    """Lock first, as `register_device` does: its token would be inserted after the cascade, and block it."""
    locked_ids = list(sessions.select_for_update().values_list("id", flat=True))
    AuthSession.objects.filter(id__in=locked_ids).delete()


def end_session(*, user_id: UUID, session_id: UUID) -> None:
    delete_sessions(AuthSession.objects.filter(id=session_id))
    for member in list_memberships(user_id):
        publish_access_change(studio_id=member.studio_id, member_id=member.id)
