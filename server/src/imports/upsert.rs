//! Writes a plan, with a fixed number of statements.

use itertools::Itertools;
use jiff_sqlx::{Timestamp, ToSqlx};
use sqlx::PgConnection;

use super::{
    Import,
    plan::{BookingWrite, Plan},
    result::ImportedLocation,
};
use crate::{
    assignments::apply_booking_changes,
    enums::BookingStatus,
    error::ApiResult,
    events::{Change, Topic, publish_change},
};

/// The caller has held the schedule lock since before it loaded the plan's snapshot.
pub async fn write_plan(db: &mut PgConnection, import: Import, plan: &Plan) -> ApiResult<()> {
    if !plan.result.new_locations.is_empty() {
        insert_drafts(db, import, &plan.result.new_locations).await?;
        publish_change(db, Change::new(import.organization_id, Topic::Locations)).await?;
    }
    if !plan.writes.is_empty() {
        upsert_bookings(db, import, &plan.writes).await?;
        publish_change(db, Change::new(import.organization_id, Topic::Bookings)).await?;
    }
    if !plan.changes.is_empty() {
        apply_booking_changes(db, import.organization_id, &plan.changes, import.now).await?;
    }
    Ok(())
}

async fn insert_drafts(
    db: &mut PgConnection,
    import: Import,
    locations: &[ImportedLocation],
) -> sqlx::Result<()> {
    let (ids, names): (Vec<_>, Vec<_>) = locations
        .iter()
        .map(|location| (location.id, location.name.as_str()))
        .collect();
    sqlx::query!(
        "INSERT INTO locations (organization_id, timezone, id, name)
         SELECT organizations.id, timezone, drafts.*
         FROM organizations, unnest($2::uuid[], $3::text[]) AS drafts WHERE organizations.id = $1",
        import.organization_id,
        &ids,
        &names as &[&str],
    )
    .execute(db)
    .await?;
    Ok(())
}

async fn upsert_bookings(
    db: &mut PgConnection,
    import: Import,
    writes: &[BookingWrite],
) -> sqlx::Result<()> {
    let values = || writes.iter().map(|write| &write.values);
    let updated_ats = writes
        .iter()
        .map(|write| write.external_updated_at.map(ToSqlx::to_sqlx));
    sqlx::query!(
        "INSERT INTO bookings (organization_id, source, id, external_id, external_updated_at,
                               client_name, location_id, starts_at, ends_at, price_minor,
                               crew_needed, status)
         SELECT $1, $2, * FROM unnest(
             $3::uuid[], $4::text[], $5::timestamptz[], $6::text[], $7::uuid[], $8::timestamptz[],
             $9::timestamptz[], $10::bigint[], $11::integer[], $12::booking_status[]
         )
         ON CONFLICT (organization_id, external_id) DO UPDATE SET
             external_updated_at = excluded.external_updated_at,
             client_name = excluded.client_name,
             location_id = excluded.location_id,
             starts_at = excluded.starts_at,
             ends_at = excluded.ends_at,
             price_minor = excluded.price_minor,
             crew_needed = excluded.crew_needed,
             status = excluded.status",
        import.organization_id,
        import.source,
        &writes.iter().map(|write| write.id).collect_vec(),
        writes.iter().map(|write| &*write.external_id).collect_vec() as Vec<&str>,
        updated_ats.collect_vec() as Vec<Option<Timestamp>>,
        values().map(|values| &*values.client_name).collect_vec() as Vec<&str>,
        &values().map(|values| values.location_id).collect_vec(),
        &values()
            .map(|values| values.starts_at.to_sqlx())
            .collect_vec(),
        &values()
            .map(|values| values.ends_at.to_sqlx())
            .collect_vec(),
        &values().map(|values| values.price_minor).collect_vec(),
        &values().map(|values| values.crew_needed).collect_vec(),
        values().map(|values| values.status).collect_vec() as Vec<BookingStatus>,
    )
    .execute(db)
    .await?;
    Ok(())
}
