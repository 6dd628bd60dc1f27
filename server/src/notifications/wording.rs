//! The text that users read in a notification.

use itertools::Itertools;
use jiff::ZonedDateTime;

use super::NotificationKind;

const MAX_LISTED_SHIFTS: usize = 20;

pub struct ShiftSummary {
    pub member_name: String,
    pub client_name: Option<String>,
    pub location_name: String,
    pub starts_at: ZonedDateTime,
    pub ends_at: ZonedDateTime,
    pub decline_reason: Option<String>,
}

pub fn format_title(kind: NotificationKind, shifts: &[ShiftSummary]) -> String {
    use NotificationKind::*;
    match (kind, shifts) {
        (ShiftAssigned, [_]) => "You have a new shift".to_owned(),
        (ShiftAssigned, _) => format!("You have {} new shifts", shifts.len()),
        (ShiftChanged, [_]) => "Your shift changed".to_owned(),
        (ShiftChanged, _) => format!("{} of your shifts changed", shifts.len()),
        (ShiftCancelled, [_]) => "Your shift was cancelled".to_owned(),
        (ShiftCancelled, _) => format!("{} of your shifts were cancelled", shifts.len()),
        (ShiftReminder, [_]) => "Reminder: your shift is coming up".to_owned(),
        (ShiftReminder, _) => format!("Reminder: {} shifts are coming up", shifts.len()),
        (MissingCheckout, _) => "Did you forget to check out?".to_owned(),
        (HoursEdited, _) => "Your hours were edited".to_owned(),
        (NoShow, [shift]) => format!("{} hasn’t checked in", shift.member_name),
        (NoShow, _) => format!("{} shifts have no check-in", shifts.len()),
        (ShiftDeclined, [shift]) => format!("{} declined a shift", shift.member_name),
        (ShiftDeclined, _) => format!("{} shifts were declined", shifts.len()),
    }
}

pub fn format_body(kind: NotificationKind, shifts: &[ShiftSummary]) -> String {
    let names_members = kind.is_for_managers() && shifts.len() > 1;
    let omitted_count = shifts.len().saturating_sub(MAX_LISTED_SHIFTS);
    shifts
        .iter()
        .take(MAX_LISTED_SHIFTS)
        .map(|shift| format_shift(shift, names_members))
        .chain((omitted_count > 0).then(|| format!("and {omitted_count} more")))
        .join("\n")
}

pub fn get_next_step(kind: NotificationKind) -> &'static str {
    use NotificationKind::*;
    match kind {
        ShiftAssigned | ShiftChanged => "Open Crewpin to confirm.",
        ShiftCancelled => "Open Crewpin to see your schedule.",
        ShiftReminder => "Open Crewpin to check in when you arrive.",
        MissingCheckout => "Open Crewpin and enter the time you left, so that you’re paid for it.",
        HoursEdited => "Open Hours in Crewpin to see what changed.",
        NoShow | ShiftDeclined => "Open Crewpin to find cover.",
    }
}

fn format_shift(shift: &ShiftSummary, names_member: bool) -> String {
    let mut line = String::new();
    if names_member {
        line += &format!("{}: ", shift.member_name);
    }
    if let Some(client_name) = &shift.client_name {
        line += &format!("{client_name} at ");
    }
    line += &format!(
        "{}, {} – {}",
        shift.location_name,
        shift.starts_at.strftime("%a, %b %-d, %-I:%M %p"),
        shift.ends_at.strftime("%-I:%M %p %Z"),
    );
    if let Some(reason) = &shift.decline_reason {
        line += &format!(". Reason: {reason}");
    }
    line
}
