"""The back office: web pages on which maintainers edit and import reference data."""
