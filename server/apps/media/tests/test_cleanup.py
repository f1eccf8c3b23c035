from datetime import timedelta

import time_machine
from django.db import transaction
from django.utils import timezone

from apps.media.cleanup import delete_conversation_media
from apps.media.models import Media
from apps.media.tasks import delete_unsent_uploads
from apps.media.tests.helpers import create_image, list_stored_files, send_media, upload_file
from testing.factories import create_conversation


def list_media_ids():
    return {str(media_id) for media_id in Media.objects.values_list("id", flat=True)}


def test_file_and_thumbnail_are_deleted_only_after_commit(agent_api, tmp_path):
    upload_file(agent_api, create_image(), "image/jpeg")

    with transaction.atomic():
        Media.objects.all().delete()
        assert len(list_stored_files(tmp_path)) == 2

    assert list_stored_files(tmp_path) == []


def test_conversation_media_is_deleted_unless_another_conversation_shows_it(agent_api, studio, conversation):
    exclusive_media, shared_media = upload_file(agent_api).json(), upload_file(agent_api).json()
    send_media(agent_api, conversation, exclusive_media)
    send_media(agent_api, conversation, shared_media)
    send_media(agent_api, create_conversation(studio), shared_media)

    delete_conversation_media(conversation.id)

    assert list_media_ids() == {shared_media["id"]}


def test_only_uploads_unsent_for_a_day_are_deleted(agent_api, conversation, tmp_path):
    sent_media = upload_file(agent_api).json()
    send_media(agent_api, conversation, sent_media)
    upload_file(agent_api)

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        recent_media = upload_file(agent_api).json()
        delete_unsent_uploads()

    assert list_media_ids() == {sent_media["id"], recent_media["id"]}
    assert len(list_stored_files(tmp_path)) == 2
