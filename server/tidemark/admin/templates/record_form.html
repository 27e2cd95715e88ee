{% extends "sqladmin/layout.html" %}
{% from "fields.html" import render_fields %}

{% block content_header %}
<h2 class="page-title">{{ "Edit" if obj else "New" }} {{ model_view.name | lower }}</h2>
{% endblock %}

{% block content %}
<div class="col-12 col-xl-9">
  <form class="card" method="POST" enctype="multipart/form-data" data-once>
    <div class="card-body">
      {% if error or form.errors %}
      <div class="alert alert-danger" role="alert">Nothing was saved. {{ error or "Please correct the errors below." }}</div>
      {% endif %}
      {% if obj and obj.polygon is defined %}
      {{ obj.polygon | outline }}
      <p class="form-hint mb-3">To change the boundary, import the agency's file again.</p>
      {% endif %}
      {{ render_fields(form) }}
    </div>
    <div class="card-footer btn-list form-actions">
      <input type="submit" name="save" value="Save" class="btn btn-primary">
      <input type="submit" name="save" value="Save and continue editing" class="btn">
      <a class="btn btn-link" href="{{ url_for('admin:list', identity=model_view.identity) }}">Cancel</a>
    </div>
  </form>
</div>
{% endblock %}
