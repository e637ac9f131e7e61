<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="{{ headline }}" />
    <meta property="og:site_name" content="{{ movement_name }}" />
    <title>{{ movement_name }} on Stoopside</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #1600ff; color: white; font: 17px/1.5 Outfit, system-ui, sans-serif; text-align: center; }
      main { max-width: 360px; padding: 24px; }
      h1 { margin: 8px 0; font-size: 30px; line-height: 1.2; }
      a { display: block; margin-top: 12px; padding: 12px 24px; border: 1px solid white; border-radius: 999px; color: white; font-weight: 600; text-decoration: none; }
      .movement { margin: 8px 0 0; color: #adff2f; font-weight: 600; }
      .primary { margin-top: 24px; background: white; color: #1600ff; }
    </style>
  </head>
  <body>
    <main>
      <svg width="112" height="112" viewBox="0 0 64 64" aria-hidden="true">
        <path d="M21 40V21a11 11 0 0 1 22 0V40z" fill="#adff2f" />
        <circle cx="37.72" cy="28.6" r="1.54" fill="#1600ff" />
        <rect x="17" y="43" width="30" height="4.5" rx="2.25" fill="white" />
        <rect x="12" y="50" width="40" height="4.5" rx="2.25" fill="white" />
      </svg>
      <p class="movement">{{ movement_name }}</p>
      <h1>{{ headline }}</h1>
      <p>See it in the Stoopside app on your phone. All you need to join is an email address.</p>
      <a class="primary" href="{{ app_url }}">Open in Stoopside</a>
      {% if app_store_url %}<a href="{{ app_store_url }}">Get it on the App Store</a>{% endif %}
      {% if play_store_url %}<a href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
    </main>
  </body>
</html>
