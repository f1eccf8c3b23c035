<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test checkout</title>
  <link rel="stylesheet" href="/page.css" />
  <h1>Test checkout</h1>
  <main class="card">
    <h2 id="description" class="text"></h2>
    <p id="amount"></p>
    <p role="status"></p>
    <button value="pay" data-status="open" hidden>Pay</button>
    <button value="decline" data-status="open" hidden>Decline the card</button>
    <button value="refund" data-status="paid" hidden>Refund</button>
  </main>
  <p role="alert"></p>
  <small>No money moves. Each button sends the gateway's webhook to Foyer.</small>
  <script type="module" src="/checkout/checkout.js"></script>
</html>
