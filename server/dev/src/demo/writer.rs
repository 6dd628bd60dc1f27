//! Inserts the demo company's bookings, shifts and time entries.

use crewpin_server::{
    enums::ShiftStatus,
    shifts::timing::{get_current_status, get_status_with_entry},
    time_entries::flags::{EntryTimes, compute_flags},
    time_zones::{get_local_date, get_time_zone},
};
use jiff::{SignedDuration, Timestamp, civil::Date, tz::TimeZone};
use jiff_sqlx::ToSqlx;
use rand::{Rng, SeedableRng, rngs::StdRng};
use sqlx::PgConnection;
use uuid::Uuid;

use super::catalog::{TIME_ZONE, VENUES};

pub const ORGANIZATION_ID: Uuid = Uuid::from_u128(0xde30_0000_0000_4000_8000_0000_0000_0000);

/// The minimum gap between two shifts of one person.
pub const TRAVEL_MARGIN: SignedDuration = SignedDuration::from_hours(1);

pub fn get_member_id(person_index: usize) -> Uuid {
    Uuid::from_u128(ORGANIZATION_ID.as_u128() + 0x100 + person_index as u128)
}

pub fn get_location_id(venue_index: usize) -> Uuid {
    Uuid::from_u128(ORGANIZATION_ID.as_u128() + 0x200 + venue_index as u128)
}

pub struct Booking {
    pub id: Uuid,
    pub client_name: String,
    pub venue_index: usize,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub price_minor: i64,
    pub crew_needed: i32,
    pub crew_notes: &'static str,
}

pub enum Attendance {
    Unconfirmed,
    Confirmed,
    /// Minutes relative to the start, and to the end for a closed entry.
    Present {
        arrival_offset: i64,
        departure_offset: Option<i64>,
    },
}

pub struct Writer<'a> {
    pub db: &'a mut PgConnection,
    pub now: Timestamp,
    pub today: Date,
    pub time_zone: TimeZone,
    /// Seeded, so that one start time always gives the same data.
    pub rng: StdRng,
}

impl<'a> Writer<'a> {
    pub fn new(db: &'a mut PgConnection, now: Timestamp) -> anyhow::Result<Self> {
        let time_zone = get_time_zone(TIME_ZONE)?;
        let today = get_local_date(now, &time_zone);
        Ok(Self {
            db,
            now,
            today,
            time_zone,
            rng: StdRng::seed_from_u64(7),
        })
    }

