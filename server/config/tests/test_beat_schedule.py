from django.conf import settings

from config import celery_app


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) - set(celery_app.tasks) == set()
