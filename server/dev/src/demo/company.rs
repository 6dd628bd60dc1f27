//! The organization with its venues and people.

use crewpin_server::{auth::insert_identifier, billing::TRIAL_DURATION, members::split_name};
use jiff::{
    ToSpan,
    civil::{Date, Time, Weekday},
};
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::{
    catalog::{CREW_INDEX, ORGANIZATION_NAME, PEOPLE, Person, TIME_ZONE, VENUES},
    writer::{ORGANIZATION_ID, Writer, get_location_id, get_member_id},
};

/// The Monday on which the history and the first pay period start.
pub fn get_first_date(today: Date) -> anyhow::Result<Date> {
    Ok(today.tomorrow()?.nth_weekday(-14, Weekday::Monday)?)
}

pub async fn insert_company(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    let first_date = get_first_date(writer.today)?;
    sqlx::query(
        "INSERT INTO organizations (id, name, timezone, currency, trial_ends_at, pay_period_anchor, created_at)
         VALUES ($1, $2, $3, 'USD', $4, $5, $6)",
    )
    .bind(ORGANIZATION_ID)
    .bind(ORGANIZATION_NAME)
    .bind(TIME_ZONE)
    .bind((writer.now + TRIAL_DURATION).to_sqlx())
    .bind(first_date.to_sqlx())
    .bind(writer.time_zone.to_timestamp(first_date.at(9, 0, 0, 0))?.to_sqlx())
    .execute(&mut *writer.db)
    .await?;

    insert_venues(writer).await?;
    for (index, person) in PEOPLE.iter().enumerate() {
        insert_person(writer, index, person).await?;
    }
    insert_days_off(writer).await?;
    insert_invite(writer).await
}

async fn insert_venues(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    for (index, venue) in VENUES.iter().enumerate() {
        let (lat, lng) = venue.coordinates.unzip();
        sqlx::query(
            "INSERT INTO locations (id, organization_id, name, address, lat, lng, radius_m, timezone)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        )
        .bind(get_location_id(index))
        .bind(ORGANIZATION_ID)
        .bind(venue.name)
        .bind(venue.address)
        .bind(lat)
        .bind(lng)
        .bind(venue.radius_m)
        .bind(TIME_ZONE)
        .execute(&mut *writer.db)
        .await?;
    }
    Ok(())
}

async fn insert_person(
    writer: &mut Writer<'_>,
    index: usize,
    person: &Person,
) -> anyhow::Result<()> {
    let (user_id, member_id) = (Uuid::now_v7(), get_member_id(index));
    let (first_name, last_name) = split_name(person.name);
    sqlx::query(
        "WITH new_user AS (INSERT INTO users (id, created_at) VALUES ($1, $2)),
              new_rate AS (INSERT INTO member_rates (member_id, hourly_rate_minor) VALUES ($3, $4))
         INSERT INTO members (id, organization_id, user_id, display_name, first_name, last_name, role, created_at)
         VALUES ($3, $5, $1, $6, $7, $8, $9, $2)",
    )
    .bind(user_id)
    .bind(writer.now.to_sqlx())
    .bind(member_id)
    .bind(person.hourly_rate_minor)
    .bind(ORGANIZATION_ID)
    .bind(person.name)
    .bind(first_name)
    .bind(last_name)
    .bind(person.role)
    .execute(&mut *writer.db)
    .await?;

    for identifier in [
        person.email.to_owned(),
        format!("+121255501{:02}", 10 + index),
    ] {
        let identifier = identifier.try_into().map_err(anyhow::Error::msg)?;
        insert_identifier(writer.db, user_id, &identifier, writer.now).await?;
    }
    for &(weekday, start_hour, end_hour) in person.availability {
        sqlx::query(
            "INSERT INTO availability_rules (id, member_id, weekday, start_time, end_time, available)
             VALUES ($1, $2, $3, $4, $5, true)",
        )
        .bind(Uuid::now_v7())
        .bind(member_id)
        .bind(weekday)
        .bind(Time::new(start_hour, 0, 0, 0)?.to_sqlx())
        .bind(Time::new(end_hour, 0, 0, 0)?.to_sqlx())
        .execute(&mut *writer.db)
        .await?;
    }
    Ok(())
}

async fn insert_days_off(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    let dates: Vec<_> = [28, 51, 52, 53, 54]
        .map(|offset| (writer.today + offset.days()).to_sqlx())
        .into();
    sqlx::query(
        "INSERT INTO availability_rules (id, member_id, date, start_time, end_time, available)
         SELECT gen_random_uuid(), $1, unnest($2), '00:00', '00:00', false",
    )
    .bind(get_member_id(CREW_INDEX))
    .bind(dates)
    .execute(&mut *writer.db)
    .await?;
    Ok(())
}

async fn insert_invite(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    sqlx::query(
        "WITH new_rate AS (INSERT INTO member_rates (member_id, hourly_rate_minor) VALUES ($1, 2200))
         INSERT INTO members (id, organization_id, invite_identifier, display_name, first_name, last_name, role, created_at)
         VALUES ($1, $2, 'wren@example.test', 'Wren Calloway', 'Wren', 'Calloway', 'crew', $3)",
    )
    .bind(get_member_id(PEOPLE.len()))
    .bind(ORGANIZATION_ID)
    .bind(writer.now.to_sqlx())
    .execute(&mut *writer.db)
    .await?;
    Ok(())
}
