import ssl
import subprocess


def create_server_context(certificate_path, host):
    """Write a self-signed certificate for `host`, and return the context of a server with it."""
    key_path = certificate_path.with_suffix(".key")
    command = f"openssl req -x509 -newkey ed25519 -nodes -subj /CN={host}"
    command += f" -addext subjectAltName=DNS:{host}"
    subprocess.run(
        [*command.split(), "-out", certificate_path, "-keyout", key_path],
        check=True,
        capture_output=True,
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context
