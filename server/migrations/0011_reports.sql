-- Every amount that a report adds up, so that its totals and breakdowns agree. day_starts holds
-- the first instant of each date from from_date on, and then the end of the range.
CREATE FUNCTION list_report_lines(
    target_organization_id uuid, from_date date, day_starts timestamptz[], no_show_cutoff timestamptz
) RETURNS TABLE (
    report_date date, booking_id uuid, location_id uuid,
    revenue_minor bigint, labor_minor bigint, scheduled_labor_minor bigint
) LANGUAGE sql STABLE AS $$
    SELECT from_date + width_bucket(starts_at, day_starts) - 1, id, location_id,
           price_minor, 0::bigint, 0::bigint
    FROM bookings
    WHERE organization_id = target_organization_id AND status = 'confirmed'
      AND starts_at >= day_starts[1] AND starts_at < day_starts[cardinality(day_starts)]
    UNION ALL
    SELECT accounting_date, booking_id, location_id, 0, coalesce(pay_minor, 0),
           CASE WHEN check_out_at IS NULL THEN compute_pay(contracted_minutes, hourly_rate_minor) ELSE 0 END
    FROM time_entries
    -- LIMIT keeps this a lookup. A join could read the shifts of all time.
    CROSS JOIN LATERAL (SELECT * FROM shifts WHERE id = shift_id LIMIT 1) AS shifts
    WHERE time_entries.organization_id = target_organization_id
      AND accounting_date >= from_date AND accounting_date < from_date + cardinality(day_starts) - 1
    UNION ALL
    SELECT from_date + width_bucket(starts_at, day_starts) - 1, booking_id, location_id, 0, 0,
           compute_pay(contracted_minutes, coalesce(get_hourly_rate(member_id, starts_at), 0))
    FROM shifts
    WHERE organization_id = target_organization_id AND status = 'scheduled' AND starts_at > no_show_cutoff
      AND starts_at >= day_starts[1] AND starts_at < day_starts[cardinality(day_starts)]
$$;
