"""Background jobs of the attachments domain."""
