from pathlib import Path

from config.settings.environment import env

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(Path(__file__).resolve().parents[2] / "media"))
