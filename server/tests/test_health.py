def test_health_succeeds_on_a_migrated_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_unavailable_before_migration(settings, client):
    settings.database_path.write_bytes(b"")

    assert client.get("/health").status_code == 503
