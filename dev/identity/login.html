<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test identity provider</title>
  <link rel="stylesheet" href="/page.css" />
  <style>
    form {
      display: grid;
      gap: 12px;
    }
    .checkbox {
      display: flex;
      align-items: center;
      gap: 8px;
    }
    button[value='cancel'] {
      background: none;
      color: var(--primary);
    }
  </style>
  <h1>Test identity provider</h1>
  <form class="card" method="post">
    <small>It vouches for any address, with no password.</small>
    <label>E-mail <input name="email" type="email" required autofocus /></label>
    <label class="checkbox"><input name="isVerified" type="checkbox" checked /> Address is verified</label>
    <button name="action" value="continue">Continue</button>
    <button name="action" value="cancel" formnovalidate>Cancel</button>
  </form>
</html>
