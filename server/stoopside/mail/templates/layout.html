<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px; background: white; color: rgb(17, 24, 39); font: 16px/24px Outfit, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="font-size: 20px; font-weight: 700; color: rgb(22, 0, 255)">{{ movement_name }}</p>
      {% block content %}{% endblock %}
      <p style="font-size: 14px; color: rgb(75, 85, 99)">{% block footer %}{% endblock %}</p>
    </div>
  </body>
</html>
