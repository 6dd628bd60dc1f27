//! Loads what eligibility and ranking need to know about an organization's members.

use std::{collections::HashMap, ops::Range};

use crewpin_solver::Coordinates;
use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::month::Month;
use crate::{
    access::Caller,
    assignments::Slot,
    availability::{AvailabilityRule, load_rules},
    reliability::load_scores,
};

/// Outside the window and this margin, only a member's nearest shift on each side is loaded.
const SHIFT_MARGIN: SignedDuration = SignedDuration::from_hours(48);

pub struct Roster {
    pub month: Month,
    /// The active members by name. This order breaks ties in rank.
    pub members: Vec<RosterMember>,
    pub locations: Vec<RosterLocation>,
}

pub struct RosterMember {
    pub id: Uuid,
    pub display_name: String,
    pub reliability_score: Option<f64>,
    pub rules: Vec<AvailabilityRule>,
    /// Not cancelled, in start order.
    pub shifts: Vec<RosterShift>,
}

pub struct RosterShift {
    pub location_id: Uuid,
    pub times: Range<Timestamp>,
    pub contracted_minutes: i32,
}

pub struct RosterLocation {
    pub id: Uuid,
    pub pin: Option<Coordinates>,
    pub timezone: String,
}

impl Roster {
    pub async fn load(
        db: &mut PgConnection,
        caller: &Caller,
        month: Month,
        slots: &[Slot],
    ) -> sqlx::Result<Self> {
        // Contains the month and every slot.
        let window = slots.iter().fold(month.instants.clone(), |window, slot| {
            window.start.min(slot.starts_at)..window.end.max(slot.ends_at)
        });
        let members = load_members(db, caller, &window).await?;
        let shifts = members.iter().flat_map(|member| &member.shifts);
        let location_ids = (slots.iter().map(|slot| slot.location_id))
            .chain(shifts.map(|shift| shift.location_id))
            .unique()
            .collect_vec();
        let locations = load_locations(db, &location_ids).await?;
        Ok(Self {
            month,
            members,
            locations,
        })
    }

    pub fn index_members(&self) -> HashMap<Uuid, usize> {
        self.members
            .iter()
            .map(|member| member.id)
            .zip(0..)
            .collect()
    }
}

async fn load_members(
    db: &mut PgConnection,
    caller: &Caller,
    window: &Range<Timestamp>,
) -> sqlx::Result<Vec<RosterMember>> {
    let rows = sqlx::query!(
        "SELECT id, display_name FROM members WHERE organization_id = $1 AND active
         ORDER BY lower(display_name), id",
        caller.organization_id,
    )
    .fetch_all(&mut *db)
    .await?;
    let member_ids = rows.iter().map(|row| row.id).collect_vec();
    let scores = load_scores(db, &member_ids, caller.now).await?;
    let mut rules = load_rules(db, &member_ids).await?;
    let mut shifts = load_shifts(db, &member_ids, window).await?;
    let members = rows.into_iter().map(|row| RosterMember {
        id: row.id,
        display_name: row.display_name,
        reliability_score: scores.get(&row.id).copied(),
        rules: rules.remove(&row.id).unwrap_or_default(),
        shifts: shifts.remove(&row.id).unwrap_or_default(),
    });
    Ok(members.collect())
}

async fn load_shifts(
    db: &mut PgConnection,
    member_ids: &[Uuid],
    window: &Range<Timestamp>,
) -> sqlx::Result<HashMap<Uuid, Vec<RosterShift>>> {
    let rows = sqlx::query!(
        r#"WITH existing AS NOT MATERIALIZED (SELECT * FROM shifts WHERE status <> 'cancelled')
           SELECT member_id AS "member_id!", location_id AS "location_id!", starts_at AS "starts_at!",
                  ends_at AS "ends_at!", contracted_minutes AS "contracted_minutes!"
           FROM unnest($1::uuid[]) AS member (id)
           CROSS JOIN LATERAL (
               (SELECT * FROM existing WHERE member_id = member.id AND starts_at < $2
                ORDER BY starts_at DESC LIMIT 1)
               UNION ALL
               (SELECT * FROM existing WHERE member_id = member.id AND starts_at BETWEEN $2 AND $3)
               UNION ALL
               (SELECT * FROM existing WHERE member_id = member.id AND starts_at > $3
                ORDER BY starts_at LIMIT 1)
           ) AS shift
           ORDER BY starts_at"#,
        member_ids,
        (window.start - SHIFT_MARGIN).to_sqlx(),
        (window.end + SHIFT_MARGIN).to_sqlx(),
    )
    .fetch_all(db)
    .await?;
    let shifts = rows.into_iter().map(|row| {
        let shift = RosterShift {
            location_id: row.location_id,
            times: row.starts_at.to_jiff()..row.ends_at.to_jiff(),
            contracted_minutes: row.contracted_minutes,
        };
        (row.member_id, shift)
    });
    Ok(shifts.into_group_map())
}

async fn load_locations(db: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<RosterLocation>> {
    sqlx::query!(
        "SELECT id, lat, lng, timezone FROM locations WHERE id = ANY($1)",
        ids
    )
    .map(|row| RosterLocation {
        id: row.id,
        pin: row
            .lat
            .zip(row.lng)
            .map(|(lat, lng)| Coordinates { lat, lng }),
        timezone: row.timezone,
    })
    .fetch_all(db)
    .await
}

/// Returns, by booking, the members who have one of its shifts, declined one, or were excused
/// from one after a no-show.
pub async fn load_excluded_members(
    db: &mut PgConnection,
    booking_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<Uuid>>> {
    let pairs = sqlx::query!(
        r#"SELECT booking_id AS "booking_id!", member_id FROM shifts
           WHERE booking_id = ANY($1)
             AND (status <> 'cancelled' OR declined_at IS NOT NULL OR (
                 SELECT true FROM audit_log
                 WHERE organization_id = shifts.organization_id AND subject_id = shifts.id
                   AND action = 'no_show_excused'
                 LIMIT 1))"#,
        booking_ids,
    )
    .map(|row| (row.booking_id, row.member_id))
    .fetch_all(db)
    .await?;
    Ok(pairs.into_iter().into_group_map())
}
