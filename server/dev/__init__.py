"""The development entry point: stand-ins for outside services, and demo data. Production imports none of it."""
