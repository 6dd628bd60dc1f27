//! Three events around the start time, which put every status on the board.

use jiff::{RoundMode, SignedDuration, TimestampRound, Unit};
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::{
    catalog::{CREW_INDEX, LEAD_INDEX},
    writer::{Attendance, Booking, TRAVEL_MARGIN, Writer, get_member_id},
};

pub async fn is_crew_login_on_shift(writer: &mut Writer<'_>) -> sqlx::Result<bool> {
    sqlx::query_scalar(
        "SELECT EXISTS (
             SELECT FROM shifts
             WHERE member_id = $1 AND status NOT IN ('done', 'cancelled')
               AND starts_at <= $2 + interval '30 minutes' AND ends_at > $2 + interval '30 minutes'
         )",
    )
    .bind(get_member_id(CREW_INDEX))
    .bind(writer.now.to_sqlx())
    .fetch_one(&mut *writer.db)
    .await
}

pub async fn insert_live_events(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    let quarter_hour = TimestampRound::new()
        .smallest(Unit::Minute)
        .increment(15)
        .mode(RoundMode::Floor);
    let base = writer.now.round(quarter_hour)?;
    let create_booking =
        |client_name: &str, venue_index, start_offset, hour_count, crew_needed: i32| {
            let starts_at = base + SignedDuration::from_mins(start_offset);
            Booking {
                id: Uuid::now_v7(),
                client_name: client_name.to_owned(),
                venue_index,
                starts_at,
                ends_at: starts_at + SignedDuration::from_hours(hour_count),
                price_minor: i64::from(crew_needed) * 50_000,
                crew_needed,
                crew_notes: "Load in at the north dock.",
            }
        };
    let arrive = |arrival_offset| Attendance::Present {
        arrival_offset,
        departure_offset: None,
    };

    let wedding = create_booking("Alvarez wedding", 0, 30, 6, 3);
    cancel_crew_login_shifts(writer, &wedding).await?;
    let events = [
        (
            wedding,
            vec![
                (CREW_INDEX, Attendance::Confirmed),
                (6, Attendance::Confirmed),
                (9, Attendance::Unconfirmed),
            ],
        ),
        (
            create_booking("Bell gala", 1, -60, 5, 4),
            vec![
                (LEAD_INDEX, arrive(-9)),
                (5, arrive(-4)),
                (3, arrive(16)),
                (4, Attendance::Confirmed),
            ],
        ),
        (
            create_booking("Hartley portraits", 2, -210, 3, 1),
            vec![(
                10,
                Attendance::Present {
                    arrival_offset: -5,
                    departure_offset: Some(4),
                },
            )],
        ),
    ];
    for (booking, crew) in events {
        writer.insert_booking(&booking).await?;
        for (person_index, attendance) in crew {
            writer
                .insert_shift(&booking, person_index, attendance)
                .await?;
        }
    }
    Ok(())
}

/// Frees the crew login for `booking`. Cancelling keeps the time entries of an earlier run.
async fn cancel_crew_login_shifts(writer: &mut Writer<'_>, booking: &Booking) -> sqlx::Result<()> {
    sqlx::query("UPDATE shifts SET status = 'cancelled' WHERE member_id = $1 AND ends_at > $2 AND starts_at < $3")
        .bind(get_member_id(CREW_INDEX))
        .bind((booking.starts_at - TRAVEL_MARGIN).to_sqlx())
        .bind((booking.ends_at + TRAVEL_MARGIN).to_sqlx())
        .execute(&mut *writer.db)
        .await?;
    Ok(())
}
