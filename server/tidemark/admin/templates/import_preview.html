{% extends "sqladmin/layout.html" %}

{% block content %}
<div class="col-12 col-xl-7 align-items-start">
  <form class="card" method="POST" data-once>
    <table class="table card-table">
      {% for label, value in summary %}
      <tr><th scope="row">{{ label }}</th><td>{{ value }}</td></tr>
      {% endfor %}
    </table>
    <div class="card-footer btn-list">
      <input type="hidden" name="plan_id" value="{{ plan_id }}">
      <button type="submit" class="btn btn-primary">Import</button>
      <a class="btn btn-link" href="{{ url_for('admin:view-imports') }}">Cancel</a>
    </div>
  </form>
</div>

{% if skipped_rows %}
<div class="col-12 col-xl-5 align-items-start">
  <div class="card">
    <div class="card-header"><h3 class="card-title">Rows that will be skipped</h3></div>
    <ul class="list-group list-group-flush skipped-rows" tabindex="0">
      {% for skipped_row in skipped_rows %}<li class="list-group-item py-2">{{ skipped_row }}</li>{% endfor %}
    </ul>
  </div>
</div>
{% endif %}
{% endblock %}
