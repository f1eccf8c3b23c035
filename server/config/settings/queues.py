from config.settings.environment import read_required

REDIS_URL = read_required("REDIS_URL")

_redis_timeouts = {"socket_connect_timeout": 1, "socket_timeout": 2}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": _redis_timeouts,
    }
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        # redis-py's default read timeout would close an idle subscription.
        "CONFIG": {
            "hosts": [
                {"address": REDIS_URL, **_redis_timeouts, "socket_timeout": None, "socket_keepalive": True}
            ]
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

# A request never waits for the broker: the periodic tasks requeue whatever it did not accept.
CELERY_TASK_PUBLISH_RETRY = False
# With ack_emulation, a worker that holds a delayed task exits when Redis restarts (kombu 5.7).
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "ack_emulation": False, **_redis_timeouts}

CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval_seconds, "options": {"expires": interval_seconds}}
    for task, interval_seconds in {
        "apps.accounts.tasks.delete_expired_credentials": 3600,
        "apps.assistant.tasks.recover_assistant_requests": 5,
        "apps.conversations.tasks.requeue_due_messages": 10,
        "apps.media.tasks.delete_unsent_uploads": 3600,
        "apps.media.tasks.requeue_due_downloads": 10,
        "apps.message_templates.tasks.requeue_due_submissions": 30,
        "apps.notifications.tasks.requeue_due_notifications": 10,
        "apps.payments.tasks.expire_due_payments": 60,
    }.items()
}
