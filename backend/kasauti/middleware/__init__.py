"""Pure ASGI middleware, which costs far less CPU per request than `@app.middleware`."""
