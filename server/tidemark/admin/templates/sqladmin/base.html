{% extends "sqladmin_original/base.html" %}

{% block head_tail %}
<link rel="stylesheet" href="{{ url_for('admin:assets', path='theme.css') }}">
<script defer src="{{ url_for('admin:assets', path='labels.js') }}"></script>
{% endblock %}
