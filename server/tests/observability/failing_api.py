"""The production API with a route that fails, quoting its input."""

from lowtag.main import create_app


def create_failing_app():
    app = create_app()

    @app.get("/failure")
    def raise_error(email: str):
        raise RuntimeError(f"No account has the address {email}")

    return app
