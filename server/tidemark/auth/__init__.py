"""Sign-in by emailed code, logins and accounts."""
