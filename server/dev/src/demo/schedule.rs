//! Weekend-heavy bookings from the first date to the end of next month.

use jiff::{
    SignedDuration, ToSpan,
    civil::{Date, Weekday},
};
use rand::{
    Rng,
    rngs::StdRng,
    seq::{IndexedRandom, SliceRandom},
};
use uuid::Uuid;

use super::{
    catalog::*,
    company::get_first_date,
    writer::{Attendance, Booking, Writer},
};

/// Later bookings are left to auto-staff.
const STAFFED_HORIZON: SignedDuration = SignedDuration::from_hours(16 * 24);
/// The hours around the start time belong to the live events.
const LIVE_MARGIN: SignedDuration = SignedDuration::from_hours(1);

pub async fn insert_schedule(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    let last_date = (writer.today + 1.month()).last_of_month();
    let draft_date = (writer.today + 3.days()).nth_weekday(1, Weekday::Saturday)?;
    for date in get_first_date(writer.today)?
        .series(1.day())
        .take_while(|date| *date <= last_date)
    {
        for index in 0..choose_booking_count(date, &mut writer.rng) {
            let mut booking = generate_booking(writer, date, index)?;
            if booking.starts_at < writer.now + LIVE_MARGIN
                && booking.ends_at > writer.now - LIVE_MARGIN
            {
                continue;
            }
            let is_at_draft = date == draft_date && index == 1;
            if is_at_draft {
                booking.venue_index = DRAFT_VENUE_INDEX;
            }
            writer.insert_booking(&booking).await?;
            if !is_at_draft && booking.starts_at < writer.now + STAFFED_HORIZON {
                assign_crew(writer, &booking, date).await?;
            }
        }
    }
    Ok(())
}

fn choose_booking_count(date: Date, rng: &mut StdRng) -> usize {
    match date.weekday() {
        Weekday::Monday => 0,
        Weekday::Tuesday | Weekday::Wednesday => rng.random_range(0..=1),
        Weekday::Thursday => 1,
        Weekday::Friday | Weekday::Sunday => rng.random_range(1..=2),
        Weekday::Saturday => rng.random_range(3..=5),
    }
}

fn generate_booking(writer: &mut Writer<'_>, date: Date, index: usize) -> anyhow::Result<Booking> {
    let rng = &mut writer.rng;
    let (client_name, start_hour) = match date.weekday() {
        Weekday::Saturday => (
            choose_name(&FAMILY_NAMES, &FAMILY_EVENTS, rng),
            rng.random_range(13..=19),
        ),
        Weekday::Sunday => (
            choose_name(&FAMILY_NAMES, &FAMILY_EVENTS, rng),
            rng.random_range(10..=13),
        ),
        _ => (
            choose_name(&COMPANY_NAMES, &COMPANY_EVENTS, rng),
            rng.random_range(17..=18),
        ),
    };
    let hour_count: i64 = rng.random_range(3..=5);
    let crew_needed = rng.random_range(1..=3);
    let starts_at = writer
        .time_zone
        .to_timestamp(date.at(start_hour, 0, 0, 0))?;
    Ok(Booking {
        id: Uuid::now_v7(),
        client_name,
        venue_index: (date.day() as usize + index) % PINNED_VENUE_COUNT,
        starts_at,
        ends_at: starts_at + SignedDuration::from_hours(hour_count),
        price_minor: (hour_count * i64::from(crew_needed) * 8 + rng.random_range(25..=60)) * 1000,
        crew_needed,
        crew_notes: CREW_NOTES.choose(rng).unwrap_or(&""),
    })
}

fn choose_name(clients: &[&str], events: &[&str], rng: &mut StdRng) -> String {
    let client = clients[rng.random_range(0..clients.len())];
    format!("{client} {}", events[rng.random_range(0..events.len())])
}

async fn assign_crew(writer: &mut Writer<'_>, booking: &Booking, date: Date) -> anyhow::Result<()> {
    let weekday = i16::from(date.weekday().to_monday_one_offset());
    let mut person_indexes: Vec<usize> = (0..PEOPLE.len())
        .filter(|&index| {
            PEOPLE[index]
                .availability
                .iter()
                .any(|range| range.0 == weekday)
        })
        .collect();
    person_indexes.shuffle(&mut writer.rng);
    // The crew login works more often, so that its screens are full.
    if writer.rng.random_bool(0.25) {
        person_indexes.sort_by_key(|&index| index != CREW_INDEX);
    }

    let leaves_seat_open = booking.starts_at > writer.now && writer.rng.random_bool(0.15);
    let mut open_seat_count = booking.crew_needed - i32::from(leaves_seat_open);
    for index in person_indexes {
        if open_seat_count == 0 {
            break;
        }
        let attendance = choose_attendance(
            &PEOPLE[index],
            booking.starts_at > writer.now,
            &mut writer.rng,
        );
        open_seat_count -= i32::from(writer.insert_shift(booking, index, attendance).await?);
    }
    Ok(())
}

fn choose_attendance(person: &Person, is_upcoming: bool, rng: &mut StdRng) -> Attendance {
    if is_upcoming {
        return if rng.random_bool(0.7) {
            Attendance::Confirmed
        } else {
            Attendance::Unconfirmed
        };
    }
    if rng.random_ratio(person.late_percent, 500) {
        return Attendance::Unconfirmed;
    }
    let is_late = rng.random_ratio(person.late_percent, 100);
    let arrival_offset = if is_late {
        rng.random_range(12..=28)
    } else {
        rng.random_range(-8..=4)
    };
    let departure_offset = match rng.random_range(0..20) {
        0 => rng.random_range(-40..=-20),
        1 | 2 => rng.random_range(20..=30),
        _ => rng.random_range(-3..=7),
    };
    Attendance::Present {
        arrival_offset,
        departure_offset: Some(departure_offset),
    }
}
