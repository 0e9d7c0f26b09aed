<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #f0f2f8;
        color: #111827;
        font:
          15px/1.45 Inter,
          system-ui,
          sans-serif;
      }
      main {
        max-width: 420px;
        margin: 0 auto;
        padding: 20px 16px;
        display: grid;
        gap: 12px;
      }
      header {
        padding: 20px;
        border-radius: 16px;
        background: #1c2e6b;
        color: #c5d0ee;
        overflow-wrap: anywhere;
      }
      header p {
        display: flex;
        justify-content: space-between;
        align-items: center;
        margin: 0 0 12px;
      }
      h1 {
        margin: 0;
        color: #fff;
        font-size: 36px;
        line-height: 1.15;
      }
      mark {
        padding: 3px 10px;
        border-radius: 99px;
        background: #f8b53c;
        font-size: 12px;
        font-weight: 700;
      }
      form,
      section {
        display: grid;
        gap: 12px;
        padding: 16px;
        border: 1px solid #e2e6f0;
        border-radius: 16px;
        background: #fff;
      }
      fieldset {
        display: grid;
        gap: 8px;
        margin: 0;
        padding: 0;
        border: 0;
      }
      legend {
        margin-bottom: 8px;
        font-weight: 700;
      }
      label {
        display: flex;
        gap: 12px;
        align-items: center;
        padding: 12px;
        border: 1px solid #e2e6f0;
        border-radius: 12px;
        cursor: pointer;
      }
      label:has(:checked) {
        border-color: #3b6fe8;
        background: #eef3fe;
      }
      label b {
        display: block;
        font-variant-numeric: tabular-nums;
      }
      input {
        width: 20px;
        height: 20px;
        accent-color: #3b6fe8;
      }
      small,
      section p {
        margin: 0;
        color: #4b5563;
        font-size: 13px;
      }
      button,
      a {
        display: grid;
        place-items: center;
        min-height: 52px;
        border: 0;
        border-radius: 14px;
        background: #3b6fe8;
        color: #fff;
        font: inherit;
        font-weight: 700;
        text-decoration: none;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.6;
      }
      form a {
        min-height: 44px;
        background: none;
        color: #2a55c0;
      }
      section,
      main > small {
        text-align: center;
      }
      h2 {
        margin: 8px 0 0;
      }
      [role='alert'] {
        color: #c21f1f;
      }
      [hidden] {
        display: none;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <p>Pay Kasauti <mark>Test mode</mark></p>
        <h1>$amount</h1>
        $description
      </header>
      <form hidden>
        <fieldset>
          <legend>Choose a test card</legend>
          <label>
            <input type="radio" name="outcome" value="approve" checked />
            <span><b>4242 4242 4242 4242</b><small>Approved by the bank</small></span>
          </label>
          <label>
            <input type="radio" name="outcome" value="decline" />
            <span><b>4000 0000 0000 0002</b><small>Declined by the bank</small></span>
          </label>
        </fieldset>
        <small role="alert" hidden>The payment did not go through. Try again.</small>
        <button>Pay $amount</button>
        <a href="$return_url">Cancel and go back</a>
      </form>
      <section hidden>
        <h2></h2>
        <p>You can close this page.</p>
        <a href="$return_url">Return to Kasauti</a>
      </section>
      <small>No real money moves on this page.</small>
    </main>
    <script>
      const HEADINGS = {
        succeeded: 'Payment approved',
        declined: 'Card declined',
        cancelled: 'This checkout has expired',
      };
      const form = document.querySelector('form');

      function showStatus(status) {
        form.hidden = status !== 'pending';
        document.querySelector('section').hidden = status === 'pending';
        document.querySelector('h2').textContent = HEADINGS[status] ?? '';
      }

      // The browser preview opens this page as a pop-up, and a phone opens it over the app.
      function returnToApp(event) {
        event?.preventDefault();
        if (window.opener) window.close();
        else window.location.href = document.querySelector('a').href;
      }

      form.addEventListener('submit', async (event) => {
        event.preventDefault();
        const button = form.querySelector('button');
        button.disabled = true;
        try {
          const response = await fetch('/dev/payments/$payment_id/outcome', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ outcome: form.elements.outcome.value }),
          });
          if (!response.ok) throw new Error('outcome request returned status=' + response.status);
          showStatus((await response.json()).status);
          setTimeout(returnToApp, 600);
        } catch {
          form.querySelector('[role=alert]').hidden = false;
          button.disabled = false;
        }
      });
      document.querySelectorAll('a').forEach((link) => link.addEventListener('click', returnToApp));
      showStatus('$status');
    </script>
  </body>
</html>
