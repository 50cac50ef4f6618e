"""Tables of the whatsapp domain."""
