"""Infrastructure that every feature uses: settings, database, clock, errors and pagination."""
