use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use crate::{
    access::LeadAccess,
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    shifts::{Shift, load_shifts, timing::MAX_SHIFT_DURATION},
    values::BoundedTimestamp,
};

/// Lists the shifts without a booking that have not ended, in the caller's scope, earliest first.
/// Of the cancelled ones, it lists those that were declined.
#[utoipa::path(get, path = "/shifts/standalone", params(PageParams), responses((status = OK, body = Page<Shift>)))]
pub async fn list_standalone_shifts(
    LeadAccess(caller, mut db): LeadAccess,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Shift>>> {
    let (after_starts_at, after_id) = match page.decode_cursor::<(BoundedTimestamp, Uuid)>()? {
        Some((starts_at, id)) => (*starts_at, id),
        None => (caller.now - MAX_SHIFT_DURATION, Uuid::nil()),
    };
    let ids = sqlx::query_scalar!(
        "SELECT id FROM shifts
         WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
           AND booking_id IS NULL AND (status <> 'cancelled' OR declined_at IS NOT NULL)
           AND ends_at > $3 AND (starts_at, id) > ($4, $5)
         ORDER BY starts_at, id
         LIMIT $6",
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        after_starts_at.to_sqlx(),
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    let shifts = load_shifts(&mut db, &caller, &ids).await?;
    Ok(Json(Page::new(shifts, &page, |shift| {
        (shift.starts_at, shift.id)
    })))
}
