"""Settings come from environment variables. A missing required variable raises ImproperlyConfigured."""

from config.settings.api import *  # noqa: F403
from config.settings.assistant import *  # noqa: F403
from config.settings.base import *  # noqa: F403
from config.settings.identity import *  # noqa: F403
from config.settings.media import *  # noqa: F403
from config.settings.queues import *  # noqa: F403
