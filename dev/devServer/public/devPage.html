<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snaptill dev page</title>
    <link rel="icon" href="/assets/icon.png" />
    <link rel="stylesheet" href="/static/base.css" />
    <link rel="stylesheet" href="/static/devPage.css" />
    <script type="module" src="/static/devPage.js"></script>
  </head>
  <body>
    <header>
      <img src="/assets/logo.svg" alt="" width="32" height="32" />
      <h1>Snaptill <span>dev page</span></h1>
      <a href="/app" target="_blank">Open the app</a>
    </header>
    <p id="disconnected" role="alert" hidden>
      The dev stack is not responding. Start it with npm run dev.
    </p>
    <main>
      <section class="card">
        <h2>Card terminal</h2>
        <small>Plays the customer’s part in a card payment.</small>
        <div class="terminal">
          <div id="display" role="status">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path
                d="M5 9a6 6 0 0 1 0 6M9 6.5a11 11 0 0 1 0 11M13 4.5a15 15 0 0 1 0 15M17 2.5a19 19 0 0 1 0 19"
              />
            </svg>
            <output id="amount"></output>
            <p id="prompt"></p>
          </div>
          <fieldset id="buttons" aria-label="Answer the payment" disabled>
            <button value="approve">Approve</button>
            <button value="decline">Decline</button>
            <button value="no_response">No response</button>
          </fieldset>
        </div>
        <label class="option">
          <span><strong>Approve automatically</strong><small>Skips these buttons</small></span>
          <input id="auto-approval" type="checkbox" role="switch" />
        </label>
      </section>

      <section class="card">
        <h2>Recognizer</h2>
        <small>Decides how the next snaps end.</small>
        <form id="recognizer"></form>
      </section>

      <section class="card mail">
        <h2>Sent mail</h2>
        <small>Nothing leaves this computer.</small>
        <p id="no-messages">
          <strong>No mail yet</strong>
          <small>Press Email receipt in the app, and the message appears here.</small>
        </p>
        <div id="inbox" hidden>
          <select id="messages" aria-label="Message"></select>
          <iframe id="message" title="Message body" sandbox></iframe>
        </div>
      </section>
    </main>

    <template id="mode-template">
      <label class="option">
        <span><strong></strong><small></small></span>
        <input type="radio" name="mode" />
      </label>
    </template>
  </body>
</html>
