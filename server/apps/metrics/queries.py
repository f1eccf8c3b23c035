from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, Sum
from django.utils import timezone

from apps.accounts.models import Studio
from apps.contacts.models import Lead
from apps.conversations.models import Conversation
from apps.payments.models import Payment

PERIOD = timedelta(hours=168)
DAY_COUNT = 7


def sum_daily_sales(studio: Studio, *, start: datetime, end: datetime) -> dict[date, int]:
    """Sum the assistant's sales per local day, oldest first. The first day includes the partial eighth."""
    zone = ZoneInfo(studio.timezone)
    today = end.astimezone(zone).date()
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    boundaries = [start, *(datetime.combine(day, time.min, zone) for day in days[1:])]
    sales = Payment.for_studio(studio.id).filter(
        status=Payment.Status.PAID, attributed_to=Payment.Attribution.ASSISTANT, paid_at__gt=start
    )
    sums_since = [Sum("amount_minor", filter=Q(paid_at__gte=boundary), default=0) for boundary in boundaries]
    totals = sales.aggregate(**{f"since_{index}": total for index, total in enumerate(sums_since)})
    return {
        day: totals[f"since_{index}"] - totals.get(f"since_{index + 1}", 0) for index, day in enumerate(days)
    }


def count_chats_handled(studio_id: UUID, *, start: datetime) -> int:
    """Count the conversations with an inbound message and no member's message since `start`."""
    conversations = Conversation.for_studio(studio_id).filter(last_inbound_at__gt=start)
    return conversations.exclude(last_member_message_at__gt=start).count()


def compute_home_metrics(studio: Studio) -> dict[str, Any]:
    end = timezone.now()
    start = end - PERIOD
    daily_sales = sum_daily_sales(studio, start=start, end=end)
    return {
        "currency": studio.currency,
        "assistant_sales_minor": sum(daily_sales.values()),
        "daily_sales": [{"date": day, "amount_minor": amount} for day, amount in daily_sales.items()],
        "chats_handled": count_chats_handled(studio.id, start=start),
        "new_leads": Lead.for_studio(studio.id).filter(created_at__gt=start).count(),
    }
