-- $1 organization, $2 the caller's location scope, [$3, $4) today, $5 the earliest start of a
-- booking that can overlap it, $6 the no-show cutoff.
-- Returns today's bookings, and the first later booking of each draft location.
-- Subqueries hide the values from the planner, which then reuses one generic plan.
SELECT booking.id AS "id!", client_name AS "client_name!", starts_at AS "starts_at!",
       ends_at AS "ends_at!", location_id AS "location_id!", locations.name AS location_name,
       locations.timezone, locations.lat IS NOT NULL AS "has_pin!",
       greatest(0, crew_needed - (
           SELECT count(*) FROM shifts
           WHERE booking_id = booking.id AND is_seat_filled(shifts.status, shifts.starts_at, $6)
       )) AS "unfilled_seat_count!"
FROM (
    SELECT id, client_name, starts_at, ends_at, location_id, crew_needed FROM bookings
    WHERE organization_id = $1 AND starts_at >= (SELECT $5::timestamptz) AND starts_at < $4
      AND ends_at > (SELECT $3::timestamptz) AND status = 'confirmed'
    UNION ALL
    SELECT next_booking.* FROM locations AS draft
    CROSS JOIN LATERAL (
        SELECT id, client_name, starts_at, ends_at, location_id, crew_needed FROM bookings
        WHERE location_id = draft.id AND starts_at >= $4 AND status = 'confirmed'
        ORDER BY starts_at LIMIT 1
    ) AS next_booking
    WHERE draft.organization_id = $1 AND draft.lat IS NULL
) AS booking
JOIN locations ON locations.id = booking.location_id AND locations.organization_id = $1
WHERE $2::uuid[] IS NULL OR location_id = ANY($2)
ORDER BY starts_at, booking.id
