"""Process entry points. Only this package imports both `studio` and the model."""
