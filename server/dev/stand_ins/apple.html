<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development sign-in</title>
    <style>
      body { max-width: 22rem; margin: 3rem auto; padding: 1rem; font-family: system-ui; text-align: center; color: #1f1528; }
      button { width: 100%; margin-top: 0.75rem; padding: 1rem; border: 0; border-radius: 999px; font: inherit; font-weight: 600; }
      button[name="code"] { background: #000; color: #fff; }
    </style>
  </head>
  <body>
    <h1>Development sign-in</h1>
    <p>This page stands in for Apple’s. It signs you in as {{ email }}.</p>
    <form method="post" action="{{ callback_path }}">
      <input type="hidden" name="state" value="{{ state }}" />
      <input type="hidden" name="user" value="{{ user }}" />
      <button name="code" value="{{ code }}">Continue</button>
      <button name="error" value="user_cancelled_authorize">Cancel</button>
    </form>
  </body>
</html>
