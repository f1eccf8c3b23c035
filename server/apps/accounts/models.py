from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from apps.core.models import StudioModel, UuidModel


class Studio(UuidModel):
    name = models.CharField(max_length=100)
    currency = models.CharField(max_length=3)
    timezone = models.CharField(max_length=64)
    is_assistant_enabled = models.BooleanField(default=True)


class User(AbstractBaseUser, UuidModel):
    """A person, identified by a lower-case e-mail address. Users have no password."""

    email = models.EmailField(unique=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"


class Member(StudioModel):
    """A user's membership of one studio. It is `request.user` in authenticated views."""

    class Role(models.TextChoices):
        ADMIN = "admin"
        AGENT = "agent"

    class Status(models.TextChoices):
        INVITED = "invited"
        ACTIVE = "active"
        REMOVED = "removed"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    name = models.CharField(max_length=100)
    role = models.CharField(choices=Role)
    status = models.CharField(choices=Status, default=Status.INVITED)
    # Incremented on removal, so that earlier tokens stay revoked after a new invitation.
    access_version = models.PositiveIntegerField(default=0, db_default=0)
    # The client id of the latest invitation. It is not `id`, because a new invitation reuses a removed row.
    invitation_id = models.UUIDField(null=True)
    is_invitation_mailed = models.BooleanField(default=False, db_default=False)

    is_authenticated = True

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "user"], name="member_unique_user")]

    @property
    def is_admin(self) -> bool:
        return self.role == self.Role.ADMIN


class AuthSession(UuidModel):
    """One sign-in on one device. Deleting it revokes its tokens in every studio."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_sessions")
    # The membership of the session's latest token.
    current_member = models.ForeignKey(Member, on_delete=models.CASCADE, null=True, related_name="+")
    expires_at = models.DateTimeField()


class SignInCode(UuidModel):
    """A mailed code. Only a user's latest one is valid; the earlier ones count towards the request limits."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class AuthorizationCode(UuidModel):
    """The single-use result of a sign-in at an identity provider, bound to the app's PKCE challenge."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    code_challenge = models.CharField(max_length=43)
