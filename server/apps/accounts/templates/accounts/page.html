<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Sign in to Foyer</title>
  {% block head %}{% endblock %}
  <style>
    :root { color-scheme: light dark; --background: #f4f7fa; --surface: #fff; --border: #dde5ed; --text: #0b1622; --muted: #4a5b6e; --primary: #06758c; --on-primary: #fff; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #05090f; --surface: #111a25; --border: #253244; --text: #f3f8ff; --muted: #aebdcf; --primary: #22cbe6; --on-primary: #03161c; }
    }
    body { display: grid; place-items: center; box-sizing: border-box; min-height: 100dvh; margin: 0; padding: 16px; background: var(--background); color: var(--muted); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    main { box-sizing: border-box; width: 100%; max-width: 440px; padding: 28px 24px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
    h1 { margin: 12px 0 8px; color: var(--text); font-size: 26px; line-height: 1.2; letter-spacing: -0.5px; }
    p, ol { margin: 12px 0 0; }
    ol { padding-left: 22px; }
    li + li { margin-top: 6px; }
    strong { color: var(--text); }
    a { color: var(--primary); font-weight: 600; }
    .button { display: block; margin: 20px 0; padding: 14px; border-radius: 16px; background: var(--primary); color: var(--on-primary); text-align: center; text-decoration: none; }
    .button:last-child { margin-bottom: 0; }
    .code { padding: 12px; border-radius: 16px; background: var(--background); color: var(--text); font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center; user-select: all; }
    .footnote { margin-top: 20px; font-size: 14px; }
  </style>
</head>
<body>
  <main>
    <svg role="img" aria-label="Foyer" width="56" height="56" viewBox="0 0 100 100">
      <linearGradient id="logo" x2="1" y2="1"><stop stop-color="#14b0cf"/><stop offset="1" stop-color="#0a4a66"/></linearGradient>
      <rect width="100" height="100" rx="30" fill="url(#logo)"/>
      <path d="M31 45a19 19 0 0 1 38 0v17a5 5 0 0 1-5 5H44L31 77Z" fill="#fff"/>
      <path d="M41 50h0m9 0h0m9 0h0" stroke="#06758c" stroke-width="5.6" stroke-linecap="round"/>
    </svg>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
