//! Tells members and open screens about changed shifts.

use itertools::Itertools;
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    events::{Change, Topic, publish_change},
    notifications::{NotificationKind, notify_shift_change},
    shifts::Shift,
};

#[derive(Clone, Copy)]
pub struct AffectedShift {
    pub id: Uuid,
    pub member_id: Uuid,
    /// `None` for a shift that moved between two locations.
    pub location_id: Option<Uuid>,
    /// For a moved shift, the later of its previous and its new end.
    pub ends_at: Timestamp,
}

impl From<&Shift> for AffectedShift {
    fn from(shift: &Shift) -> Self {
        Self {
            id: shift.id,
            member_id: shift.member_id,
            location_id: Some(shift.location_id),
            ends_at: shift.ends_at,
        }
    }
}

/// Skips shifts that have ended, so that correcting history sends no message.
pub async fn notify_members(
    db: &mut PgConnection,
    kind: NotificationKind,
    shifts: &[AffectedShift],
    now: Timestamp,
) -> ApiResult<()> {
    let shift_ids: Vec<Uuid> = shifts
        .iter()
        .filter(|shift| shift.ends_at > now)
        .map(|shift| shift.id)
        .collect();
    notify_shift_change(db, kind, &shift_ids, now).await
}

/// Publishes one event for all of `shifts`, and none if there are none.
pub async fn publish_shift_change(
    db: &mut PgConnection,
    organization_id: Uuid,
    shifts: &[AffectedShift],
) -> sqlx::Result<()> {
    if shifts.is_empty() {
        return Ok(());
    }
    let mut location_ids = shifts.iter().map(|shift| shift.location_id);
    let mut member_ids = shifts.iter().map(|shift| shift.member_id);
    let change = Change {
        location_id: location_ids.all_equal_value().ok().flatten(),
        member_id: member_ids.all_equal_value().ok(),
        ..Change::new(organization_id, Topic::Shifts)
    };
    publish_change(db, change).await
}
