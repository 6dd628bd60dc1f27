use std::collections::HashMap;

use jiff::civil::{Date, Time};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

/// The days on which a rule's range starts.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RuleDay {
    /// ISO 8601 weekday: 1 is Monday.
    Weekday(i16),
    Date(Date),
}

impl RuleDay {
    pub fn new(weekday: Option<i16>, date: Option<Date>) -> Option<Self> {
        match (weekday, date) {
            (Some(weekday), None) => Some(Self::Weekday(weekday)),
            (None, Some(date)) => Some(Self::Date(date)),
            _ => None,
        }
    }

    pub fn get_weekday(self) -> Option<i16> {
        match self {
            Self::Weekday(weekday) => Some(weekday),
            Self::Date(_) => None,
        }
    }

    pub fn get_date(self) -> Option<Date> {
        match self {
            Self::Weekday(_) => None,
            Self::Date(date) => Some(date),
        }
    }
}

/// A range of local time. It runs into the next day when `end_time` is not after `start_time`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct AvailabilityRule {
    pub day: RuleDay,
    pub start_time: Time,
    pub end_time: Time,
    pub available: bool,
}

/// Returns the rules by member id, weekdays before dates. A member without rules has no entry.
pub async fn load_rules(
    db: &mut PgConnection,
    member_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<AvailabilityRule>>> {
    let rows = sqlx::query!(
        "SELECT member_id, weekday, date, start_time, end_time, available
         FROM availability_rules WHERE member_id = ANY($1)
         ORDER BY member_id, weekday, date, start_time, id",
        member_ids,
    )
    .fetch_all(db)
    .await?;

    let mut rules_by_member: HashMap<Uuid, Vec<AvailabilityRule>> = HashMap::new();
    for row in rows {
        if let Some(day) = RuleDay::new(row.weekday, row.date.map(|date| date.to_jiff())) {
            let rules = rules_by_member.entry(row.member_id).or_default();
            rules.push(AvailabilityRule {
                day,
                start_time: row.start_time.to_jiff(),
                end_time: row.end_time.to_jiff(),
                available: row.available,
            });
        }
    }
    Ok(rules_by_member)
}

/// Call it in a [`crate::schedule_lock::ScheduleTransaction`]. Without the lock, two
/// concurrent calls would store the rules of both.
pub async fn replace_rules(
    db: &mut PgConnection,
    member_id: Uuid,
    rules: &[AvailabilityRule],
) -> sqlx::Result<()> {
    let (ids, weekdays, dates, start_times, end_times, available_flags): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = rules
        .iter()
        .map(|rule| {
            (
                Uuid::now_v7(),
                rule.day.get_weekday(),
                rule.day.get_date().map(ToSqlx::to_sqlx),
                rule.start_time.to_sqlx(),
                rule.end_time.to_sqlx(),
                rule.available,
            )
        })
        .collect();
    sqlx::query!(
        "WITH deleted_rules AS (DELETE FROM availability_rules WHERE member_id = $1)
         INSERT INTO availability_rules (member_id, id, weekday, date, start_time, end_time, available)
         SELECT $1, * FROM unnest(
             $2::uuid[], $3::smallint[], $4::date[], $5::time[], $6::time[], $7::boolean[]
         )",
        member_id,
        &ids,
        &weekdays as &[Option<i16>],
        &dates as &[Option<jiff_sqlx::Date>],
        &start_times,
        &end_times,
        &available_flags,
    )
    .execute(db)
    .await?;
    Ok(())
}
