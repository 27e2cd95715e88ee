// sqladmin's list template gives its icon-only controls no accessible name, and has no block for them.
const LABELS_BY_SELECTOR = {
  '#search-input': 'Search',
  '#search-reset': 'Clear the search',
  'td a:has(.fa-pen-to-square)': 'Edit',
  'td a:has(.fa-trash)': 'Delete',
};

for (const [selector, label] of Object.entries(LABELS_BY_SELECTOR)) {
  for (const control of document.querySelectorAll(selector)) {
    control.setAttribute('aria-label', label);
  }
}
