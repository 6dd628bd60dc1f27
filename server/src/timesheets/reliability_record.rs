use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::{Caller, CrewAccess},
    error::ApiResult,
    http::{Json, Page, PageParams, Path, Query},
    members::load_member,
    reliability::{RELIABILITY_WINDOW, load_counts},
    shifts::timing::is_late,
    values::BoundedTimestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReliabilityRecord {
    member_name: String,
    /// From 0 to 100. Null without history.
    #[schema(required)]
    score: Option<f64>,
    on_time_count: i64,
    late_count: i64,
    no_show_count: i64,
    /// The shifts behind the score, latest first. For another member, a lead gets only the shifts
    /// at the lead's locations.
    items: Vec<ReliabilityShift>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReliabilityShift {
    shift_id: Uuid,
    #[schema(required)]
    client_name: Option<String>,
    location_name: String,
    /// The location's zone.
    timezone: String,
    starts_at: Timestamp,
    #[schema(required)]
    check_in_at: Option<Timestamp>,
    outcome: ReliabilityOutcome,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ReliabilityOutcome {
    OnTime,
    Late,
    NoShow,
}

/// Returns the score and the last 90 days of shifts. Crew can read only their own record.
#[utoipa::path(get, path = "/members/{id}/reliability", params(("id" = Uuid, Path), PageParams), responses((status = OK, body = ReliabilityRecord)))]
pub async fn get_reliability_record(
    CrewAccess(caller, mut db): CrewAccess,
    Path(member_id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<ReliabilityRecord>> {
    let member = load_member(&mut db, &caller, member_id).await?;
    let counts = load_counts(&mut db, &[member_id], caller.now)
        .await?
        .remove(&member_id)
        .unwrap_or_default();
    let shifts = list_counted_shifts(&mut db, &caller, member_id, &page).await?;
    Ok(Json(ReliabilityRecord {
        member_name: member.display_name,
        score: counts.compute_score(),
        on_time_count: counts.on_time_count,
        late_count: counts.late_count,
        no_show_count: counts.no_show_count,
        items: shifts.items,
        next_cursor: shifts.next_cursor,
    }))
}

async fn list_counted_shifts(
    db: &mut PgConnection,
    caller: &Caller,
    member_id: Uuid,
    page: &PageParams,
) -> ApiResult<Page<ReliabilityShift>> {
    let (before_start, before_id) = page.decode_cursor::<(BoundedTimestamp, Uuid)>()?.unzip();
    let location_scope = caller
        .get_location_scope()
        .filter(|_| member_id != caller.member_id);
    let shifts = sqlx::query!(
        r#"SELECT shifts.id, shifts.starts_at, bookings.client_name AS "client_name?",
                  locations.name AS location_name, locations.timezone,
                  time_entries.check_in_at AS "check_in_at?"
           FROM shifts
           JOIN locations ON locations.id = shifts.location_id
           LEFT JOIN bookings ON bookings.id = shifts.booking_id
           LEFT JOIN time_entries ON time_entries.shift_id = shifts.id
           WHERE shifts.member_id = $1 AND shifts.starts_at >= $2
             AND shifts.status <> 'cancelled' AND (shifts.status = 'done' OR shifts.ends_at <= $3)
             AND ($4::uuid[] IS NULL OR shifts.location_id = ANY($4))
             AND ($5::timestamptz IS NULL OR (shifts.starts_at, shifts.id) < ($5, $6))
           ORDER BY shifts.starts_at DESC, shifts.id DESC
           LIMIT $7"#,
        member_id,
        (caller.now - RELIABILITY_WINDOW).to_sqlx(),
        caller.now.to_sqlx(),
        location_scope,
        before_start.map(|start| Timestamp::from(start).to_sqlx()),
        before_id,
        page.get_fetch_limit(),
    )
    .map(|row| {
        let starts_at = row.starts_at.to_jiff();
        let check_in_at = row.check_in_at.map(Timestamp::from);
        ReliabilityShift {
            shift_id: row.id,
            client_name: row.client_name,
            location_name: row.location_name,
            timezone: row.timezone,
            starts_at,
            check_in_at,
            outcome: match check_in_at {
                None => ReliabilityOutcome::NoShow,
                Some(instant) if is_late(starts_at, instant) => ReliabilityOutcome::Late,
                Some(_) => ReliabilityOutcome::OnTime,
            },
        }
    })
    .fetch_all(db)
    .await?;
    Ok(Page::new(shifts, page, |shift| {
        (shift.starts_at, shift.shift_id)
    }))
}
