import pytest
from django.apps import apps
from django.db import close_old_connections, connection

from apps.accounts.models import Member
from apps.realtime.stream_states import batch_executor
from testing.api import create_api_client
from testing.factories import create_conversation, create_member, create_test_studio

pytest_plugins = ["testing.gateway", "testing.queues"]


@pytest.fixture(autouse=True)
def transactional_db(django_db_setup, django_db_blocker):
    """Replace pytest-django's fixture: transactions still commit, but DELETE is much faster than TRUNCATE."""
    with django_db_blocker.unblock():
        yield
        # WebsocketCommunicator disables the closing of connections in database_sync_to_async.
        batch_executor.submit(close_old_connections).result()
        tables = {model._meta.db_table for model in apps.get_models(include_auto_created=True)}
        with connection.cursor() as cursor:
            cursor.execute("".join(f'DELETE FROM "{table}";' for table in tables))


@pytest.fixture(autouse=True)
def isolated_settings(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": str(tmp_path)}}


@pytest.fixture
def studio():
    return create_test_studio()


@pytest.fixture
def admin(studio):
    return create_member(studio, role=Member.Role.ADMIN, name="Ana Costa")


@pytest.fixture
def agent(studio):
    return create_member(studio, role=Member.Role.AGENT, name="Leo Marsh")


@pytest.fixture
def admin_api(admin):
    return create_api_client(admin)


@pytest.fixture
def agent_api(agent):
    return create_api_client(agent)


@pytest.fixture
def other_studio_api():
    """A client of the admin of another studio."""
    return create_api_client(create_member(create_test_studio(), role=Member.Role.ADMIN))


@pytest.fixture
def conversation(studio):
    """A conversation with one unread inbound message, so its reply window is open."""
    return create_conversation(studio)
