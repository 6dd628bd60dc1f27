CREATE TABLE pay_periods (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date date NOT NULL,
    locked boolean NOT NULL DEFAULT false,
    -- The organization's overtime settings at the time of the lock. NULL while unlocked.
    overtime_threshold_minutes integer,
    workweek_start_day smallint,
    CHECK (end_date >= start_date),
    CONSTRAINT pay_periods_no_overlap
        EXCLUDE USING gist (organization_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CREATE INDEX ON pay_periods (organization_id, start_date);
CREATE INDEX pay_periods_locked ON pay_periods (organization_id, end_date) WHERE locked;

-- Writers of time entries share this advisory lock, and a writer of pay_periods holds it
-- exclusively. So a period cannot be locked between an entry's check and its commit.
CREATE FUNCTION get_payroll_lock_key(organization_id uuid) RETURNS bigint
LANGUAGE sql IMMUTABLE RETURN hashtextextended('payroll ' || organization_id::text, 0);

-- Returns the first unlocked date on or after local_date, which stays unlocked until the
-- transaction ends.
CREATE FUNCTION find_accounting_date(target_organization_id uuid, local_date date) RETURNS date
LANGUAGE plpgsql AS $$
DECLARE
    locked_period record;
BEGIN
    PERFORM pg_advisory_xact_lock_shared(get_payroll_lock_key(target_organization_id));
    FOR locked_period IN
        SELECT start_date, end_date FROM pay_periods
        WHERE organization_id = target_organization_id AND locked AND end_date >= local_date
        ORDER BY end_date
    LOOP
        EXIT WHEN locked_period.start_date > local_date;
        local_date := locked_period.end_date + 1;
    END LOOP;
    RETURN local_date;
END $$;

CREATE FUNCTION reject_locked_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF find_accounting_date(NEW.organization_id, NEW.accounting_date) <> NEW.accounting_date
        OR (TG_OP = 'UPDATE'
            AND find_accounting_date(OLD.organization_id, OLD.accounting_date) <> OLD.accounting_date)
    THEN
        RAISE EXCEPTION 'time entry % is in a locked pay period', NEW.id
            USING ERRCODE = 'check_violation', CONSTRAINT = 'time_entries_period_unlocked';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER time_entries_period_unlocked
BEFORE INSERT OR UPDATE OF check_in_at, check_out_at, accounting_date, hourly_rate_minor, approved
ON time_entries FOR EACH ROW EXECUTE FUNCTION reject_locked_entry_change();

-- The overtime of a locked period. It is stored because it also depends on the organization's
-- settings and on the entries of neighbouring periods, which can still change.
CREATE TABLE locked_overtime (
    pay_period_id uuid NOT NULL REFERENCES pay_periods ON DELETE CASCADE,
    -- Not a foreign key: its row lock could deadlock with a writer that waits for the advisory lock.
    member_id uuid NOT NULL,
    accounting_date date NOT NULL,
    overtime_minutes bigint NOT NULL CHECK (overtime_minutes > 0),
    PRIMARY KEY (pay_period_id, member_id, accounting_date)
);
