-- $1 calling member, $2 organization, [$3, $4) the range, $5 the earliest start of a shift that
-- can overlap it, $6 whether to add open entries, ($7, $8) the cursor, $9 the limit.
SELECT id AS "id!" FROM (
    (SELECT id, starts_at FROM shifts
     WHERE member_id = $1 AND starts_at >= greatest($5::timestamptz, $7) AND starts_at < $4 AND ends_at > $3
       AND ($7 IS NULL OR (starts_at, id) > ($7, $8))
     ORDER BY starts_at, id LIMIT $9)
    UNION
    SELECT shifts.id, shifts.starts_at FROM time_entries
    JOIN shifts ON shifts.id = time_entries.shift_id
    WHERE $6 AND time_entries.organization_id = $2 AND time_entries.member_id = $1
      AND check_out_at IS NULL AND ($7 IS NULL OR (starts_at, shifts.id) > ($7, $8))
) AS own_shifts
ORDER BY starts_at, id LIMIT $9
