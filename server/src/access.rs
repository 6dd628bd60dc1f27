//! Extractors that authenticate a request and prove the caller's role.
//!
//! Each one passes on the connection that it used. A handler runs its queries on that connection
//! and never acquires a second one, which could deadlock an exhausted pool.

use axum::{extract::FromRequestParts, http::request::Parts};
use jiff::{Timestamp, tz::TimeZone};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    billing,
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    http::get_bearer_token,
    request_connection::RequestConnection,
    state::AppState,
    time_zones::get_time_zone,
};

const ORGANIZATION_HEADER: &str = "X-Organization-Id";

/// A signed-in user, with or without a membership.
pub struct User {
    pub id: Uuid,
    pub session_id: Uuid,
    /// The time at which the request was authenticated.
    pub now: Timestamp,
}

/// An active member of the selected organization.
#[derive(Clone, Debug)]
pub struct Caller {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub organization_id: Uuid,
    pub member_id: Uuid,
    pub role: Role,
    /// The organization's zone.
    pub time_zone: TimeZone,
    /// The time at which the request was authenticated.
    pub now: Timestamp,
    location_ids: Option<Vec<Uuid>>,
    is_trial_expired: bool,
}

impl Caller {
    /// Loads the membership of a session. `organization_id` is optional for a user with one.
    pub async fn load(
        db: &mut PgConnection,
        session_id: Uuid,
        organization_id: Option<Uuid>,
        now: Timestamp,
    ) -> ApiResult<Self> {
        let mut rows = sqlx::query_file!(
            "src/auth/load_caller.sql",
            session_id,
            now.to_sqlx(),
            organization_id,
        )
        .fetch_all(&mut *db)
        .await?;

        if rows.len() > 1 {
            let reason = "is required for a user with several memberships";
            return Err(ApiError::validation(ORGANIZATION_HEADER, reason));
        }
        let Some(row) = rows.pop() else {
            load_user(db, session_id, now).await?;
            let message = "the user has no active membership in the organization";
            return Err(
                ApiError::new(ErrorCode::Forbidden, message).with_detail("reason", "no_membership")
            );
        };
        Ok(Self {
            user_id: row.user_id,
            session_id,
            organization_id: row.organization_id,
            member_id: row.id,
            role: row.role,
            time_zone: get_time_zone(&row.timezone)?,
            now,
            location_ids: row.location_ids,
            is_trial_expired: billing::is_trial_expired(row.plan, row.trial_ends_at.to_jiff(), now),
        })
    }

    /// Returns the locations that the caller manages: `None` for all, and none for crew. In SQL,
    /// write `($1::uuid[] IS NULL OR location_id = ANY($1))`.
    pub fn get_location_scope(&self) -> Option<&[Uuid]> {
        match self.role {
            Role::Crew => Some(&[]),
            Role::Lead => self.location_ids.as_deref(),
            Role::Owner => None,
        }
    }

    pub fn manages_location(&self, location_id: Uuid) -> bool {
        self.get_location_scope()
            .is_none_or(|scope| scope.contains(&location_id))
    }

    pub fn require_role(&self, role: Role) -> ApiResult<()> {
        if self.role >= role {
            return Ok(());
        }
        let message = format!("the operation requires role {role:?}, got {:?}", self.role);
        Err(ApiError::new(ErrorCode::Forbidden, message.to_lowercase()))
    }

    /// Refuses an owner's write after the trial. Leads and crew are unaffected.
    pub fn require_write_access(&self) -> ApiResult<()> {
        if self.role == Role::Owner && self.is_trial_expired {
            let message = "the trial has ended, so owners have read-only access";
            return Err(ApiError::new(ErrorCode::TrialExpired, message));
        }
        Ok(())
    }
}

/// Any signed-in user.
pub struct UserAccess(pub User, pub RequestConnection);

/// Any active member, also for an owner's write after the trial.
pub struct TrialExemptAccess(pub Caller, pub RequestConnection);

/// Any active member.
pub struct CrewAccess(pub Caller, pub RequestConnection);

/// A lead or an owner.
pub struct LeadAccess(pub Caller, pub RequestConnection);

pub struct OwnerAccess(pub Caller, pub RequestConnection);

impl FromRequestParts<AppState> for UserAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let now = state.now();
        let session_id = state
            .keys
            .decode_token(get_bearer_token(&parts.headers)?, now)?;
        let mut db = RequestConnection::acquire(state).await?;
        Ok(Self(load_user(&mut db, session_id, now).await?, db))
    }
}

impl FromRequestParts<AppState> for TrialExemptAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let now = state.now();
        let session_id = state
            .keys
            .decode_token(get_bearer_token(&parts.headers)?, now)?;
        let organization_id = parts
            .headers
            .get(ORGANIZATION_HEADER)
            .map(|value| Uuid::try_parse_ascii(value.as_bytes()))
            .transpose()
            .map_err(|_| ApiError::validation(ORGANIZATION_HEADER, "must be a UUID"))?;
        let mut db = RequestConnection::acquire(state).await?;
        Ok(Self(
            Caller::load(&mut db, session_id, organization_id, now).await?,
            db,
        ))
    }
}

macro_rules! implement_role_extractor {
    ($extractor:ident, $role:expr) => {
        impl FromRequestParts<AppState> for $extractor {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                let TrialExemptAccess(caller, db) =
                    TrialExemptAccess::from_request_parts(parts, state).await?;
                caller.require_role($role)?;
                if !parts.method.is_safe() {
                    caller.require_write_access()?;
                }
                Ok(Self(caller, db))
            }
        }
    };
}

implement_role_extractor!(CrewAccess, Role::Crew);
implement_role_extractor!(LeadAccess, Role::Lead);
implement_role_extractor!(OwnerAccess, Role::Owner);

async fn load_user(db: &mut PgConnection, session_id: Uuid, now: Timestamp) -> ApiResult<User> {
    let user_id = sqlx::query_scalar!(
        "SELECT user_id FROM sessions WHERE id = $1 AND expires_at > $2",
        session_id,
        now.to_sqlx(),
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "the session has ended"))?;
    Ok(User {
        id: user_id,
        session_id,
        now,
    })
}
