CREATE TYPE shift_status AS ENUM ('scheduled', 'checked_in', 'late', 'no_show', 'done', 'cancelled');

CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    booking_id uuid,
    member_id uuid NOT NULL,
    location_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    contracted_minutes integer NOT NULL CHECK (contracted_minutes >= 0),
    status shift_status NOT NULL DEFAULT 'scheduled',
    confirmed_at timestamptz,
    declined_at timestamptz,
    decline_reason text,
    reminded_at timestamptz,
    -- The iCalendar SEQUENCE.
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    UNIQUE (id, organization_id, member_id),
    FOREIGN KEY (organization_id, booking_id) REFERENCES bookings (organization_id, id),
    FOREIGN KEY (organization_id, member_id) REFERENCES members (organization_id, id),
    FOREIGN KEY (organization_id, location_id) REFERENCES locations (organization_id, id),
    -- The upper bound lets an overlap query scan a bounded range of starts_at.
    CONSTRAINT shifts_duration
        CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '15 days'),
    -- Deferrable, so that one statement can move several shifts past each other.
    CONSTRAINT shifts_no_overlap
        EXCLUDE USING gist (member_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status <> 'cancelled') DEFERRABLE INITIALLY IMMEDIATE
);
-- With ends_at, an overlap query skips the shifts that have ended without reading their rows.
CREATE INDEX ON shifts (organization_id, starts_at, id, ends_at);
CREATE INDEX ON shifts (member_id, starts_at, id);
CREATE INDEX ON shifts (booking_id);
CREATE INDEX ON shifts (location_id, member_id);
CREATE INDEX shifts_scheduled ON shifts (starts_at) WHERE status = 'scheduled';

-- A new time or location needs a new confirmation and a new reminder.
CREATE FUNCTION revise_shift() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.revision := OLD.revision + 1;
    NEW.confirmed_at := NULL;
    NEW.reminded_at := NULL;
    RETURN NEW;
END $$;

CREATE TRIGGER shifts_revision BEFORE UPDATE OF starts_at, ends_at, location_id ON shifts
FOR EACH ROW
WHEN ((OLD.starts_at, OLD.ends_at, OLD.location_id) <> (NEW.starts_at, NEW.ends_at, NEW.location_id))
EXECUTE FUNCTION revise_shift();

-- A cancelled shift and a no-show leave their seat unfilled.
CREATE FUNCTION is_seat_filled(status shift_status, starts_at timestamptz, no_show_cutoff timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN status IN ('checked_in', 'late', 'done') OR (status = 'scheduled' AND starts_at > no_show_cutoff);
