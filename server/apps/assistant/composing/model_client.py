"""A client of the chat completions protocol."""

import json
from typing import Any, NamedTuple

import httpx
from django.conf import settings
from rest_framework import serializers

TIMEOUT_SECONDS = 20
MAX_TOKEN_COUNT = 400


class ModelError(Exception):
    """The model gave no usable reply. The message holds no text of the conversation."""


class ToolCall(NamedTuple):
    name: str
    arguments: dict[str, Any]


class FunctionSerializer(serializers.Serializer):
    name = serializers.CharField()
    arguments = serializers.CharField()

    def validate_arguments(self, value: str) -> dict[str, Any]:
        try:
            arguments = json.loads(value)
        except ValueError:
            raise serializers.ValidationError("Expected JSON.") from None
        if not isinstance(arguments, dict):
            raise serializers.ValidationError("Expected a JSON object.")
        return arguments


class ToolCallSerializer(serializers.Serializer):
    function = FunctionSerializer()


class ChatMessageSerializer(serializers.Serializer):
    content = serializers.CharField(default="", allow_blank=True, allow_null=True)
    tool_calls = serializers.ListField(
        child=ToolCallSerializer(), default=list, allow_null=True, max_length=1
    )


class ChoiceSerializer(serializers.Serializer):
    message = ChatMessageSerializer()
    finish_reason = serializers.CharField(default=None, allow_null=True)


class CompletionSerializer(serializers.Serializer):
    choices = serializers.ListField(child=ChoiceSerializer(), min_length=1)


def request_completion(messages: list[dict[str, str]], tools: list[dict[str, Any]]) -> str | ToolCall:
    """Return the model's text or its one tool call, or raise ModelError."""
    api_key = settings.ASSISTANT_MODEL_API_KEY
    try:
        response = httpx.post(
            f"{settings.ASSISTANT_MODEL_URL}/chat/completions",
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            json={
                "model": settings.ASSISTANT_MODEL_NAME,
                "messages": messages,
                "tools": tools,
                "temperature": 0,
                "max_tokens": MAX_TOKEN_COUNT,
            },
            timeout=TIMEOUT_SECONDS,
        )
        serializer = CompletionSerializer(data=response.raise_for_status().json())
    except httpx.HTTPStatusError as error:
        raise ModelError(f"The model answered with status {error.response.status_code}.") from error
    except (httpx.RequestError, ValueError) as error:
        raise ModelError(f"The request failed with {type(error).__name__}.") from error
    if not serializer.is_valid():
        raise ModelError(f"The completion is malformed: {serializer.errors}")

    choice = serializer.validated_data["choices"][0]
    if choice["finish_reason"] == "length":
        raise ModelError(f"The completion was cut off at max_tokens={MAX_TOKEN_COUNT}.")
    if tool_calls := choice["message"]["tool_calls"]:
        return ToolCall(**tool_calls[0]["function"])
    if not choice["message"]["content"]:
        raise ModelError("The completion has neither content nor tool_calls.")
    return choice["message"]["content"]
