import pytest

from apps.realtime.events import get_committed_sequence, lock_studio


def add_event(studio):
    with lock_studio(studio.id) as events:
        events.add_resource_change("tags")


def test_frames_are_published_only_after_the_commit(studio, published_frames):
    with lock_studio(studio.id) as events:
        events.add_resource_change("tags")
        assert published_frames == []

    data = {"resource": "tags", "id": None}
    assert published_frames == [{"type": "resource.changed", "sequence": 1, "data": data}]


def test_nested_blocks_are_rolled_back_rather_than_repeat_a_sequence(studio, published_frames):
    def nest_blocks():
        with lock_studio(studio.id) as events:
            events.add_resource_change("tags")
            add_event(studio)

    with pytest.raises(RuntimeError, match="nested"):
        nest_blocks()

    assert (get_committed_sequence(studio.id), published_frames) == (0, [])
