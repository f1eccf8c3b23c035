from django.apps import AppConfig
from django.db.models.signals import post_delete


class MediaConfig(AppConfig):
    name = "apps.media"

    def ready(self) -> None:
        from apps.media.cleanup import delete_files_on_commit

        post_delete.connect(delete_files_on_commit, sender=self.get_model("Media"))
