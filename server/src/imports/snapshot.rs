//! The stored bookings and locations that a batch names.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    fields::Field,
    input::{RawBatch, RawRecord},
    parsing::parse_name,
};
use crate::{enums::BookingStatus, error::ApiResult, organizations::load_organization};

/// The columns of a booking that an import sets.
#[derive(PartialEq)]
pub struct BookingValues {
    pub client_name: String,
    pub location_id: Uuid,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub price_minor: i64,
    pub crew_needed: i32,
    pub status: BookingStatus,
}

pub struct StoredBooking {
    pub id: Uuid,
    pub external_updated_at: Option<Timestamp>,
    pub values: BookingValues,
}

#[derive(Clone)]
pub struct Location {
    pub id: Uuid,
    pub name: String,
    pub timezone: String,
    /// The location is not stored. It becomes a draft when a written booking uses it.
    pub is_new: bool,
    /// The result of the SQL function `normalize_location_name`.
    key: String,
}

pub struct Snapshot {
    pub currency_code: String,
    pub time_zone_name: String,
    /// By external id.
    pub bookings: HashMap<String, StoredBooking>,
    /// By the name as the batch spells it.
    locations: HashMap<String, Location>,
    archived_locations: HashMap<Uuid, Location>,
}

impl Snapshot {
    pub async fn load(
        db: &mut PgConnection,
        organization_id: Uuid,
        batch: &RawBatch,
    ) -> ApiResult<Self> {
        let list_names = |field| -> Vec<String> {
            let names = batch
                .records
                .iter()
                .filter_map(|raw| parse_name(raw, field).ok());
            names.unique().collect()
        };
        let organization = load_organization(db, organization_id).await?;
        let location_names = list_names(Field::LocationName);
        Ok(Self {
            bookings: load_bookings(db, organization_id, &list_names(Field::ExternalId)).await?,
            locations: resolve_locations(
                db,
                organization_id,
                &location_names,
                &organization.timezone,
            )
            .await?,
            archived_locations: load_locations(db, organization_id, true)
                .await?
                .into_iter()
                .map(|location| (location.id, location))
                .collect(),
            currency_code: organization.currency,
            time_zone_name: organization.timezone,
        })
    }

    /// Returns `None` when the record has no valid location name. A booking stays at its archived
    /// location while the name is the same, so that an export of past bookings creates no draft.
    pub fn find_location(&self, raw: &RawRecord) -> Option<&Location> {
        let location = self.locations.get(raw.get_value(Field::LocationName)?)?;
        let archived_location = raw
            .get_value(Field::ExternalId)
            .and_then(|external_id| self.bookings.get(external_id))
            .and_then(|stored| self.archived_locations.get(&stored.values.location_id))
            .filter(|archived_location| archived_location.key == location.key);
        Some(archived_location.unwrap_or(location))
    }
}

async fn load_bookings(
    db: &mut PgConnection,
    organization_id: Uuid,
    external_ids: &[String],
) -> ApiResult<HashMap<String, StoredBooking>> {
    let rows = sqlx::query!(
        r#"SELECT id, external_id AS "external_id!", external_updated_at, client_name, location_id,
                  starts_at, ends_at, price_minor, crew_needed, status
           FROM bookings WHERE organization_id = $1 AND external_id = ANY($2)"#,
        organization_id,
        external_ids,
    )
    .fetch_all(db)
    .await?;
    let bookings = rows.into_iter().map(|row| {
        let booking = StoredBooking {
            id: row.id,
            external_updated_at: row.external_updated_at.map(|timestamp| timestamp.to_jiff()),
            values: BookingValues {
                client_name: row.client_name,
                location_id: row.location_id,
                starts_at: row.starts_at.to_jiff(),
                ends_at: row.ends_at.to_jiff(),
                price_minor: row.price_minor,
                crew_needed: row.crew_needed,
                status: row.status,
            },
        };
        (row.external_id, booking)
    });
    Ok(bookings.collect())
}

async fn load_locations(
    db: &mut PgConnection,
    organization_id: Uuid,
    archived: bool,
) -> sqlx::Result<Vec<Location>> {
    sqlx::query_as!(
        Location,
        r#"SELECT id, name, timezone, false AS "is_new!", normalize_location_name(name) AS "key!"
           FROM locations WHERE organization_id = $1 AND archived = $2"#,
        organization_id,
        archived,
    )
    .fetch_all(db)
    .await
}

/// All spellings of an unknown name resolve to one new location, which takes the first spelling.
///
/// Names are matched here, because without statistics PostgreSQL joins them in quadratic time.
async fn resolve_locations(
    db: &mut PgConnection,
    organization_id: Uuid,
    names: &[String],
    default_time_zone_name: &str,
) -> ApiResult<HashMap<String, Location>> {
    let keys = sqlx::query_scalar!(
        r#"SELECT normalize_location_name(name) AS "key!"
           FROM unnest($1::text[]) WITH ORDINALITY AS requested (name, position)
           ORDER BY position"#,
        names,
    )
    .fetch_all(&mut *db)
    .await?;
    let mut locations_by_key: HashMap<String, Location> =
        load_locations(db, organization_id, false)
            .await?
            .into_iter()
            .map(|location| (location.key.clone(), location))
            .collect();

    let locations = names.iter().zip(keys).map(|(name, key)| {
        let location = locations_by_key
            .entry(key.clone())
            .or_insert_with(|| Location {
                id: Uuid::now_v7(),
                name: name.clone(),
                timezone: default_time_zone_name.to_owned(),
                is_new: true,
                key,
            });
        (name.clone(), location.clone())
    });
    Ok(locations.collect())
}
