{% extends "accounts/page.html" %}

{% block content %}
  <h1>This link was cut off</h1>
  <p>Tap the button in the e-mail again, or sign in without the link:</p>
  <ol>
    <li>Open Foyer on your phone and enter your e-mail address.</li>
    <li>Type the six-digit code from the e-mail under <strong>I already have a code</strong>, or tap <strong>Send me a code</strong>.</li>
  </ol>
  <a class="button" href="{{ app_url }}">Open Foyer</a>
{% endblock %}
