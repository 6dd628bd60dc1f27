use jiff::SignedDuration;
use jiff_sqlx::{Date, Timestamp, ToSqlx};
use uuid::Uuid;

use crate::{
    access::Caller,
    error::ApiResult,
    shifts::timing::{get_missing_checkout_cutoff, get_no_show_cutoff},
    values::DateRange,
};

/// The arguments of the SQL function `list_timesheet_rows`, in order.
pub struct RowSelection<'a> {
    pub organization_id: Uuid,
    pub location_ids: Option<&'a [Uuid]>,
    pub member_id: Option<Uuid>,
    pub from_date: Date,
    pub to_date: Date,
    pub starts_from: Timestamp,
    pub starts_before: Timestamp,
    pub no_show_cutoff: Timestamp,
    pub missing_checkout_cutoff: Timestamp,
}

impl<'a> RowSelection<'a> {
    /// Selects the rows at the locations that `caller` manages.
    pub fn for_manager(caller: &'a Caller, range: DateRange) -> ApiResult<Self> {
        let instants = range.to_instants(&caller.time_zone)?;
        // A shift without an entry has a row from the instant that it starts.
        let just_after_now = caller.now + SignedDuration::from_micros(1);
        Ok(Self {
            organization_id: caller.organization_id,
            location_ids: caller.get_location_scope(),
            member_id: None,
            from_date: range.from.to_sqlx(),
            to_date: range.to.to_sqlx(),
            starts_from: instants.start.to_sqlx(),
            starts_before: instants.end.min(just_after_now).to_sqlx(),
            no_show_cutoff: get_no_show_cutoff(caller.now).to_sqlx(),
            missing_checkout_cutoff: get_missing_checkout_cutoff(caller.now).to_sqlx(),
        })
    }

    /// Selects the caller's own rows, at any location.
    pub fn for_member(caller: &'a Caller, range: DateRange) -> ApiResult<Self> {
        Ok(Self {
            location_ids: None,
            member_id: Some(caller.member_id),
            ..Self::for_manager(caller, range)?
        })
    }
}
