"""Storage and delivery of photo files."""
