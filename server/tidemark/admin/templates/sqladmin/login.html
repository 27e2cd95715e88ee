{% extends "sqladmin/base.html" %}

{% block body %}
<main class="sign-in">
  <form class="card card-md" action="{{ url_for('admin:login') }}" method="POST" data-once>
    <div class="card-body">
      <img src="{{ url_for('admin:assets', path='logo.png') }}" class="rounded-3" width="56" height="56" alt="">
      <h1 class="mt-3 mb-2">Tidemark back office</h1>
      {% if email %}
      <p class="text-secondary">
        If {{ email }} belongs to a maintainer, a six-digit code is on its way. It works for ten minutes.
      </p>
      <input type="hidden" name="email" value="{{ email }}">
      <label class="form-label" for="code">Code</label>
      <input id="code" name="code" class="form-control {{ 'is-invalid' if error }}" inputmode="numeric"
        autocomplete="one-time-code" required autofocus>
      {% else %}
      <p class="text-secondary">For the people who keep zones, ramps, numbers and guides up to date.</p>
      <label class="form-label" for="email">Email</label>
      <input id="email" name="email" type="email" class="form-control {{ 'is-invalid' if error }}"
        autocomplete="email" required autofocus>
      {% endif %}
      {% if error %}<div class="invalid-feedback" role="alert">{{ error }}</div>{% endif %}
      <button class="btn btn-primary w-100 mt-4">{{ "Sign in" if email else "Email me a code" }}</button>
      {% if email %}
      <a class="btn btn-link w-100 mt-2" href="{{ url_for('admin:login') }}">Ask for a new code</a>
      {% endif %}
    </div>
  </form>
</main>
{% endblock %}
