def read_database_files(settings):
    """Return the bytes of the database and its write-ahead log."""
    paths = settings.database_path.parent.glob(f"{settings.database_path.name}*")
    return b"".join(path.read_bytes() for path in paths)
