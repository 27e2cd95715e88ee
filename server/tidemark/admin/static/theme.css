/* The app's light palette (config/theme.js) over SQLAdmin's Tabler theme. */
:root,
[data-bs-theme='light'] {
  --tblr-primary: #0073b0;
  --tblr-primary-rgb: 0, 115, 176;
  --tblr-primary-darken: #075e8f;
  --tblr-link-color: #0073b0;
  --tblr-link-color-rgb: 0, 115, 176;
  --tblr-danger: #c62828;
  --tblr-danger-rgb: 198, 40, 40;
  --tblr-success: #1b7a3d;
  --tblr-success-rgb: 27, 122, 61;
  --tblr-secondary: #5b6776;
  --tblr-secondary-rgb: 91, 103, 118;
  --tblr-body-bg: #f3f6f9;
  --tblr-body-color: #1f2937;
  --tidemark-gradient: linear-gradient(#06283d, #075e8f);
  --tidemark-tint: #e6f7ff;
  --tidemark-border: #e2e8f0;
  --tidemark-field-border: #c5cfdb;
}

.card {
  --tblr-card-border-radius: 12px;
}

.btn-link {
  color: var(--tblr-primary);
}

.form-check-input:not(:checked) {
  border-color: var(--tblr-secondary);
}

:is(.form-control, .form-select):not(:focus, .is-invalid) {
  border-color: var(--tidemark-field-border);
}

/* Save stays in view on a long form, and a focused field scrolls clear of it. */
.form-actions {
  position: sticky;
  bottom: 0;
  background: #fff;
}

html {
  scroll-padding-bottom: 96px;
}

.navbar-vertical {
  background: var(--tidemark-gradient) !important;
}

.navbar-vertical .navbar,
.navbar-vertical .btn-secondary {
  background: none !important;
}

.navbar-vertical .btn-secondary {
  border-color: #5b6776;
}

.navbar-vertical .nav-link,
.navbar-vertical .nav-link-icon {
  color: #eaf2f7 !important;
}

.navbar-vertical .nav-link.active,
.navbar-vertical .nav-link.active .nav-link-icon {
  color: #44dbe9 !important;
  font-weight: 600;
}

.navbar-brand a {
  display: flex;
  align-items: center;
  gap: 10px;
  text-decoration: none;
}

.navbar-brand a::before {
  content: '';
  flex: 0 0 32px;
  height: 32px;
  border-radius: 8px;
  background: url('logo.png') center / cover;
}

.navbar-brand h3 {
  margin: 0;
  color: #fff;
  font-size: 16px;
}

.navbar-brand-autodark {
  filter: none !important;
}

.sign-in {
  display: grid;
  min-height: 100vh;
  padding: 16px;
  place-items: center;
  background: var(--tidemark-gradient);
}

.sign-in .card {
  width: min(100%, 420px);
}

.tile-icon {
  display: grid;
  flex: 0 0 48px;
  height: 48px;
  place-items: center;
  border-radius: 50%;
  background: var(--tidemark-tint);
  color: var(--tblr-primary);
  font-size: 20px;
}

.entry {
  margin-bottom: 8px;
  padding: 0 16px;
  border: 1px solid var(--tidemark-border);
  border-radius: 8px;
}

.entry summary {
  padding: 12px 0;
  color: var(--tblr-primary);
  font-weight: 600;
}

.thumbnail {
  height: 36px;
}

.picture,
.outline {
  display: block;
  max-width: 100%;
  height: 160px;
  margin-bottom: 8px;
  padding: 8px;
  border-radius: 8px;
  background: var(--tidemark-tint);
  object-fit: contain;
}

.outline {
  width: 320px;
}

.outline path {
  fill: #bfe6f8;
  stroke: var(--tblr-primary);
  stroke-width: 1.5px;
  vector-effect: non-scaling-stroke;
}

.card-table td:nth-child(n + 3) {
  white-space: normal;
}

/* sqladmin's list template has no empty state, and no block for one. */
.table-responsive:not(:has(tbody tr))::after {
  content: 'No records to show.';
  display: block;
  padding: 32px;
  color: var(--tblr-secondary);
  text-align: center;
}

textarea.form-control {
  field-sizing: content;
  min-height: 64px;
  max-height: 240px;
}

.skipped-rows {
  max-height: 70vh;
  overflow-y: auto;
}
