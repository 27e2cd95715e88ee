"""Backup, sync, conditions and reference data for the Tidemark app."""
