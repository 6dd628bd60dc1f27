//! The reliability score: 100 × (on time + 0.5 × late) / all past shifts of the last 90 days.

use std::collections::HashMap;

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::shifts::timing::LATE_AFTER;

pub const RELIABILITY_WINDOW: SignedDuration = SignedDuration::from_hours(90 * 24);

#[derive(Clone, Copy, Debug, Default)]
pub struct ReliabilityCounts {
    pub on_time_count: i64,
    pub late_count: i64,
    pub no_show_count: i64,
}

impl ReliabilityCounts {
    /// Returns the score to one decimal, or `None` without history.
    pub fn compute_score(self) -> Option<f64> {
        let shift_count = self.on_time_count + self.late_count + self.no_show_count;
        let tenths = 1000 * self.on_time_count + 500 * self.late_count;
        (shift_count > 0).then(|| (tenths as f64 / shift_count as f64).round() / 10.0)
    }
}

/// Returns the counts by member id.
pub async fn load_counts(
    db: &mut PgConnection,
    member_ids: &[Uuid],
    now: Timestamp,
) -> sqlx::Result<HashMap<Uuid, ReliabilityCounts>> {
    let rows = sqlx::query!(
        r#"SELECT member.id AS "member_id!", shift_count AS "shift_count!", late_count AS "late_count!",
                  no_show_count AS "no_show_count!"
           FROM unnest($1::uuid[]) AS member (id)
           CROSS JOIN LATERAL (
               -- One range scan for each member replaces a lookup for each shift. A late check-in
               -- follows the start of its shift, so the range contains it.
               WITH entry AS MATERIALIZED (
                   SELECT shift_id, check_in_at FROM time_entries
                   WHERE member_id = member.id AND check_in_at >= $2
               )
               SELECT count(*) AS shift_count,
                      count(*) FILTER (WHERE check_in_at > starts_at + make_interval(secs => $4)) AS late_count,
                      -- Only these statuses have no entry.
                      count(*) FILTER (WHERE status IN ('scheduled', 'no_show')) AS no_show_count
               FROM shifts LEFT JOIN entry ON entry.shift_id = shifts.id
               WHERE member_id = member.id AND starts_at >= $2
                 AND status <> 'cancelled' AND (status = 'done' OR ends_at <= $3)
           ) AS counts"#,
        member_ids,
        (now - RELIABILITY_WINDOW).to_sqlx(),
        now.to_sqlx(),
        LATE_AFTER.as_secs_f64(),
    )
    .fetch_all(db)
    .await?;
    let counts = rows.into_iter().map(|row| {
        let counts = ReliabilityCounts {
            on_time_count: row.shift_count - row.late_count - row.no_show_count,
            late_count: row.late_count,
            no_show_count: row.no_show_count,
        };
        (row.member_id, counts)
    });
    Ok(counts.collect())
}

/// A member without history has no key in the result.
pub async fn load_scores(
    db: &mut PgConnection,
    member_ids: &[Uuid],
    now: Timestamp,
) -> sqlx::Result<HashMap<Uuid, f64>> {
    let counts = load_counts(db, member_ids, now).await?;
    Ok(counts
        .into_iter()
        .filter_map(|(id, counts)| Some((id, counts.compute_score()?)))
        .collect())
}
