{% extends "layout.html" %}
{% block content %}
<p>Enter this code in Stoopside to sign in:</p>
<p style="padding: 20px; border-radius: 12px; background: rgb(238, 240, 255); font-size: 36px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p>It works for {{ lifetime_minutes }} minutes.</p>
{% endblock %}
{% block footer %}If you didn't ask for a code, you can ignore this email.{% endblock %}
