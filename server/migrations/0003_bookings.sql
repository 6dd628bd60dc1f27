CREATE TYPE booking_status AS ENUM ('confirmed', 'cancelled');
CREATE TYPE booking_source AS ENUM ('manual', 'api', 'csv');

CREATE FUNCTION normalize_location_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE RETURN lower(regexp_replace(name, '\s+', '', 'g'));

CREATE TABLE locations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    address text NOT NULL DEFAULT '',
    -- Both are NULL for a draft.
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    radius_m integer NOT NULL DEFAULT 100 CHECK (radius_m BETWEEN 50 AND 1000),
    timezone text NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    UNIQUE (organization_id, id),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX locations_name_unique
    ON locations (organization_id, normalize_location_name(name)) WHERE NOT archived;
CREATE INDEX ON locations (organization_id, lower(name), id);
CREATE INDEX locations_drafts ON locations (organization_id) WHERE lat IS NULL;

CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    external_id text,
    external_updated_at timestamptz,
    source booking_source NOT NULL,
    client_name text NOT NULL,
    location_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    price_minor bigint NOT NULL CHECK (price_minor >= 0),
    crew_needed integer NOT NULL CHECK (crew_needed BETWEEN 0 AND 100),
    status booking_status NOT NULL DEFAULT 'confirmed',
    crew_notes text NOT NULL DEFAULT '',
    UNIQUE (organization_id, id),
    UNIQUE (organization_id, external_id),
    FOREIGN KEY (organization_id, location_id) REFERENCES locations (organization_id, id),
    CONSTRAINT bookings_duration
        CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '14 days')
);
-- With ends_at, an overlap query skips the bookings that have ended without reading their rows.
CREATE INDEX ON bookings (organization_id, starts_at, id, ends_at);
CREATE INDEX ON bookings (location_id, starts_at);
