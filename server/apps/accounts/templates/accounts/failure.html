{% extends "accounts/page.html" %}

{% block content %}
  <h1>This link doesn’t work</h1>
  <p>It’s incomplete, or it has expired. Go back to the Foyer app and sign in again.</p>
  <p class="footnote">{{ detail }}</p>
{% endblock %}
