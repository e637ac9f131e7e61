{% extends "layout.html" %}
{% block title %}Rules and privacy{% endblock %}
{% block content %}
{% for document in texts.documents %}
<h2><a href="{{ document.slug }}">{{ document.title }}</a></h2>
<p>{{ document.summary }}</p>
{% endfor %}
{% endblock %}
