use axum::http::StatusCode;
use jiff::ToSpan;
use jiff_sqlx::{Date, Timestamp, ToSqlx};
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{CrewAccess, OwnerAccess, TrialExemptAccess, UserAccess},
    billing::TRIAL_DURATION,
    enums::{PaySchedule, Role},
    error::ApiResult,
    events::{Change, Topic, publish_access_change, publish_change},
    http::Json,
    members::split_name,
    pay_periods::{self, Schedule},
    reference_data::CurrencyCode,
    state::AppState,
    time_zones::{TimeZoneName, get_local_date, get_time_zone},
    values::{BoundedDate, MarginMinutes, Name, OvertimeThresholdMinutes, Weekday},
};

const DEFAULT_OWNER_NAME: &str = "Owner";

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_organization))
        .routes(routes!(
            get_organization,
            update_organization,
            delete_organization
        ))
        .routes(routes!(get_setup_progress))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Organization {
    pub id: Uuid,
    pub name: String,
    pub timezone: String,
    pub currency: String,
    pub trial_ends_at: Timestamp,
    pub pay_period: PaySchedule,
    pub pay_period_anchor: Date,
    pub overtime_threshold_minutes: i32,
    /// ISO 8601 weekday: 1 is Monday.
    pub workweek_start_day: i16,
    pub setup_minutes: i32,
    pub teardown_minutes: i32,
    pub created_at: Timestamp,
}

pub async fn load_organization(db: &mut PgConnection, id: Uuid) -> sqlx::Result<Organization> {
    sqlx::query_as!(
        Organization,
        "SELECT id, name, timezone, currency, trial_ends_at, pay_period, pay_period_anchor,
                overtime_threshold_minutes, workweek_start_day, setup_minutes, teardown_minutes,
                created_at
         FROM organizations WHERE id = $1",
        id,
    )
    .fetch_one(db)
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewOrganization {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    name: Name,
    timezone: TimeZoneName,
    currency: CurrencyCode,
    /// The owner's name.
    display_name: Option<Name>,
}

/// Creates an organization with the caller as its owner, and starts the trial.
#[utoipa::path(post, path = "/organizations", request_body = NewOrganization, responses((status = OK, body = Organization)))]
async fn create_organization(
    UserAccess(user, db): UserAccess,
    Json(request): Json<NewOrganization>,
) -> ApiResult<Json<Organization>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let today = get_local_date(user.now, &get_time_zone(request.timezone.as_str())?);
    let monday = today - today.weekday().to_monday_zero_offset().days();
    let display_name = request
        .display_name
        .as_ref()
        .map_or(DEFAULT_OWNER_NAME, Name::as_str);
    let (first_name, last_name) = split_name(display_name);

    let mut tx = db.begin_schedule_transaction(id).await?;
    let is_repeated = sqlx::query!(
        "SELECT FROM members WHERE organization_id = $1 AND user_id = $2 AND active",
        id,
        user.id
    )
    .fetch_optional(&mut *tx)
    .await?
    .is_some();
    if !is_repeated {
        sqlx::query!(
            "WITH organization AS (
                 INSERT INTO organizations
                     (id, name, timezone, currency, trial_ends_at, pay_period_anchor, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id
             )
             INSERT INTO members
                 (id, organization_id, user_id, display_name, first_name, last_name, role, created_at)
             SELECT $8, id, $9, $10, $11, $12, 'owner', $7 FROM organization",
            id,
            request.name.as_str(),
            request.timezone.as_str(),
            request.currency.as_str(),
            (user.now + TRIAL_DURATION).to_sqlx(),
            monday.to_sqlx(),
            user.now.to_sqlx(),
            Uuid::now_v7(),
            user.id,
            display_name,
            first_name,
            last_name,
        )
        .execute(&mut *tx)
        .await?;
    }
    let organization = load_organization(&mut tx, id).await?;
    tx.commit().await?;
    Ok(Json(organization))
}

