export const tripPlaces = `
ALTER TABLE trips ADD COLUMN placeName TEXT;
ALTER TABLE trips ADD COLUMN placeIsAway INTEGER NOT NULL DEFAULT 0;
ALTER TABLE trips ADD COLUMN placeIsStale INTEGER NOT NULL DEFAULT 1;
ALTER TABLE trips ADD COLUMN isDemo INTEGER NOT NULL DEFAULT 0;

CREATE INDEX trips_to_name ON trips (startTs) WHERE placeIsStale;
CREATE TRIGGER place_follows_route AFTER UPDATE OF routePolyline ON trips
WHEN new.routePolyline <> old.routePolyline
BEGIN
  UPDATE trips SET placeIsStale = 1 WHERE id = new.id;
END;
`;
