from uuid import uuid4

from django.forms.models import model_to_dict

from apps.contacts.models import Contact
from apps.conversations.models import Conversation
from apps.core.compiled_queries import compile_query


@compile_query(select_related=["contact", "studio"])
def list_conversations(*, conversation_id):
    return Conversation.objects.filter(id=conversation_id)


@compile_query()
def list_contacts(*, name):
    return Contact.objects.filter(name=name, archived=False)


@compile_query()
def list_unknown_contacts(*, email):
    return Contact.objects.filter(name="100% unknown", email=email)


def test_instances_equal_those_of_the_orm(conversation):
    Conversation.objects.update(tag_ids=[uuid4()])
    Contact.objects.update(custom_fields={"Level": "2"})

    [actual] = list_conversations(conversation_id=conversation.id)

    expected = Conversation.objects.get()
    assert model_to_dict(actual) == model_to_dict(expected)
    assert model_to_dict(actual.contact) == model_to_dict(expected.contact)
    assert model_to_dict(actual.studio) == model_to_dict(expected.studio)


def test_related_instances_are_read_in_the_same_query(conversation, django_assert_num_queries):
    with django_assert_num_queries(1):
        [actual] = list_conversations(conversation_id=conversation.id)
        assert (actual.contact, actual.studio) == (conversation.contact, conversation.studio)


def test_each_call_takes_its_own_arguments(conversation):
    assert list_conversations(conversation_id=uuid4()) == []
    assert list_conversations(conversation_id=conversation.id) == [conversation]


def test_argument_is_never_read_as_sql(conversation):
    name = "O'Neil %s' OR '1' = '1"
    assert list_contacts(name=name) == []

    Contact.objects.update(name=name)

    assert list_contacts(name=name) == [conversation.contact]


def test_instance_can_be_saved(conversation):
    [contact] = list_contacts(name=conversation.contact.name)
    contact.name = "Maya Lin"

    contact.save()

    assert Contact.objects.get().name == "Maya Lin"


def test_constant_is_a_literal_so_that_a_partial_index_applies(db, django_assert_num_queries):
    with django_assert_num_queries(1) as queries:
        list_unknown_contacts(email="")

    assert "'100% unknown'" in queries[0]["sql"]
