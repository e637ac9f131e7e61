<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · {{ texts.movement_name }}</title>
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 32px 20px; font: 17px/1.55 Outfit, system-ui, sans-serif; overflow-wrap: break-word; }
      h1 { margin: 24px 0 8px; font-size: 32px; line-height: 1.2; }
      h2 { margin: 28px 0 0; font-size: 20px; }
      p { margin: 8px 0; }
      a { color: light-dark(#1600ff, #a5a6ff); font-weight: 600; }
      footer { margin-top: 36px; border-top: 1px solid light-dark(#e5e7eb, #2b3448); }
    </style>
  </head>
  <body>
    <header><a href="./">{{ texts.movement_name }} on Stoopside</a></header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <h2>Contact</h2>
      <p><a href="mailto:{{ texts.contact_email }}">{{ texts.contact_email }}</a></p>
    </footer>
  </body>
</html>
