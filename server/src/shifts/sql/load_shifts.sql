-- $1 shift ids, $2 organization, $3 calling member, $4 the caller's location scope,
-- $5 the no-show cutoff.
SELECT shifts.id, shifts.booking_id, shifts.member_id, shifts.location_id, shifts.starts_at,
       shifts.ends_at, shifts.contracted_minutes, shifts.status, shifts.confirmed_at,
       shifts.declined_at, shifts.decline_reason,
       members.display_name AS member_name, member_contacts.phone AS member_phone,
       bookings.client_name AS "client_name?", bookings.crew_notes AS "crew_notes?",
       locations.name AS location_name, locations.address, locations.lat, locations.lng,
       locations.radius_m, locations.timezone,
       CASE WHEN shifts.member_id = $3 THEN ARRAY(
           SELECT (SELECT display_name FROM members WHERE id = teammate.member_id)
           FROM shifts AS teammate
           WHERE teammate.booking_id = shifts.booking_id AND teammate.member_id <> $3
             AND is_seat_filled(teammate.status, teammate.starts_at, $5)
           ORDER BY 1
       ) END AS teammate_names,
       lead.display_name AS "lead_name?", lead.phone AS lead_phone,
       entry.id AS "entry_id?", entry.check_in_at AS "check_in_at?", entry.check_in_lat,
       entry.check_in_lng, entry.check_in_accuracy_m, entry.check_in_distance_m,
       entry.radius_m AS entry_radius_m, entry.check_out_at, entry.check_out_lat,
       entry.check_out_lng, entry.check_out_distance_m,
       entry.check_out_outside AS "check_out_outside?", entry.note,
       entry.flags AS "flags?: Vec<FlagKind>", entry.edited_by, entry.approved AS "approved?",
       entry.version AS "version?", entry.accounting_date AS "accounting_date?",
       entry.actual_minutes,
       CASE WHEN entry.id IS NOT NULL AND entry.check_out_at IS NULL THEN (
           SELECT min(check_in_at) FROM time_entries
           WHERE member_id = entry.member_id AND check_in_at > entry.check_in_at
       ) END AS next_check_in_at
FROM shifts
JOIN members ON members.id = shifts.member_id
JOIN member_contacts ON member_contacts.member_id = shifts.member_id
JOIN locations ON locations.id = shifts.location_id
LEFT JOIN bookings ON bookings.id = shifts.booking_id
LEFT JOIN time_entries AS entry ON entry.shift_id = shifts.id
-- The nearest manager with a phone: a lead of this location, a lead of all, then an owner.
LEFT JOIN LATERAL (
    SELECT manager.display_name, contact.phone
    FROM members AS manager
    JOIN member_contacts AS contact ON contact.member_id = manager.id
    WHERE shifts.member_id = $3 AND manager.organization_id = $2 AND manager.id <> $3
      AND manager.role <> 'crew' AND manager.active AND contact.phone IS NOT NULL
      AND (manager.location_ids IS NULL OR shifts.location_id = ANY(manager.location_ids))
    ORDER BY manager.role, manager.location_ids IS NULL, manager.id
    LIMIT 1
) AS lead ON true
-- Subqueries hide the arrays' lengths from the planner, which then reuses one generic plan.
-- Planning this statement takes longer than running it.
WHERE shifts.id = ANY((SELECT $1::uuid[])::uuid[]) AND shifts.organization_id = $2
  AND (shifts.member_id = $3 OR (SELECT $4::uuid[]) IS NULL
       OR shifts.location_id = ANY((SELECT $4)::uuid[]))
ORDER BY shifts.starts_at, shifts.id
