{% extends "accounts/emails/layout.html" %}

{% block heading %}Join {{ studio_name }} on Foyer{% endblock %}

{% block content %}
  <p style="margin: 0 0 12px;">{% if inviter_name %}{{ inviter_name }} invited you{% else %}You’re invited{% endif %} to join the team as an {{ role }}. Foyer puts the studio’s conversations, leads and assistant on your phone.</p>
  <p style="margin: 0;">Open the app and sign in as <strong style="color: #0b1622;">{{ email }}</strong>. We’ll send you a code, so you need no password.</p>
{% endblock %}

{% block action %}Open Foyer{% endblock %}

{% block footer %}Not expecting this? You can ignore this e-mail.{% endblock %}
