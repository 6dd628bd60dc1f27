use jiff::{SignedDuration, Timestamp};

use crate::{enums::FlagKind, shifts::timing::is_late};

const EARLY_LEAVE_BEFORE: SignedDuration = SignedDuration::from_mins(15);
const OVER_HOURS_TOLERANCE_MINUTES: i64 = 15;

pub struct EntryTimes {
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub contracted_minutes: i32,
    pub check_in_at: Timestamp,
    pub check_out_at: Option<Timestamp>,
}

/// Recomputes the flags that follow from `times`, and keeps the others of `recorded_flags`.
pub fn compute_flags(times: &EntryTimes, recorded_flags: &[FlagKind]) -> Vec<FlagKind> {
    let mut flags = recorded_flags.to_vec();
    flags.retain(|flag| {
        !matches!(
            flag,
            FlagKind::Late | FlagKind::EarlyLeave | FlagKind::OverHours
        )
    });

    if is_late(times.starts_at, times.check_in_at) {
        flags.push(FlagKind::Late);
    }
    if let Some(check_out_at) = times.check_out_at {
        if check_out_at < times.ends_at - EARLY_LEAVE_BEFORE {
            flags.push(FlagKind::EarlyLeave);
        }
        let actual_minutes = (check_out_at.duration_since(times.check_in_at).as_secs() + 30) / 60;
        if actual_minutes > i64::from(times.contracted_minutes) + OVER_HOURS_TOLERANCE_MINUTES {
            flags.push(FlagKind::OverHours);
        }
    }
    flags.sort_unstable();
    flags.dedup();
    flags
}
