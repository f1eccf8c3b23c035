{% extends "accounts/page.html" %}

{% block content %}
  <h1>That sign-in didn’t finish</h1>
  <p>It took too long, or it began in another browser. Go back to the app and sign in again.</p>
  <a class="button" href="{{ app_url }}">Open Foyer</a>
{% endblock %}
