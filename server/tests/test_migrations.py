def test_migrations_match_the_models(run_flask):
    result = run_flask("db", "check")

    assert result.exit_code == 0, result.output


def test_an_unmigrated_database_is_reported(run_flask, client):
    run_flask("db", "downgrade", "base")

    assert "Run `flask db upgrade`" in run_flask("catalog", "list").output
    assert client.get("/health").status_code == 503
