{% extends "sqladmin/layout.html" %}
{% from "fields.html" import render_fields %}

{% macro render_section(heading, fields) %}
<details class="entry" {{ "open" if fields | selectattr("data") | list }}>
  <summary>{{ heading }}</summary>
  {{ render_fields(fields) }}
</details>
{% endmacro %}

{% block content %}
<div class="col-12 col-xl-7">
  <form class="card" method="POST" enctype="multipart/form-data" data-once>
    <div class="card-body">
      {% if error %}<div class="alert alert-danger" role="alert">{{ error }}</div>{% endif %}
      {{ render_fields([form.file, form.dataset, form.preset, form.region, form.source]) }}
      {{ render_section("Names, filter and coordinate system", [form.name_attribute, form.filters, form.crs, form.layer]) }}
      {{ render_section("Zones with no preset", [form.type_attribute, form.zone_types, form.kind, form.source_date, form.rules, form.rules_url]) }}
      {{ render_section("Ramp attributes", [form.latitude_attribute, form.longitude_attribute, form.locality_attribute, form.notes_attribute, form.facility_attributes]) }}
    </div>
    <div class="card-footer d-flex align-items-center gap-3">
      <button type="submit" class="btn btn-primary">Preview</button>
      <span class="text-secondary">Nothing changes until you confirm. A large file can take a minute.</span>
    </div>
  </form>
</div>

<div class="col-12 col-xl-5 align-items-start">
  <div class="card">
    <div class="card-header"><h3 class="card-title">Sources on this server</h3></div>
    <div class="list-group list-group-flush">
      {% for dataset, source, record_count in sources %}
      <form class="list-group-item d-flex align-items-center gap-3" method="POST"
        onsubmit="return confirm('Remove every record of this source, with any edits?')">
        <div class="flex-fill">
          {{ source }}
          <div class="text-secondary">{{ dataset | capitalize }}: {{ "{:,}".format(record_count) }}</div>
        </div>
        <input type="hidden" name="dataset" value="{{ dataset }}">
        <button class="btn btn-outline-danger" name="removed_source" value="{{ source }}">Remove</button>
      </form>
      {% else %}
      <div class="list-group-item text-secondary">None yet. Import a file to add one.</div>
      {% endfor %}
    </div>
  </div>
</div>
{% endblock %}
