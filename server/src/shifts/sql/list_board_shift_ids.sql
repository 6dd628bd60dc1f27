-- $1 organization, $2 the caller's location scope, [$3, $4) today, $5 the earliest start of a
-- shift that can overlap it.
SELECT id AS "id!" FROM shifts
WHERE organization_id = $1 AND starts_at >= $5 AND starts_at < $4 AND ends_at > $3
  AND (status <> 'cancelled' OR declined_at IS NOT NULL)
  AND ($2::uuid[] IS NULL OR location_id = ANY($2))
UNION
SELECT shift_id FROM time_entries
WHERE organization_id = $1 AND check_out_at IS NULL
  AND ($2 IS NULL OR (SELECT location_id FROM shifts WHERE id = shift_id) = ANY($2))
