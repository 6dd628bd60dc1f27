//! The time thresholds that decide a shift's status.

use jiff::{SignedDuration, Timestamp};

use crate::enums::{FlagKind, ShiftStatus};

const CHECK_IN_OPENS_BEFORE: SignedDuration = SignedDuration::from_mins(30);
/// A check-in exactly this long after the start is still on time.
pub const LATE_AFTER: SignedDuration = SignedDuration::from_mins(10);
const NO_SHOW_AFTER: SignedDuration = SignedDuration::from_mins(30);
const MISSING_CHECKOUT_AFTER: SignedDuration = SignedDuration::from_hours(4);
/// The bound of the `shifts_duration` constraint.
pub const MAX_SHIFT_DURATION: SignedDuration = SignedDuration::from_hours(15 * 24);

pub fn get_check_in_opening(starts_at: Timestamp) -> Timestamp {
    starts_at - CHECK_IN_OPENS_BEFORE
}

pub fn is_late(starts_at: Timestamp, check_in_at: Timestamp) -> bool {
    check_in_at > starts_at + LATE_AFTER
}

/// A scheduled shift that starts at or before the returned instant is a no-show.
pub fn get_no_show_cutoff(now: Timestamp) -> Timestamp {
    now - NO_SHOW_AFTER
}

/// An open entry whose shift ends at or before the returned instant is a missing check-out.
pub fn get_missing_checkout_cutoff(now: Timestamp) -> Timestamp {
    now - MISSING_CHECKOUT_AFTER
}

/// Returns the status to report, which does not wait for the no-show job.
pub fn get_current_status(
    stored_status: ShiftStatus,
    starts_at: Timestamp,
    now: Timestamp,
) -> ShiftStatus {
    if stored_status == ShiftStatus::Scheduled && starts_at <= get_no_show_cutoff(now) {
        ShiftStatus::NoShow
    } else {
        stored_status
    }
}

/// Returns the flags to report, which do not wait for the missing-checkout job.
pub fn get_current_flags(
    mut stored_flags: Vec<FlagKind>,
    ends_at: Timestamp,
    check_out_at: Option<Timestamp>,
    now: Timestamp,
) -> Vec<FlagKind> {
    let is_overdue = check_out_at.is_none() && ends_at <= get_missing_checkout_cutoff(now);
    if is_overdue && !stored_flags.contains(&FlagKind::MissingCheckout) {
        stored_flags.push(FlagKind::MissingCheckout);
    }
    stored_flags
}

/// Returns the status to store for a shift with an entry. A cancelled shift stays cancelled.
pub fn get_status_with_entry(
    stored_status: ShiftStatus,
    starts_at: Timestamp,
    check_in_at: Timestamp,
    check_out_at: Option<Timestamp>,
) -> ShiftStatus {
    if stored_status == ShiftStatus::Cancelled {
        ShiftStatus::Cancelled
    } else if check_out_at.is_some() {
        ShiftStatus::Done
    } else if is_late(starts_at, check_in_at) {
        ShiftStatus::Late
    } else {
        ShiftStatus::CheckedIn
    }
}
