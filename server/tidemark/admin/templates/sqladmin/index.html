{% extends "sqladmin/layout.html" %}

{% block content_header %}
<h2 class="page-title">Reference data</h2>
<p class="text-secondary mt-1 mb-0">What you change here reaches every phone in the region when it next checks for updates.</p>
{% endblock %}

{% block content %}
{% for view in admin.views %}
<div class="col-sm-6 col-lg-4">
  <a class="card card-link"
    href="{{ url_for('admin:list', identity=view.identity) if view.is_model else url_for('admin:view-' ~ view.identity) }}">
    <div class="card-body d-flex align-items-center gap-3">
      <span class="tile-icon"><i class="{{ view.icon }}"></i></span>
      <div>
        <div class="h3 mb-0">{{ view.name_plural if view.is_model else view.name }}</div>
        <div class="text-secondary">
          {{ "{:,} stored".format(view.count(request)) if view.is_model else "Zones, ramps or coastline" }}
        </div>
      </div>
    </div>
  </a>
</div>
{% endfor %}
{% endblock %}
