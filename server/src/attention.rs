//! "Needs attention": what will go wrong in the caller's scope if nobody acts.

use jiff::{SignedDuration, ToSpan};
use jiff_sqlx::{Date, Timestamp, ToSqlx};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{Caller, LeadAccess},
    enums::Role,
    error::ApiResult,
    http::Json,
    shifts::timing::{MAX_SHIFT_DURATION, get_missing_checkout_cutoff, get_no_show_cutoff},
    state::AppState,
    time_entries::get_editable_roles,
    time_zones::get_local_date,
};

const MAX_LISTED_ITEMS: i64 = 20;
const CONFIRMATION_HORIZON: SignedDuration = SignedDuration::from_hours(48);
const IMPORT_ERROR_AGE: SignedDuration = SignedDuration::from_hours(7 * 24);
const APPROVAL_AGE_DAYS: i32 = 90;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_attention))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Attention {
    /// Bookings that have not ended. `count` is their number of unfilled seats.
    unfilled_seats: AttentionGroup,
    /// Shifts that start within 48 hours.
    unconfirmed_shifts: AttentionGroup,
    /// The next booking at each location without a pin.
    unpinned_locations: AttentionGroup,
    missing_checkouts: AttentionGroup,
    /// Rejected rows of the latest CSV file and the latest failed API request, within 7 days.
    /// Always 0 for a lead.
    import_error_count: i64,
    unapproved_entries: UnapprovedEntries,
}

#[derive(Serialize, ToSchema)]
struct AttentionGroup {
    count: i64,
    /// The 20 earliest.
    items: Vec<AttentionItem>,
}

