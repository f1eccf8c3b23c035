<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Foyer mailbox</title>
  <link rel="stylesheet" href="page.css" />
  <h1>Mailbox</h1>
  <main id="emails"><p>No e-mail yet. Ask for a sign-in code in the app.</p></main>
  <template id="email">
    <article class="card">
      <h2></h2>
      <small></small>
      <p class="text"></p>
      <details>
        <summary>HTML version</summary>
        <iframe
          title="HTML version"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          width="100%"
          height="560"
          frameborder="0"
        ></iframe>
      </details>
    </article>
  </template>
  <script type="module" src="mailbox.js"></script>
</html>
