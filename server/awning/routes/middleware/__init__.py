"""Pure ASGI middleware, which runs on every request."""
