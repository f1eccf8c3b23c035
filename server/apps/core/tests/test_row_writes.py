from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.forms.models import model_to_dict

from apps.contacts.models import Contact
from apps.conversations.models import Conversation
from apps.core.row_writes import save_row


@pytest.fixture
def new_contact(studio):
    return Contact(studio=studio, name="Zoë", phone="+351912000001", phone_key="1", custom_fields={"A": "2"})


def test_new_instance_is_inserted(new_contact):
    save_row(new_contact)

    assert model_to_dict(Contact.objects.get()) == model_to_dict(new_contact)


def test_database_computes_the_generated_fields(new_contact):
    save_row(new_contact)

    assert Contact.objects.get().sort_name == "zoe"


def test_second_save_updates_the_inserted_row(new_contact):
    save_row(new_contact)
    new_contact.name = "Maya Lin"

    save_row(new_contact)

    assert Contact.objects.get().name == "Maya Lin"


def test_update_changes_no_other_row(conversation, new_contact):
    save_row(new_contact)
    new_contact.archived = True

    save_row(new_contact)

    assert list(Contact.objects.filter(archived=False)) == [conversation.contact]


@pytest.mark.parametrize("tag_ids", [[], [uuid4(), uuid4()]], ids=["empty", "two"])
def test_array_is_stored(conversation, tag_ids):
    conversation.tag_ids = tag_ids

    save_row(conversation)

    assert Conversation.objects.get().tag_ids == tag_ids


def test_none_in_a_json_field_is_stored_as_sql_null(conversation):
    conversation.last_message = None

    save_row(conversation)

    assert Conversation.objects.filter(last_message__isnull=True).exists()


def test_value_is_never_read_as_sql(new_contact):
    new_contact.name = "O'Neil $1 %s'); --"

    save_row(new_contact)

    assert Contact.objects.get().name == new_contact.name


def test_new_instance_never_overwrites_a_row_with_its_id(conversation, new_contact):
    new_contact.id = conversation.contact_id

    with pytest.raises(IntegrityError):
        save_row(new_contact)


def test_update_of_a_deleted_row_raises(new_contact):
    save_row(new_contact)
    Contact.objects.all().delete()

    with pytest.raises(Contact.DoesNotExist, match=str(new_contact.id)):
        save_row(new_contact)
