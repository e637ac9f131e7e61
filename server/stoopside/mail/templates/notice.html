{% extends "layout.html" %}
{% block content %}
<h1 style="font-size: 24px; line-height: 30px">{{ subject }}</h1>
<p style="white-space: pre-line">{{ body }}</p>
{% endblock %}
{% block footer %}Choose which messages you get in Stoopside, under Profile, Notifications.{% endblock %}
