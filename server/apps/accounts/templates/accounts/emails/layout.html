{# Some mail clients support only tables and inline styles. The others also get the dark theme. #}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body, .page, .code { background: #05090f !important; }
      .card { border-color: #253244 !important; background: #111a25 !important; }
      td { color: #aebdcf !important; }
      h1, strong, .code { color: #f3f8ff !important; }
      .brand { color: #22cbe6 !important; }
      .button { background: #22cbe6 !important; }
      .button a { color: #03161c !important; }
    }
  </style>
</head>
<body style="margin: 0; background: #f4f7fa;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" style="background: #f4f7fa;">
    <tr>
      <td align="center" style="padding: 24px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; color: #4a5b6e; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; text-align: left; word-break: break-word;">
          <tr><td class="brand" style="padding: 0 4px 16px; color: #06758c; font-size: 22px; font-weight: 700;">Foyer</td></tr>
          <tr>
            <td class="card" style="padding: 28px 24px; border: 1px solid #dde5ed; border-radius: 20px; background: #ffffff;">
              <h1 style="margin: 0 0 12px; color: #0b1622; font-size: 24px; line-height: 1.25;">{% block heading %}{% endblock %}</h1>
              {% block content %}{% endblock %}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px;">
                <tr>
                  <td align="center" class="button" style="border-radius: 16px; background: #06758c;">
                    <a href="{{ link_url }}" style="display: block; padding: 14px; color: #ffffff; font-size: 16px; font-weight: 600; text-decoration: none;">{% block action %}{% endblock %}</a>
                  </td>
                </tr>
              </table>
            </td>
          </tr>
          <tr><td style="padding: 16px 4px 0; color: #5b6b7d; font-size: 13px;">{% block footer %}{% endblock %}</td></tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
