use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Location, load_active_location, publish_location_change};
use crate::{
    access::{Caller, OwnerAccess},
    error::{ApiError, ApiResult, ErrorCode},
    events::publish_access_change,
    http::{Json, Path},
};

/// Fails with `location_in_use` while a shift there has not ended. A location that a booking or a
/// shift refers to is archived instead of deleted.
#[utoipa::path(delete, path = "/locations/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Location)))]
pub async fn delete_location(
    OwnerAccess(caller, db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Location>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let mut location = load_active_location(&mut tx, &caller, id).await?;
    require_no_future_shifts(&mut tx, &caller, id).await?;

    location.archived = archive_if_referenced(&mut tx, id).await?;
    if !location.archived {
        sqlx::query!("DELETE FROM locations WHERE id = $1", id)
            .execute(&mut *tx)
            .await?;
        remove_from_lead_scopes(&mut tx, &caller, id).await?;
    }
    publish_location_change(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(location))
}

async fn require_no_future_shifts(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<()> {
    let shift_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM shifts
           WHERE location_id = $1 AND ends_at > $2 AND status NOT IN ('cancelled', 'done')"#,
        id,
        caller.now.to_sqlx(),
    )
    .fetch_one(db)
    .await?;
    if shift_count > 0 {
        let message = format!("location {id} has {shift_count} shifts that have not ended");
        return Err(
            ApiError::new(ErrorCode::LocationInUse, message).with_detail("shiftCount", shift_count)
        );
    }
    Ok(())
}

/// An archived location stays in leads' scopes, so that they can still review its timesheets.
async fn archive_if_referenced(db: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE locations SET archived = true
         WHERE id = $1 AND (EXISTS (SELECT FROM bookings WHERE location_id = $1)
                            OR EXISTS (SELECT FROM shifts WHERE location_id = $1))",
        id,
    )
    .execute(db)
    .await?;
    Ok(result.rows_affected() > 0)
}

async fn remove_from_lead_scopes(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> sqlx::Result<()> {
    let user_ids = sqlx::query_scalar!(
        "UPDATE members SET location_ids = array_remove(location_ids, $2)
         WHERE organization_id = $1 AND $2 = ANY(location_ids)
         RETURNING user_id",
        caller.organization_id,
        id,
    )
    .fetch_all(&mut *db)
    .await?;
    let user_ids: Vec<Uuid> = user_ids.into_iter().flatten().collect();
    publish_access_change(db, &user_ids).await
}
