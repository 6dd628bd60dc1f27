-- $1 shift, $2 its new status, $3 entry, $4 now, $5 today in the organization's zone, $6 lat,
-- $7 lng, $8 accuracy, $9 distance, $10 radius, $11 flags, $12 event channel, $13 event payload.
WITH shift AS (
    UPDATE shifts SET status = $2 WHERE id = $1 RETURNING organization_id, member_id
), entry AS (
    INSERT INTO time_entries (id, organization_id, shift_id, member_id, check_in_at, check_in_lat,
                              check_in_lng, check_in_accuracy_m, check_in_distance_m, radius_m,
                              flags, accounting_date, deferred_from_date, hourly_rate_minor)
    SELECT $3, organization_id, $1, member_id, $4, $6, $7, $8, $9, $10, $11,
           accounting_date, nullif($5, accounting_date), coalesce(get_hourly_rate(member_id, $4), 0)
    FROM shift, find_accounting_date(organization_id, $5) AS accounting_date
)
SELECT FROM pg_notify($12, $13)
