from pathlib import Path
from typing import Any

from config.settings.environment import env, read_required

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(Path(__file__).resolve().parents[2] / "media"))

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "apps.media.storage.directory.DirectoryStorage"}
}

if _bucket_name := env.str("MEDIA_S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "apps.media.storage.bucket.BucketStorage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "access_key": read_required("MEDIA_S3_ACCESS_KEY_ID"),
            "secret_key": read_required("MEDIA_S3_SECRET_ACCESS_KEY"),
            "endpoint_url": env.str("MEDIA_S3_ENDPOINT_URL", default=None),
            "region_name": env.str("MEDIA_S3_REGION", default=None),
        },
    }
