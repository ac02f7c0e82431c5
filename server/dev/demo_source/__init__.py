"""A local deal site and store, so that drafts arrive and prices move in development."""
