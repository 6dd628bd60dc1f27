CREATE TYPE flag_kind AS ENUM (
    'late', 'early_leave', 'over_hours', 'outside_checkout', 'missing_checkout', 'edited',
    'mock_location'
);

-- Elapsed minutes, rounded half up.
CREATE FUNCTION compute_minutes(starts_at timestamptz, ends_at timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE RETURN floor(extract(epoch FROM ends_at - starts_at) / 60 + 0.5);

-- Pay in minor units, rounded half up.
CREATE FUNCTION compute_pay(minutes integer, hourly_rate_minor bigint) RETURNS bigint
LANGUAGE sql IMMUTABLE RETURN (minutes * hourly_rate_minor + 30) / 60;

CREATE TABLE time_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    shift_id uuid NOT NULL CONSTRAINT time_entries_shift_unique UNIQUE,
    member_id uuid NOT NULL,
    -- The position columns are NULL for a manual entry. Account deletion clears the coordinates.
    check_in_at timestamptz NOT NULL,
    check_in_lat double precision,
    check_in_lng double precision,
    check_in_accuracy_m double precision,
    check_in_distance_m double precision,
    radius_m integer,
    check_out_at timestamptz,
    check_out_lat double precision,
    check_out_lng double precision,
    check_out_accuracy_m double precision,
    check_out_distance_m double precision,
    check_out_outside boolean NOT NULL DEFAULT false,
    note text,
    flags flag_kind[] NOT NULL DEFAULT '{}',
    edited_by uuid REFERENCES members,
    approved boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    -- The first unlocked date on or after the check-in, in the organization's zone.
    accounting_date date NOT NULL,
    -- The rate in effect at the check-in, or 0 for a member without a rate.
    hourly_rate_minor bigint NOT NULL CHECK (hourly_rate_minor >= 0),
    -- Both are NULL while the entry is open.
    actual_minutes integer GENERATED ALWAYS AS (compute_minutes(check_in_at, check_out_at)) STORED,
    pay_minor bigint GENERATED ALWAYS AS (
        compute_pay(compute_minutes(check_in_at, check_out_at), hourly_rate_minor)
    ) STORED,
    FOREIGN KEY (shift_id, organization_id, member_id)
        REFERENCES shifts (id, organization_id, member_id),
    CONSTRAINT time_entries_order CHECK (check_out_at >= check_in_at),
    CONSTRAINT time_entries_no_overlap
        EXCLUDE USING gist (member_id WITH =, tstzrange(check_in_at, check_out_at) WITH &&)
        WHERE (check_out_at IS NOT NULL)
);
CREATE INDEX ON time_entries (organization_id, accounting_date);
CREATE INDEX ON time_entries (member_id, check_in_at);
CREATE INDEX ON time_entries (member_id, accounting_date);
CREATE INDEX ON time_entries (edited_by) WHERE edited_by IS NOT NULL;
CREATE INDEX time_entries_open ON time_entries (organization_id, member_id) WHERE check_out_at IS NULL;
CREATE INDEX time_entries_unapproved ON time_entries (organization_id, accounting_date)
    WHERE check_out_at IS NOT NULL AND NOT approved;

-- The rows of a timesheet: each entry by its accounting date, and each shift without one by its
-- start. A NULL location_ids or target_member_id does not filter. The planner inlines the body.
-- Each table has a branch for a member and one for the organization, so that a generic plan reads
-- the right index for both.
CREATE FUNCTION list_timesheet_rows(
    target_organization_id uuid, location_ids uuid[], target_member_id uuid,
    from_date date, to_date date, starts_from timestamptz, starts_before timestamptz,
    no_show_cutoff timestamptz, missing_checkout_cutoff timestamptz
) RETURNS TABLE (
    shift_id uuid, booking_id uuid, member_id uuid, starts_at timestamptz,
    contracted_minutes integer, actual_minutes integer, pay_minor bigint, accounting_date date,
    is_flagged boolean, is_unapproved boolean
) LANGUAGE sql STABLE AS $$
    SELECT shifts.id, shifts.booking_id, shifts.member_id, shifts.starts_at,
           shifts.contracted_minutes, entry.actual_minutes, entry.pay_minor, entry.accounting_date,
           entry.flags <> '{}' OR (entry.check_out_at IS NULL AND shifts.ends_at <= missing_checkout_cutoff),
           entry.check_out_at IS NOT NULL AND NOT entry.approved
    FROM (
        SELECT * FROM time_entries WHERE member_id = target_member_id
        UNION ALL
        SELECT * FROM time_entries WHERE target_member_id IS NULL
    ) AS entry
    -- LIMIT keeps this a lookup. A join could read the shifts of all time.
    CROSS JOIN LATERAL (SELECT * FROM shifts WHERE id = entry.shift_id LIMIT 1) AS shifts
    WHERE entry.organization_id = target_organization_id
      AND entry.accounting_date BETWEEN from_date AND to_date
      AND (location_ids IS NULL OR shifts.location_id = ANY(location_ids))
    UNION ALL
    SELECT shifts.id, shifts.booking_id, shifts.member_id, shifts.starts_at,
           shifts.contracted_minutes, NULL, NULL, NULL, shifts.starts_at <= no_show_cutoff, false
    FROM (
        SELECT * FROM shifts WHERE member_id = target_member_id
        UNION ALL
        SELECT * FROM shifts WHERE target_member_id IS NULL
    ) AS shifts
    WHERE shifts.organization_id = target_organization_id
      AND shifts.starts_at >= starts_from AND shifts.starts_at < starts_before
      -- Only these statuses have no entry.
      AND shifts.status IN ('scheduled', 'no_show')
      AND (location_ids IS NULL OR shifts.location_id = ANY(location_ids))
$$;
