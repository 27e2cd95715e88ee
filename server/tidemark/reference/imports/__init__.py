"""Reads agencies' files into reference records."""
