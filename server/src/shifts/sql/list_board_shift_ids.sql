-- $1 organization, $2 the caller's location scope, [$3, $4) today, $5 the earliest start of a
-- shift that can overlap it.
-- Subqueries hide the values from the planner, which then reuses one generic plan.
SELECT id AS "id!" FROM shifts
WHERE organization_id = $1 AND starts_at >= (SELECT $5::timestamptz) AND starts_at < $4
  AND ends_at > (SELECT $3::timestamptz)
  AND (status <> 'cancelled' OR declined_at IS NOT NULL)
  AND ((SELECT $2::uuid[]) IS NULL OR location_id = ANY($2))
UNION
SELECT shift_id FROM time_entries
WHERE organization_id = $1 AND check_out_at IS NULL
  AND ((SELECT $2) IS NULL OR (SELECT location_id FROM shifts WHERE id = shift_id) = ANY($2))
