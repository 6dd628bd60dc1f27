-- The date of the check-in, when a lock moved the entry to a later accounting_date, and otherwise
-- NULL. The entry counts toward the overtime of this date's workweek.
ALTER TABLE time_entries ADD deferred_from_date date CHECK (deferred_from_date < accounting_date);
CREATE INDEX time_entries_deferred ON time_entries (organization_id, deferred_from_date)
    WHERE deferred_from_date IS NOT NULL;

-- One accounting date can hold the minutes of several workweeks.
ALTER TABLE locked_overtime
    ADD deferred_from_date date,
    DROP CONSTRAINT locked_overtime_pkey,
    ADD CONSTRAINT locked_overtime_unique
        UNIQUE NULLS NOT DISTINCT (pay_period_id, member_id, accounting_date, deferred_from_date);

-- A deferred entry is dated on the day after a period that was locked before its end. The
-- entries of a locked period are skipped, because its stored overtime must not change.
WITH candidates AS MATERIALIZED (
    SELECT entry.id, (entry.check_in_at AT TIME ZONE zone.name)::date AS check_in_date
    FROM pay_periods AS previous
    JOIN organizations ON organizations.id = previous.organization_id
    -- AT TIME ZONE fails for a name that the host's zone rules lack.
    JOIN pg_timezone_names AS zone ON zone.name = organizations.timezone
    JOIN time_entries AS entry ON entry.organization_id = previous.organization_id
        AND entry.accounting_date = previous.end_date + 1
    WHERE EXISTS (
        SELECT FROM audit_log
        WHERE organization_id = previous.organization_id AND subject_id = previous.id
          AND action = 'period_locked'
          AND (created_at AT TIME ZONE zone.name)::date <= previous.end_date
    ) AND NOT EXISTS (
        SELECT FROM pay_periods
        WHERE organization_id = entry.organization_id AND locked
          AND entry.accounting_date BETWEEN start_date AND end_date
    )
)
UPDATE time_entries SET deferred_from_date = check_in_date
FROM candidates WHERE time_entries.id = candidates.id AND check_in_date < accounting_date;
