"""A database of an earlier release opens whole after `migrate`."""

from django.core.management import call_command

# The last migration in release 1.0.0 of each app that has later ones.
RELEASED_MIGRATIONS = {"accounts": "0002", "assistant": "0001", "notes": "0001"}


def test_rows_of_the_first_release_are_unchanged_by_the_upgrade(agent_api, conversation):
    notes_path = f"/conversations/{conversation.id}/notes"
    assert agent_api.post(notes_path, {"body": "Sore left knee"}).status_code == 201
    paths = ["/members", "/conversations", f"/conversations/{conversation.id}/messages", notes_path]
    expected_bodies = [agent_api.get(path).json() for path in paths]
    for app_label, migration_name in RELEASED_MIGRATIONS.items():
        call_command("migrate", app_label, migration_name, verbosity=0)

    call_command("migrate", verbosity=0)

    assert [agent_api.get(path).json() for path in paths] == expected_bodies
