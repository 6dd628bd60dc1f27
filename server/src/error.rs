use std::fmt::Display;

use axum::{
    Json,
    http::{HeaderValue, StatusCode, header},
    response::{IntoResponse, Response},
};
use jiff::SignedDuration;
use serde::Serialize;
use serde_json::{Map, Value};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

const RETRY_AFTER_DETAIL: &str = "retryAfterSeconds";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    ValidationFailed,
    SmsUnavailable,
    Unauthenticated,
    InvalidCode,
    TrialExpired,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    PayPeriodLocked,
    PayPeriodHasOpenEntries,
    ShiftOverlap,
    EntryOverlap,
    OpenEntryExists,
    VersionConflict,
    InvalidState,
    LocationInUse,
    LocationNameInUse,
    IdentifierInUse,
    AlreadyMember,
    LastOwner,
    PayloadTooLarge,
    OutsideGeofence,
    LocationTooImprecise,
    LocationNotPinned,
    OutsideCheckInWindow,
    NoteRequired,
    CheckOutAtRequired,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::ValidationFailed | Self::SmsUnavailable => StatusCode::BAD_REQUEST,
            Self::Unauthenticated | Self::InvalidCode => StatusCode::UNAUTHORIZED,
            Self::TrialExpired => StatusCode::PAYMENT_REQUIRED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::PayPeriodLocked
            | Self::PayPeriodHasOpenEntries
            | Self::ShiftOverlap
            | Self::EntryOverlap
            | Self::OpenEntryExists
            | Self::VersionConflict
            | Self::InvalidState
            | Self::LocationInUse
            | Self::LocationNameInUse
            | Self::IdentifierInUse
            | Self::AlreadyMember
            | Self::LastOwner => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::OutsideGeofence
            | Self::LocationTooImprecise
            | Self::LocationNotPinned
            | Self::OutsideCheckInWindow
            | Self::NoteRequired
            | Self::CheckOutAtRequired => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
    #[schema(value_type = HashMap<String, Value>)]
    pub details: Map<String, Value>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            details: Map::new(),
        }
    }

    pub fn with_detail(mut self, name: &str, value: impl Into<Value>) -> Self {
        self.details.insert(name.to_owned(), value.into());
        self
    }

    /// `field` is the name in the request, such as `endsAt`.
    pub fn validation(field: &str, reason: impl Display) -> Self {
        Self::new(ErrorCode::ValidationFailed, format!("{field}: {reason}"))
            .with_detail("field", field)
    }

    pub fn not_found(resource: &str, id: impl Display) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{resource} {id} was not found"),
        )
    }

    pub fn pay_period_locked() -> Self {
        Self::new(ErrorCode::PayPeriodLocked, "Pay period locked.")
    }

    pub fn rate_limited(limit: &str, retry_after: SignedDuration) -> Self {
        let seconds = retry_after.as_secs_f64().ceil().max(1.0) as i64;
        let message = format!("the limit on {limit} was reached; retry after {seconds} s");
        Self::new(ErrorCode::RateLimited, message).with_detail(RETRY_AFTER_DETAIL, seconds)
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn unavailable(dependency: &str, cause: impl Display) -> Self {
        tracing::warn!(dependency, %cause, "dependency unavailable");
        let message = format!("{dependency} is unavailable; retry the request");
        Self::new(ErrorCode::ServiceUnavailable, message)
    }

    fn from_constraint(constraint: &str) -> Option<Self> {
        Some(match constraint {
            "time_entries_period_unlocked" => Self::pay_period_locked(),
            "shifts_no_overlap" => Self::new(
                ErrorCode::ShiftOverlap,
                "the member has an overlapping shift",
            ),
            "time_entries_no_overlap" => Self::new(
                ErrorCode::EntryOverlap,
                "the member has an overlapping time entry",
            ),
            "time_entries_shift_unique" => Self::new(
                ErrorCode::VersionConflict,
                "the shift already has a time entry",
            ),
            "locations_name_unique" => Self::new(
                ErrorCode::LocationNameInUse,
                "another location has this name",
            ),
            "identifiers_unique" => Self::new(
                ErrorCode::IdentifierInUse,
                "identifier belongs to another account",
            ),
            "members_user_unique" | "members_invite_unique" => Self::new(
                ErrorCode::AlreadyMember,
                "identifier already belongs to a member of the organization",
            ),
            "bookings_duration" => {
                Self::validation("endsAt", "must be after startsAt, by at most 14 days")
            }
            "shifts_duration" => {
                Self::validation("endsAt", "must be after startsAt, by at most 15 days")
            }
            "time_entries_order" => Self::validation("checkOutAt", "must not be before checkInAt"),
            _ if constraint.ends_with("_pkey") => Self::validation("id", "is already in use"),
            _ => return None,
        })
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let constraint = error
            .as_database_error()
            .and_then(|error| error.constraint());
        if let Some(violation) = constraint.and_then(Self::from_constraint) {
            violation
        } else if is_transient(&error) {
            Self::unavailable("the database", error)
        } else {
            Self::internal(error)
        }
    }
}

/// Request values are bounded, so date arithmetic on them overflows only through a defect.
impl From<jiff::Error> for ApiError {
    fn from(error: jiff::Error) -> Self {
        Self::internal(error)
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, transaction rollback, insufficient resources, and
    // operator intervention, which includes statement timeouts.
    const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self.details.get(RETRY_AFTER_DETAIL).and_then(Value::as_i64);
        let mut response = (self.code.get_status(), Json(self)).into_response();
        if let Some(seconds) = retry_after {
            response
                .headers_mut()
                .insert(header::RETRY_AFTER, HeaderValue::from(seconds));
        }
        response
    }
}
