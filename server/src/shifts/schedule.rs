use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Shift, load_shift, load_shifts, timing::MAX_SHIFT_DURATION};
use crate::{
    access::CrewAccess,
    error::ApiResult,
    http::{Json, Page, PageParams, Path, Query},
    values::{BoundedTimestamp, DateRangeParams},
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ShiftListParams {
    /// Adds every shift with an open time entry, whatever its date.
    include_open: Option<bool>,
}

/// Lists the caller's own shifts that overlap the range, by start time.
#[utoipa::path(get, path = "/shifts", params(DateRangeParams, ShiftListParams, PageParams), responses((status = OK, body = Page<Shift>)))]
pub async fn list_own_shifts(
    CrewAccess(caller, mut db): CrewAccess,
    Query(range): Query<DateRangeParams>,
    Query(params): Query<ShiftListParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Shift>>> {
    let range = range.validate()?.to_instants(&caller.time_zone)?;
    let (after_start, after_id) = page.decode_cursor::<(BoundedTimestamp, Uuid)>()?.unzip();
    let ids = sqlx::query_file_scalar!(
        "src/shifts/sql/list_own_shift_ids.sql",
        caller.member_id,
        caller.organization_id,
        range.start.to_sqlx(),
        range.end.to_sqlx(),
        (range.start - MAX_SHIFT_DURATION).to_sqlx(),
        params.include_open.unwrap_or(false),
        after_start.map(|starts_at| starts_at.to_sqlx()),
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

/// Crew can read only their own shifts.
#[utoipa::path(get, path = "/shifts/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Shift)))]
pub async fn get_shift(
    CrewAccess(caller, mut db): CrewAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Shift>> {
    Ok(Json(load_shift(&mut db, &caller, id).await?))
}
