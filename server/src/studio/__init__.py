"""HTTP API, job store and queue worker. The model is reached only through `studio.enhance`."""