    pub async fn insert_booking(&mut self, booking: &Booking) -> sqlx::Result<()> {
        sqlx::query(
            "INSERT INTO bookings (id, organization_id, external_id, source, client_name, location_id,
                                   starts_at, ends_at, price_minor, crew_needed, crew_notes)
             VALUES ($1, $2, 'BK-' || right($1::text, 12), 'api', $3, $4, $5, $6, $7, $8, $9)",
        )
        .bind(booking.id)
        .bind(ORGANIZATION_ID)
        .bind(&booking.client_name)
        .bind(get_location_id(booking.venue_index))
        .bind(booking.starts_at.to_sqlx())
        .bind(booking.ends_at.to_sqlx())
        .bind(booking.price_minor)
        .bind(booking.crew_needed)
        .bind(booking.crew_notes)
        .execute(&mut *self.db)
        .await?;
        Ok(())
    }

    /// Returns false, and inserts nothing, when the person is inactive or has an overlapping shift.
    pub async fn insert_shift(
        &mut self,
        booking: &Booking,
        person_index: usize,
        attendance: Attendance,
    ) -> sqlx::Result<bool> {
        let times = match attendance {
            Attendance::Present {
                arrival_offset,
                departure_offset,
            } => Some(EntryTimes {
                starts_at: booking.starts_at,
                ends_at: booking.ends_at,
                contracted_minutes: booking.ends_at.duration_since(booking.starts_at).as_mins()
                    as i32,
                check_in_at: booking.starts_at + SignedDuration::from_mins(arrival_offset),
                check_out_at: departure_offset
                    .map(|minutes| booking.ends_at + SignedDuration::from_mins(minutes)),
            }),
            _ => None,
        };
        let status = match &times {
            Some(times) => get_status_with_entry(
                ShiftStatus::Scheduled,
                times.starts_at,
                times.check_in_at,
                times.check_out_at,
            ),
            None => get_current_status(ShiftStatus::Scheduled, booking.starts_at, self.now),
        };
        let shift_id = Uuid::now_v7();
        let result = sqlx::query(
            "INSERT INTO shifts (id, organization_id, booking_id, member_id, location_id, starts_at,
                                 ends_at, contracted_minutes, status, confirmed_at, created_at)
             SELECT $1, $2, $3, $4, $5, $6, $7, compute_minutes($6, $7), $8, CASE WHEN $9 THEN $10 END, $10
             WHERE EXISTS (SELECT FROM members WHERE id = $4 AND active) AND NOT EXISTS (
                 SELECT FROM shifts
                 WHERE member_id = $4 AND status <> 'cancelled' AND tstzrange(starts_at, ends_at) && tstzrange($11, $12)
             )",
        )
        .bind(shift_id)
        .bind(ORGANIZATION_ID)
        .bind(booking.id)
        .bind(get_member_id(person_index))
        .bind(get_location_id(booking.venue_index))
        .bind(booking.starts_at.to_sqlx())
        .bind(booking.ends_at.to_sqlx())
        .bind(status)
        .bind(!matches!(attendance, Attendance::Unconfirmed))
        .bind((booking.starts_at.min(self.now) - SignedDuration::from_hours(72)).to_sqlx())
        .bind((booking.starts_at - TRAVEL_MARGIN).to_sqlx())
        .bind((booking.ends_at + TRAVEL_MARGIN).to_sqlx())
        .execute(&mut *self.db)
        .await?;
        let is_inserted = result.rows_affected() == 1;
        if let Some(times) = times.filter(|_| is_inserted) {
            self.insert_entry(shift_id, booking.venue_index, &times)
                .await?;
        }
        Ok(is_inserted)
    }

    async fn insert_entry(
        &mut self,
        shift_id: Uuid,
        venue_index: usize,
        times: &EntryTimes,
    ) -> sqlx::Result<()> {
        let venue = &VENUES[venue_index];
        let (lat, lng) = venue.coordinates.unzip();
        let is_approved =
            self.now.duration_since(times.ends_at) > SignedDuration::from_hours(8 * 24);
        sqlx::query(
            "INSERT INTO time_entries (
                 id, organization_id, shift_id, member_id, check_in_at, check_in_lat, check_in_lng,
                 check_in_accuracy_m, check_in_distance_m, radius_m, check_out_at,
                 check_out_distance_m, flags, approved, accounting_date, hourly_rate_minor)
             SELECT $1, organization_id, id, member_id, $3, $4, $5, 12, $6, $7, $8, $9, $10, $11,
                    find_accounting_date(organization_id, $12), get_hourly_rate(member_id, $3)
             FROM shifts WHERE id = $2",
        )
        .bind(Uuid::now_v7())
        .bind(shift_id)
        .bind(times.check_in_at.to_sqlx())
        .bind(lat)
        .bind(lng)
        .bind(self.rng.random_range(8.0..70.0))
        .bind(venue.radius_m)
        .bind(times.check_out_at.map(ToSqlx::to_sqlx))
        .bind(times.check_out_at.map(|_| self.rng.random_range(8.0..70.0)))
        .bind(compute_flags(times, &[]))
        .bind(is_approved)
        .bind(get_local_date(times.check_in_at, &self.time_zone).to_sqlx())
        .execute(&mut *self.db)
        .await?;
        Ok(())
    }
}
