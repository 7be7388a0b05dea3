import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]


def start_gunicorn(database_url, *args, **options):
    return subprocess.Popen(
        [sys.executable, "-m", "gunicorn", *args],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        **options,
    )


def send_request(address, request):
    with socket.create_connection(address, timeout=30) as connection:
        connection.sendall(request)
        return connection.makefile("rb").read()


def test_logs_no_client_address(app, database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        address, descriptor = listener.getsockname(), listener.fileno()
        process = start_gunicorn(database_url, f"--bind=fd://{descriptor}", "--access-logfile=-", pass_fds=[descriptor])
    try:
        valid_response = send_request(address, b"GET /health HTTP/1.0\r\nX-Forwarded-For: 127.0.0.1\r\n\r\n")
        malformed_response = send_request(address, b"127.0.0.1\r\n\r\n")
    finally:
        process.send_signal(signal.SIGTERM)
        log, _ = process.communicate(timeout=60)

    assert b" 200 " in valid_response
    assert b" 400 " in malformed_response
    assert "GET /health 200" in log
    assert "Invalid request" in log
    assert [line for line in log.splitlines() if "127.0.0.1" in line and "Listening at" not in line] == []


def test_exits_with_one_message_for_an_invalid_database_url():
    process = start_gunicorn("mysql://user:s3cret@127.0.0.1/catalog", "--bind=127.0.0.1:0")

    log, _ = process.communicate(timeout=60)

    assert process.returncode == 1
    assert (
        log == "Error: DATABASE_URL is not a PostgreSQL URL. Expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE.\n"
    )
