{% extends "accounts/page.html" %}

{% block head %}{% if is_phone %}<meta http-equiv="refresh" content="0; url={{ app_url }}">{% endif %}{% endblock %}

{% block content %}
  {% if is_phone %}
    <h1>Continue in the app</h1>
    <a class="button" href="{{ app_url }}">Open Foyer</a>
    <p>Nothing happens? Install Foyer on this phone, then:</p>
  {% else %}
    <h1>Continue on your phone</h1>
    <p>Foyer is a phone app. Tap the same link on your phone, or:</p>
  {% endif %}
  {% if code %}
    <ol>
      <li>Open Foyer and enter <strong>{{ email }}</strong>.</li>
      <li>Tap <strong>I already have a code</strong> and type:</li>
    </ol>
    <p class="code">{{ code }}</p>
    <p class="footnote">The code works once, for 10 minutes after it was sent.</p>
  {% else %}
    <ol>
      <li>Open Foyer and enter <strong>{{ email }}</strong>.</li>
      <li>Tap <strong>Send me a code</strong>, and type the code we e-mail you.</li>
    </ol>
  {% endif %}
  {% if not is_phone %}<p class="footnote">Is Foyer on this device? <a href="{{ app_url }}">Open Foyer</a></p>{% endif %}
{% endblock %}
