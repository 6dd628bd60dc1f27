-- A range whose end_time is not after its start_time runs into the next day.
CREATE TABLE availability_rules (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    -- ISO 8601 weekday: 1 is Monday.
    weekday smallint CHECK (weekday BETWEEN 1 AND 7),
    date date,
    start_time time NOT NULL,
    end_time time NOT NULL,
    available boolean NOT NULL,
    CHECK ((weekday IS NULL) <> (date IS NULL))
);
CREATE INDEX ON availability_rules (member_id);
