-- $1 shift, $2 calling member.
SELECT FROM shifts
WHERE id = $1 AND member_id = (SELECT id FROM members WHERE id = $2 FOR NO KEY UPDATE)
FOR NO KEY UPDATE
