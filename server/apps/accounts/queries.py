from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import Member


def query_current_members() -> QuerySet[Member]:
    """The invited and active members of all studios."""
    return Member.objects.exclude(status=Member.Status.REMOVED)


def query_team(studio_id: UUID) -> QuerySet[Member]:
    return query_current_members().filter(studio_id=studio_id)
