"""An in-memory WhatsApp Cloud API, and the routes that play its customers."""
