{% macro render_control(field) %}
  {% set invalid_class = " is-invalid" if field.errors else "" %}
  {% if field.type == "PictureField" %}
    {% if field.current_url %}<img class="picture" src="{{ field.current_url }}" alt="Current picture">{% endif %}
    <input type="hidden" name="{{ field.name }}" value="{{ field.current_url or '' }}">
    <input type="file" id="{{ field.id }}" name="{{ field.name }}" class="form-control{{ invalid_class }}"
      accept="image/jpeg,image/png,image/webp">
  {% elif field.type == "CheckboxListField" %}
    {% for value, label, is_checked in field.list_options() %}
    <label class="form-check form-check-inline">
      <input type="checkbox" class="form-check-input" name="{{ field.name }}" value="{{ value }}"
        {{ "checked" if is_checked }}>
      <span class="form-check-label">{{ label }}</span>
    </label>
    {% endfor %}
  {% elif field.type == "EntryListField" %}
    {% for entry_form in field.list_entry_forms() %}
    <details class="entry" {{ "open" if not loop.last or field.errors }}>
      <summary>{{ "Add an entry" if loop.last else "Entry " ~ loop.index }}</summary>
      {{ render_fields(entry_form | rejectattr("short_name", "eq", "is_removed")) }}
      {% if not loop.last %}{{ render_fields([entry_form.is_removed]) }}{% endif %}
    </details>
    {% endfor %}
  {% elif field.type.endswith("SelectField") %}
    {{ field(class_="form-select" ~ invalid_class) }}
  {% else %}
    {{ field(class_="form-control" ~ invalid_class) }}
  {% endif %}
{% endmacro %}

{% macro render_fields(fields) %}
<div class="row">
  {% for field in fields %}
  {% set is_wide = field.type in ("TextAreaField", "JSONField", "EntryListField", "CheckboxListField", "PictureField", "FileField") %}
  <div class="mb-3 {{ 'col-12' if is_wide else 'col-md-6' }}">
    {% if field.type == "BooleanField" %}
    <label class="form-check mb-0">
      {{ field(class_="form-check-input") }}<span class="form-check-label">{{ field.label.text }}</span>
    </label>
    {% else %}
    {{ field.label(class_="form-label") }}
    {{ render_control(field) }}
    {% endif %}
    {% for error in field.errors if error is string %}
    <div class="invalid-feedback d-block">{{ error }}</div>
    {% endfor %}
    {% if field.description %}<div class="form-hint">{{ field.description }}</div>{% endif %}
  </div>
  {% endfor %}
</div>
{% endmacro %}
