"""The optional language model: any server of the chat completions protocol."""

from config.settings.environment import env, read_required

# The base URL, to which /chat/completions is appended. Blank selects the rule-based assistant.
ASSISTANT_MODEL_URL = env.str("ASSISTANT_MODEL_URL", default="").rstrip("/")
ASSISTANT_MODEL_NAME = read_required("ASSISTANT_MODEL_NAME") if ASSISTANT_MODEL_URL else ""
ASSISTANT_MODEL_API_KEY = env.str("ASSISTANT_MODEL_API_KEY", default="")
