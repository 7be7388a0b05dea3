"""A fake X-Plane that runs the unmodified plugin. Every screen that it shows is synthetic."""
