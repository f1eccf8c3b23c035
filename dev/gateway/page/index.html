<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Chat as a customer</title>
  <link rel="stylesheet" href="page.css" />
  <link rel="stylesheet" href="chat.css" />
  <h1>Chat as a customer</h1>
  <form id="customer" class="card fields">
    <label
      >Studio
      <select name="studioId"></select
    ></label>
    <label>Your name <input name="name" value="Robin Vale" /></label>
    <label>Your phone <input name="phone" type="tel" value="+447700900999" /></label>
    <label>
      Send your message
      <select name="hoursAgo">
        <option value="0">Now</option>
        <option value="23">23 hours ago</option>
        <option value="25">25 hours ago</option>
      </select>
    </label>
    <label>
      The studio's messages
      <select name="failureMode">
        <option value="none">Arrive</option>
        <option value="reject">Are rejected</option>
        <option value="undeliverable">Fail after sending</option>
        <option value="unavailable">Meet an outage</option>
      </select>
    </label>
  </form>
  <ol id="messages" class="card" aria-label="Messages"></ol>
  <form id="composer">
    <input name="body" aria-label="Message" placeholder="Message" autocomplete="off" required />
    <button>Send</button>
  </form>
  <div id="extras">
    <label>Send a photo, video, voice note or document <input id="attachment" type="file" /></label>
    <button id="sticker">Send a sticker</button>
    <button id="location">Send a location</button>
    <button id="reminder">Get an automated reminder</button>
  </div>
  <p role="alert"></p>
  <script type="module" src="chat.js"></script>
</html>
