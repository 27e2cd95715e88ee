{% extends "sqladmin_original/base.html" %}

{% block head_tail %}
<link rel="stylesheet" href="{{ url_for('admin:assets', path='theme.css') }}">
{% endblock %}
