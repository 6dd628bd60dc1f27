-- $1 organization, $2 member, $3 now.
SELECT shift_id FROM time_entries
WHERE organization_id = $1 AND member_id = $2 AND check_out_at IS NULL
  AND (SELECT ends_at FROM shifts WHERE id = shift_id) > $3
LIMIT 1
