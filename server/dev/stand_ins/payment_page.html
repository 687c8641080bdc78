<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandbox payment</title>
    <style>
      body { max-width: 24rem; margin: auto; padding: 3rem 1rem; font-family: system-ui; text-align: center; background: #fbf7ff; color: #1f1528; }
      form { display: grid; gap: 0.75rem; margin-top: 2rem; }
      button { padding: 1rem; border: 1px solid #9d00ff; border-radius: 2rem; font: inherit; font-weight: 600; background: #fff; color: #7b00cc; }
      button[value="paid"] { background: #9d00ff; color: #fff; }
    </style>
  </head>
  <body>
    <p>{{ description }}</p>
    <h1>{{ amount }}</h1>
    <p>This is the sandbox. No money moves.</p>
    <form method="post">
      <button name="status" value="paid">Approve</button>
      <button name="status" value="declined">Decline</button>
    </form>
    <script>
      // The browser preview opens this page in a popup, which cannot follow the link back to the app.
      document.forms[0].addEventListener("submit", async (event) => {
        if (!window.opener) return;
        event.preventDefault();
        await fetch("", { method: "POST", body: new FormData(event.target, event.submitter), redirect: "manual" });
        window.close();
      });
    </script>
  </body>
</html>
