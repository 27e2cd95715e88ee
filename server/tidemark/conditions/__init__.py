"""Weather, sea state and the nearest tide station for a position."""
