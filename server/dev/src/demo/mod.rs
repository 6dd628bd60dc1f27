//! The demo company: three months of history, next month's bookings, and events under way.

mod catalog;
mod company;
mod incidents;
mod live_events;
mod schedule;
mod writer;

use crewpin_server::{billing::TRIAL_DURATION, database::acquire_advisory_lock, enums::Role};
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgPool;

use self::{
    catalog::{LOGIN_INDEXES, PEOPLE},
    writer::{ORGANIZATION_ID, Writer},
};

#[derive(Serialize)]
pub struct Login {
    role: Role,
    name: &'static str,
    identifier: &'static str,
}

pub fn list_logins() -> Vec<Login> {
    let people = LOGIN_INDEXES.iter().map(|&index| &PEOPLE[index]);
    people
        .map(|person| Login {
            role: person.role,
            name: person.name,
            identifier: person.email,
        })
        .collect()
}

/// Seeds the company once. Every call renews its trial and ensures that events are under way.
pub async fn seed_demo_data(pool: &PgPool, now: Timestamp) -> anyhow::Result<()> {
    let mut tx = pool.begin().await?;
    acquire_advisory_lock(&mut tx, "demo data").await?;
    let renewal = sqlx::query("UPDATE organizations SET trial_ends_at = $2 WHERE id = $1")
        .bind(ORGANIZATION_ID)
        .bind((now + TRIAL_DURATION).to_sqlx())
        .execute(&mut *tx)
        .await?;

    let mut writer = Writer::new(&mut tx, now)?;
    if renewal.rows_affected() == 0 {
        company::insert_company(&mut writer).await?;
        live_events::insert_live_events(&mut writer).await?;
        schedule::insert_schedule(&mut writer).await?;
        incidents::insert_incidents(&mut writer).await?;
    } else if !live_events::is_crew_login_on_shift(&mut writer).await? {
        live_events::insert_live_events(&mut writer).await?;
    }
    Ok(tx.commit().await?)
}
