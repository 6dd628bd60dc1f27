//! The members that a lead or an owner can pick for a slot.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::{Timestamp, tz::TimeZone};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::slots::{Slot, SlotRequest, resolve_slot};
use crate::{
    access::{Caller, LeadAccess},
    availability::{AvailabilityRule, AvailableIntervals, load_rules},
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    locations::load_location,
    reliability,
    shifts::timing::MAX_SHIFT_DURATION,
    time_zones::get_time_zone,
    values::Name,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrewOption {
    member_id: Uuid,
    display_name: String,
    /// From 0 to 100. Null without history.
    #[schema(required)]
    reliability_score: Option<f64>,
    availability: SlotAvailability,
    /// The member declined a shift of the booking.
    declined: bool,
    /// The member's earliest overlapping shift. It prevents the assignment.
    #[schema(required)]
    conflict: Option<ConflictingShift>,
}

/// Whether a member's availability rules cover the whole slot. `unknown` is a member without rules.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SlotAvailability {
    Available,
    Unavailable,
    Unknown,
}

/// The booking and the names are null for a shift outside the caller's scope.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConflictingShift {
    starts_at: Timestamp,
    ends_at: Timestamp,
    #[schema(required)]
    booking_id: Option<Uuid>,
    #[schema(required)]
    client_name: Option<String>,
    #[schema(required)]
    location_name: Option<String>,
}

/// Lists all active members by name, for the shift that `POST /shifts` would create from the
/// same parameters.
#[utoipa::path(get, path = "/crew-options", params(SlotRequest, PageParams), responses((status = OK, body = Page<CrewOption>)))]
pub async fn list_crew_options(
    LeadAccess(caller, mut db): LeadAccess,
    Query(request): Query<SlotRequest>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<CrewOption>>> {
    let slot = resolve_slot(&mut db, &caller, &request).await?;
    let location = load_location(&mut db, &caller, slot.location_id).await?;
    let time_zone = get_time_zone(&location.timezone)?;
    let (after_name, after_id) = page.decode_cursor::<(Name, Uuid)>()?.unzip();
    let members = sqlx::query!(
        r#"SELECT id, display_name,
                  id IN (SELECT member_id FROM shifts
                         WHERE booking_id = $2 AND declined_at IS NOT NULL) AS "declined!"
           FROM members
           WHERE organization_id = $1 AND active
             AND ($3::text IS NULL OR (lower(display_name), id) > (lower($3), $4))
           ORDER BY lower(display_name), id
           LIMIT $5"#,
        caller.organization_id,
        slot.booking_id,
        after_name.as_deref(),
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;

    let member_ids = members.iter().map(|member| member.id).collect_vec();
    let scores = reliability::load_scores(&mut db, &member_ids, caller.now).await?;
    let rules = load_rules(&mut db, &member_ids).await?;
    let mut conflicts = load_conflicts(&mut db, &caller, &member_ids, &slot).await?;
    let mut options = Vec::with_capacity(members.len());
    for member in members {
        options.push(CrewOption {
            member_id: member.id,
            display_name: member.display_name,
            reliability_score: scores.get(&member.id).copied(),
            availability: compute_availability(rules.get(&member.id), &time_zone, &slot)?,
            declined: member.declined,
            conflict: conflicts.remove(&member.id),
        });
    }
    Ok(Json(Page::new(options, &page, |option| {
        (option.display_name.clone(), option.member_id)
    })))
}

fn compute_availability(
    rules: Option<&Vec<AvailabilityRule>>,
    time_zone: &TimeZone,
    slot: &Slot,
) -> ApiResult<SlotAvailability> {
    let Some(rules) = rules else {
        return Ok(SlotAvailability::Unknown);
    };
    let times = slot.starts_at..slot.ends_at;
    if AvailableIntervals::compute(rules, time_zone, times.clone())?.covers(times) {
        Ok(SlotAvailability::Available)
    } else {
        Ok(SlotAvailability::Unavailable)
    }
}

async fn load_conflicts(
    db: &mut PgConnection,
    caller: &Caller,
    member_ids: &[Uuid],
    slot: &Slot,
) -> sqlx::Result<HashMap<Uuid, ConflictingShift>> {
    let rows = sqlx::query!(
        r#"SELECT DISTINCT ON (member_id)
                  member_id, shifts.starts_at, shifts.ends_at, bookings.id AS "booking_id?",
                  client_name AS "client_name?", locations.name AS "location_name?"
           FROM shifts
           LEFT JOIN locations ON locations.id = shifts.location_id
               AND ($2::uuid[] IS NULL OR locations.id = ANY($2))
           LEFT JOIN bookings ON bookings.id = shifts.booking_id AND locations.id IS NOT NULL
           WHERE shifts.organization_id = $1 AND member_id = ANY($3) AND shifts.status <> 'cancelled'
             AND shifts.starts_at >= $6 AND shifts.starts_at < $5 AND shifts.ends_at > $4
           ORDER BY member_id, shifts.starts_at"#,
        caller.organization_id,
        caller.get_location_scope(),
        member_ids,
        slot.starts_at.to_sqlx(),
        slot.ends_at.to_sqlx(),
        (slot.starts_at - MAX_SHIFT_DURATION).to_sqlx(),
    )
    .fetch_all(db)
    .await?;
    let conflicts = rows.into_iter().map(|row| {
        let conflict = ConflictingShift {
            starts_at: row.starts_at.to_jiff(),
            ends_at: row.ends_at.to_jiff(),
            booking_id: row.booking_id,
            client_name: row.client_name,
            location_name: row.location_name,
        };
        (row.member_id, conflict)
    });
    Ok(conflicts.collect())
}
