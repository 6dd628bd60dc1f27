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

/// A member without history has no key in the result.
pub async fn load_counts(
    db: &mut PgConnection,
    member_ids: &[Uuid],
    now: Timestamp,
) -> sqlx::Result<HashMap<Uuid, ReliabilityCounts>> {
    let rows = sqlx::query!(
        r#"SELECT shifts.member_id,
                  count(*) FILTER (WHERE check_in_at <= starts_at + make_interval(secs => $4)) AS "on_time_count!",
                  count(*) FILTER (WHERE check_in_at > starts_at + make_interval(secs => $4)) AS "late_count!",
                  count(*) FILTER (WHERE check_in_at IS NULL) AS "no_show_count!"
           FROM shifts
           -- LIMIT keeps this a lookup. A join could read the entries of all time.
           LEFT JOIN LATERAL (
               SELECT check_in_at FROM time_entries WHERE shift_id = shifts.id LIMIT 1
           ) AS entry ON true
           WHERE shifts.member_id = ANY($1) AND starts_at >= $2
             AND status <> 'cancelled' AND (status = 'done' OR ends_at <= $3)
           GROUP BY shifts.member_id"#,
        member_ids,
        (now - RELIABILITY_WINDOW).to_sqlx(),
        now.to_sqlx(),
        LATE_AFTER.as_secs_f64(),
    )
    .fetch_all(db)
    .await?;
    let counts = rows.into_iter().map(|row| {
        let counts = ReliabilityCounts {
            on_time_count: row.on_time_count,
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
