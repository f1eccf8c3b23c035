{% extends "accounts/emails/layout.html" %}

{% block heading %}Your sign-in code{% endblock %}

{% block content %}
  <p style="margin: 0 0 16px;">Type this code in the app. It works once and expires in 10 minutes.</p>
  <p class="code" style="margin: 0 0 16px; padding: 12px; border-radius: 16px; background: #f4f7fa; color: #0b1622; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ code }}</p>
  <p style="margin: 0;">Reading this on your phone? Skip the typing:</p>
{% endblock %}

{% block action %}Sign in to Foyer{% endblock %}

{% block footer %}Didn’t ask for a code? You can ignore this e-mail. Don’t share the code or the link with anyone.{% endblock %}
