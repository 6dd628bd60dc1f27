//! The in-app inbox, and the messages that mirror it.

mod inbox;
mod notify;
mod wording;

pub use inbox::create_router;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
pub use notify::notify_shift_change;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::ApiResult;

const REMINDER_LEAD_TIME: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    ShiftAssigned,
    ShiftChanged,
    ShiftCancelled,
    ShiftReminder,
    MissingCheckout,
    HoursEdited,
    NoShow,
    ShiftDeclined,
}

impl NotificationKind {
    /// Whether the shift's leads and owners are notified, instead of its member.
    fn is_for_managers(self) -> bool {
        matches!(self, Self::NoShow | Self::ShiftDeclined)
    }
}

/// Reminds members of the shifts that start within 24 hours, once a shift.
pub async fn create_reminders(db: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    let shift_ids = sqlx::query_scalar!(
        "UPDATE shifts SET reminded_at = $1
         WHERE id IN (
             SELECT id FROM shifts
             WHERE status = 'scheduled' AND reminded_at IS NULL AND starts_at > $1 AND starts_at <= $2
               AND try_lock_recipient(member_id)
             FOR NO KEY UPDATE SKIP LOCKED
         )
         RETURNING id",
        now.to_sqlx(),
        (now + REMINDER_LEAD_TIME).to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;
    notify_shift_change(db, NotificationKind::ShiftReminder, &shift_ids, now).await
}
