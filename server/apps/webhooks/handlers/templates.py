from apps.webhooks.handlers.base import EventHandler

HANDLERS: dict[str, EventHandler] = {}
