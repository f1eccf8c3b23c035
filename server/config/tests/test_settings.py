import os
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import read_required


def run_deploy_check(environment):
    command = [sys.executable, "-m", "django", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


def test_deploy_check_is_clean_with_an_https_public_url():
    result = run_deploy_check({**os.environ, "PUBLIC_URL": "https://foyer.example"})

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_missing_required_setting_is_named():
    environment = {name: value for name, value in os.environ.items() if name != "GATEWAY_API_KEY"}

    assert "Set the GATEWAY_API_KEY environment variable" in run_deploy_check(environment).stderr


def test_blank_required_setting_is_named(monkeypatch):
    monkeypatch.setenv("GATEWAY_WEBHOOK_SECRET", " ")

    with pytest.raises(ImproperlyConfigured, match="GATEWAY_WEBHOOK_SECRET"):
        read_required("GATEWAY_WEBHOOK_SECRET")
