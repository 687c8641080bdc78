<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Awning development mailbox</title>
    <style>
      body { max-width: 44rem; margin: auto; padding: 1rem; font-family: system-ui; background: #fbf7ff; color: #1f1528; }
      article { margin-block: 1rem; padding: 0.25rem 1.25rem 1rem; border: 1px solid #efe4fa; border-radius: 20px; background: #fff; }
      pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
      iframe { width: 100%; height: 32rem; border: 0; }
    </style>
  </head>
  <body>
    <h1>Development mailbox</h1>
    {% for email in emails %}
    <article>
      <h2>{{ email.subject }}</h2>
      <p><small>From {{ email.sender_name }} to {{ email.to }}</small></p>
      <pre>{{ email.text | urlize }}</pre>
      {% if email.html %}
      <details>
        <summary>HTML version</summary>
        <iframe title="{{ email.subject }}" sandbox srcdoc="{{ email.html }}"></iframe>
      </details>
      {% endif %}
    </article>
    {% else %}
    <p>No email has been sent since the server started.</p>
    {% endfor %}
  </body>
</html>