impl From<Vec<AttentionItem>> for AttentionGroup {
    fn from(items: Vec<AttentionItem>) -> Self {
        Self {
            count: items.first().map_or(0, |item| item.group_count),
            items,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttentionItem {
    #[schema(required)]
    booking_id: Option<Uuid>,
    #[schema(required)]
    shift_id: Option<Uuid>,
    location_id: Uuid,
    #[schema(required)]
    client_name: Option<String>,
    #[schema(required)]
    member_name: Option<String>,
    location_name: String,
    timezone: String,
    starts_at: Timestamp,
    /// This item's part of the group's `count`.
    count: i64,
    #[serde(skip)]
    group_count: i64,
}

/// Closed entries of the last 90 days that the caller can approve, and the dates that they span.
#[derive(Serialize, ToSchema)]
struct UnapprovedEntries {
    count: i64,
    #[schema(required)]
    from: Option<Date>,
    #[schema(required)]
    to: Option<Date>,
}

#[utoipa::path(get, path = "/attention", responses((status = OK, body = Attention)))]
async fn get_attention(LeadAccess(caller, mut db): LeadAccess) -> ApiResult<Json<Attention>> {
    Ok(Json(Attention {
        unfilled_seats: load_unfilled_seats(&mut db, &caller).await?.into(),
        unconfirmed_shifts: load_unconfirmed_shifts(&mut db, &caller).await?.into(),
        unpinned_locations: load_unpinned_locations(&mut db, &caller).await?.into(),
        missing_checkouts: load_missing_checkouts(&mut db, &caller).await?.into(),
        import_error_count: count_import_errors(&mut db, &caller).await?,
        unapproved_entries: count_unapproved_entries(&mut db, &caller).await?,
    }))
}

async fn load_unfilled_seats(
    db: &mut PgConnection,
    caller: &Caller,
) -> sqlx::Result<Vec<AttentionItem>> {
    sqlx::query_as!(
        AttentionItem,
        r#"SELECT bookings.id AS "booking_id?", NULL::uuid AS shift_id, location_id,
                  client_name AS "client_name?", NULL::text AS member_name,
                  locations.name AS location_name, timezone, starts_at, seats.count AS "count!",
                  (sum(seats.count) OVER ())::bigint AS "group_count!"
           FROM bookings
           JOIN locations ON locations.id = bookings.location_id
           CROSS JOIN LATERAL (
               SELECT crew_needed - count(*) AS count FROM shifts
               WHERE booking_id = bookings.id AND is_seat_filled(shifts.status, shifts.starts_at, $5)
           ) AS seats
           WHERE bookings.organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
             AND ends_at > $3 AND starts_at > $4 AND status = 'confirmed' AND seats.count > 0
           ORDER BY starts_at, bookings.id LIMIT $6"#,
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        (caller.now - MAX_SHIFT_DURATION).to_sqlx(),
        get_no_show_cutoff(caller.now).to_sqlx(),
        MAX_LISTED_ITEMS,
    )
    .fetch_all(db)
    .await
}

async fn load_unconfirmed_shifts(
    db: &mut PgConnection,
    caller: &Caller,
) -> sqlx::Result<Vec<AttentionItem>> {
    sqlx::query_as!(
        AttentionItem,
        r#"SELECT booking_id, shifts.id AS "shift_id?", shifts.location_id,
                  client_name AS "client_name?", display_name AS "member_name?",
                  locations.name AS location_name, timezone, shifts.starts_at, 1::bigint AS "count!",
                  count(*) OVER () AS "group_count!"
           FROM shifts
           JOIN locations ON locations.id = shifts.location_id
           JOIN members ON members.id = shifts.member_id
           LEFT JOIN bookings ON bookings.id = shifts.booking_id
           WHERE shifts.organization_id = $1 AND ($2::uuid[] IS NULL OR shifts.location_id = ANY($2))
             AND shifts.starts_at > $3 AND shifts.starts_at <= $4
             AND shifts.status = 'scheduled' AND confirmed_at IS NULL
           ORDER BY shifts.starts_at, shifts.id LIMIT $5"#,
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        (caller.now + CONFIRMATION_HORIZON).to_sqlx(),
        MAX_LISTED_ITEMS,
    )
    .fetch_all(db)
    .await
}

async fn load_unpinned_locations(
    db: &mut PgConnection,
    caller: &Caller,
) -> sqlx::Result<Vec<AttentionItem>> {
    sqlx::query_as!(
        AttentionItem,
        r#"SELECT next_booking.id AS "booking_id?", NULL::uuid AS shift_id, locations.id AS location_id,
                  client_name AS "client_name?", NULL::text AS member_name,
                  name AS location_name, timezone, starts_at AS "starts_at!", 1::bigint AS "count!",
                  count(*) OVER () AS "group_count!"
           FROM locations
           CROSS JOIN LATERAL (
               SELECT id, client_name, starts_at FROM bookings
               WHERE location_id = locations.id AND ends_at > $3 AND status = 'confirmed'
               ORDER BY starts_at LIMIT 1
           ) AS next_booking
           WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR locations.id = ANY($2))
             AND lat IS NULL AND NOT archived
           ORDER BY starts_at, locations.id LIMIT $4"#,
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        MAX_LISTED_ITEMS,
    )
    .fetch_all(db)
    .await
}

async fn load_missing_checkouts(
    db: &mut PgConnection,
    caller: &Caller,
) -> sqlx::Result<Vec<AttentionItem>> {
    sqlx::query_as!(
        AttentionItem,
        r#"SELECT booking_id, shifts.id AS "shift_id?", shifts.location_id,
                  client_name AS "client_name?", display_name AS "member_name?",
                  locations.name AS location_name, timezone, shifts.starts_at, 1::bigint AS "count!",
                  count(*) OVER () AS "group_count!"
           FROM time_entries
           JOIN shifts ON shifts.id = time_entries.shift_id
           JOIN locations ON locations.id = shifts.location_id
           JOIN members ON members.id = shifts.member_id
           LEFT JOIN bookings ON bookings.id = shifts.booking_id
           WHERE time_entries.organization_id = $1 AND ($2::uuid[] IS NULL OR shifts.location_id = ANY($2))
             AND check_out_at IS NULL AND shifts.ends_at <= $3 AND members.role = ANY($5)
           ORDER BY shifts.starts_at, shifts.id LIMIT $4"#,
        caller.organization_id,
        caller.get_location_scope(),
        get_missing_checkout_cutoff(caller.now).to_sqlx(),
        MAX_LISTED_ITEMS,
        get_editable_roles(caller.role) as &[Role],
    )
    .fetch_all(db)
    .await
}

async fn count_import_errors(db: &mut PgConnection, caller: &Caller) -> sqlx::Result<i64> {
    if caller.role != Role::Owner {
        return Ok(0);
    }
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(error_count), 0) AS "count!" FROM (
               SELECT DISTINCT ON (source) error_count FROM import_runs
               WHERE organization_id = $1 AND created_at > $2 AND (source = 'csv' OR error_count > 0)
               ORDER BY source, created_at DESC, id DESC
           ) AS latest_runs"#,
        caller.organization_id,
        (caller.now - IMPORT_ERROR_AGE).to_sqlx(),
    )
    .fetch_one(db)
    .await
}

async fn count_unapproved_entries(
    db: &mut PgConnection,
    caller: &Caller,
) -> sqlx::Result<UnapprovedEntries> {
    let first_date = get_local_date(caller.now, &caller.time_zone) - APPROVAL_AGE_DAYS.days();
    sqlx::query_as!(
        UnapprovedEntries,
        r#"SELECT count(*) AS "count!", min(accounting_date) AS "from", max(accounting_date) AS "to"
           FROM time_entries
           WHERE time_entries.organization_id = $1
             AND ($2::uuid[] IS NULL OR (SELECT location_id FROM shifts WHERE id = shift_id) = ANY($2))
             AND check_out_at IS NOT NULL AND NOT approved AND accounting_date >= $3
             AND (SELECT role FROM members WHERE id = time_entries.member_id) = ANY($4)
             AND NOT EXISTS (
                 SELECT FROM pay_periods
                 WHERE organization_id = $1 AND locked AND accounting_date BETWEEN start_date AND end_date
             )"#,
        caller.organization_id,
        caller.get_location_scope(),
        first_date.to_sqlx(),
        get_editable_roles(caller.role) as &[Role],
    )
    .fetch_one(db)
    .await
}
