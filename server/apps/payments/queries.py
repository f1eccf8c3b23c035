from uuid import UUID

from django.db.models import QuerySet

from apps.core.ordering import order_alphabetically
from apps.payments.models import ClassOffer


def query_classes(studio_id: UUID) -> QuerySet[ClassOffer]:
    """The catalogue, cheapest first."""
    return ClassOffer.for_studio(studio_id).order_by("price_minor", order_alphabetically("title"))
