from typing import IO, Any

from boto3.s3.transfer import TransferConfig  # type: ignore[import-untyped]
from storages.backends.s3 import S3Storage


class BucketStorage(S3Storage):
    def get_default_settings(self) -> dict[str, Any]:
        # The threaded default holds up to ten 8 MB parts of an upload in memory.
        return {**super().get_default_settings(), "transfer_config": TransferConfig(use_threads=False)}

    def open_range(self, name: str, byte_range: range) -> IO[bytes]:
        """Return a stream of `byte_range`. S3Storage.open would download the whole object first."""
        try:
            return self.bucket.Object(name).get(Range=f"bytes={byte_range[0]}-{byte_range[-1]}")["Body"]
        except self.connection.meta.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(name) from error
