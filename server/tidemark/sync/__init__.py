"""Replication of the records of one account between its phones."""
