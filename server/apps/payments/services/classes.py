from typing import Any
from uuid import UUID, uuid4

from apps.accounts.limits import verify_row_limit
from apps.accounts.models import Studio
from apps.core.errors import ConflictError
from apps.core.idempotency import find_repeated_row
from apps.payments.models import ClassOffer
from apps.payments.money import validate_amount
from apps.realtime.events import StudioEvents, lock_studio

MAX_CLASS_COUNT = 200


def save_class(events: StudioEvents, class_offer: ClassOffer, *, currency: str) -> None:
    validate_amount(class_offer.price_minor, currency, field_name="priceMinor")
    other_classes = ClassOffer.for_studio(events.studio_id).exclude(id=class_offer.id)
    if other_classes.filter(title__iexact=class_offer.title).exists():
        problem = f"A class with title={class_offer.title!r} already exists."
        raise ConflictError(problem, code="duplicate", fields={"title": [problem]})
    class_offer.save()
    events.add_resource_change("classes", class_offer.id)


def create_class(*, studio: Studio, title: str, price_minor: int, class_id: UUID | None = None) -> ClassOffer:
    with lock_studio(studio.id) as events:
        if repeated_class := find_repeated_row(ClassOffer, class_id, studio_id=studio.id):
            return repeated_class
        verify_row_limit(ClassOffer.for_studio(studio.id), max_count=MAX_CLASS_COUNT, resource_name="classes")
        class_offer = ClassOffer(id=class_id or uuid4(), studio=studio, title=title, price_minor=price_minor)
        save_class(events, class_offer, currency=studio.currency)
    return class_offer


def update_class(*, studio: Studio, class_id: UUID, changes: dict[str, Any]) -> ClassOffer:
    with lock_studio(studio.id) as events:
        class_offer = ClassOffer.get_in_studio(studio.id, class_id)
        class_offer.title = changes.get("title", class_offer.title)
        class_offer.price_minor = changes.get("price_minor", class_offer.price_minor)
        save_class(events, class_offer, currency=studio.currency)
    return class_offer


def delete_class(*, studio_id: UUID, class_id: UUID) -> None:
    """Links that were already sent keep their own amount and description."""
    with lock_studio(studio_id) as events:
        ClassOffer.get_in_studio(studio_id, class_id).delete()
        events.add_resource_change("classes", class_id)
