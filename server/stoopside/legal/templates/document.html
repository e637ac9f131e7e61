{% extends "layout.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<p>{{ document.summary }}</p>
{% for section in document.sections %}
<h2>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endfor %}
{% endblock %}