#[utoipa::path(get, path = "/organization", responses((status = OK, body = Organization)))]
async fn get_organization(CrewAccess(caller, mut db): CrewAccess) -> ApiResult<Json<Organization>> {
    Ok(Json(
        load_organization(&mut db, caller.organization_id).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrganizationUpdate {
    name: Option<Name>,
    timezone: Option<TimeZoneName>,
    pay_period: Option<PaySchedule>,
    pay_period_anchor: Option<BoundedDate>,
    overtime_threshold_minutes: Option<OvertimeThresholdMinutes>,
    workweek_start_day: Option<Weekday>,
    setup_minutes: Option<MarginMinutes>,
    teardown_minutes: Option<MarginMinutes>,
}

/// A new `payPeriod` or `payPeriodAnchor` replaces the pay periods after the last locked one.
#[utoipa::path(patch, path = "/organization", request_body = OrganizationUpdate, responses((status = OK, body = Organization)))]
async fn update_organization(
    OwnerAccess(caller, mut db): OwnerAccess,
    Json(update): Json<OrganizationUpdate>,
) -> ApiResult<Json<Organization>> {
    let mut tx = db.begin().await?;
    pay_periods::acquire_payroll_lock(&mut tx, caller.organization_id).await?;
    let previous = load_organization(&mut tx, caller.organization_id).await?;
    sqlx::query!(
        "UPDATE organizations SET
             name = coalesce($2, name),
             timezone = coalesce($3, timezone),
             pay_period = coalesce($4, pay_period),
             pay_period_anchor = coalesce($5, pay_period_anchor),
             overtime_threshold_minutes = coalesce($6, overtime_threshold_minutes),
             workweek_start_day = coalesce($7, workweek_start_day),
             setup_minutes = coalesce($8, setup_minutes),
             teardown_minutes = coalesce($9, teardown_minutes)
         WHERE id = $1",
        caller.organization_id,
        update.name.as_deref(),
        update.timezone.as_ref().map(TimeZoneName::as_str),
        update.pay_period,
        update.pay_period_anchor.map(|date| date.to_sqlx()),
        update.overtime_threshold_minutes.as_deref(),
        update.workweek_start_day.as_deref(),
        update.setup_minutes.as_deref(),
        update.teardown_minutes.as_deref(),
    )
    .execute(&mut *tx)
    .await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Organization),
    )
    .await?;
    let organization = load_organization(&mut tx, caller.organization_id).await?;
    if Schedule::from(&organization) != Schedule::from(&previous) {
        pay_periods::apply_schedule_change(&mut tx, &caller).await?;
    }
    tx.commit().await?;
    Ok(Json(organization))
}

/// Deletes the organization and all of its data. Owners only, also after the trial.
#[utoipa::path(delete, path = "/organization", responses((status = NO_CONTENT)))]
async fn delete_organization(
    TrialExemptAccess(caller, db): TrialExemptAccess,
) -> ApiResult<StatusCode> {
    caller.require_role(Role::Owner)?;
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let user_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM members WHERE organization_id = $1 AND user_id IS NOT NULL"#,
        caller.organization_id,
    )
    .fetch_all(&mut *tx)
    .await?;
    sqlx::query!(
        "DELETE FROM organizations WHERE id = $1",
        caller.organization_id
    )
    .execute(&mut *tx)
    .await?;
    publish_access_change(&mut tx, &user_ids).await?;
    tx.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetupProgress {
    has_location: bool,
    has_crew: bool,
    has_booking: bool,
}

/// Returns the state of a new owner's checklist.
#[utoipa::path(get, path = "/organization/setup", responses((status = OK, body = SetupProgress)))]
async fn get_setup_progress(
    OwnerAccess(caller, mut db): OwnerAccess,
) -> ApiResult<Json<SetupProgress>> {
    let progress = sqlx::query_as!(
        SetupProgress,
        r#"SELECT
               EXISTS (SELECT FROM locations WHERE organization_id = $1 AND lat IS NOT NULL) AS "has_location!",
               EXISTS (SELECT FROM members WHERE organization_id = $1 AND id <> $2) AS "has_crew!",
               EXISTS (SELECT FROM bookings WHERE organization_id = $1) AS "has_booking!""#,
        caller.organization_id,
        caller.member_id,
    )
    .fetch_one(&mut *db)
    .await?;
    Ok(Json(progress))
}
