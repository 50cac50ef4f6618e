"""Background jobs of the chat domain."""
