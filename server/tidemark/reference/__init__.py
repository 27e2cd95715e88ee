"""Shared, read-only data for the app: species, knots, contacts, tides, coastline, zones, ramps."""
