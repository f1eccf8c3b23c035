from typing import IO

from django.core.files.storage import FileSystemStorage


class DirectoryStorage(FileSystemStorage):
    def open_range(self, name: str, byte_range: range) -> IO[bytes]:
        """Return a stream that is positioned at the start of `byte_range`."""
        file = self.open(name)
        file.seek(byte_range.start)
        return file
