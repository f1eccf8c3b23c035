:root {
  color-scheme: light dark;
  --background: light-dark(#f4f7fa, #05090f);
  --surface: light-dark(#fff, #111a25);
  --border: light-dark(#dde5ed, #253244);
  --muted: light-dark(#5b6b7d, #8c9db3);
  --primary: light-dark(#06758c, #22cbe6);
  --on-primary: light-dark(#fff, #03161c);
  --primary-container: light-dark(#daf4fa, #0f3542);
  --error: light-dark(#bf2438, #ff8591);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
h1 {
  margin: 8px 0 16px;
  font-size: 24px;
}
h2 {
  margin: 0;
  font-size: 18px;
}
a {
  color: var(--primary);
}
small,
label {
  color: var(--muted);
  font-size: 13px;
}
label {
  display: grid;
  gap: 4px;
}
input,
select,
button {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: CanvasText;
  font: inherit;
  font-size: 16px;
}
button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}
.card {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
[role='alert'] {
  color: var(--error);
}
