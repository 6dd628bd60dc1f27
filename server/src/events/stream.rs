//! `GET /events`: one client's stream of the changes that it may see.

use std::time::Duration;

use async_stream::stream;
use axum::{
    extract::State,
    response::{
        IntoResponse,
        sse::{self, KeepAlive, Sse},
    },
};
use futures_util::StreamExt;
use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use tokio::time::{sleep, timeout};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    Change, Topic,
    broker::{Signal, Subscription},
};
use crate::{
    access::{Caller, CrewAccess},
    enums::Role,
    error::{ApiResult, ErrorCode},
    state::AppState,
};

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(15);
const EXPIRY_CHECK_INTERVAL: Duration = Duration::from_secs(60);
const RETRY_DELAY: Duration = Duration::from_secs(1);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(stream_events))
}

/// The `data` of an event.
#[derive(Serialize, ToSchema)]
struct LiveEvent {
    /// What changed. Null asks the client to refetch everything.
    #[schema(required)]
    topic: Option<Topic>,
}

/// Streams server-sent events until the caller loses access or the server shuts down.
#[utoipa::path(get, path = "/events", responses((status = OK, body = LiveEvent, content_type = "text/event-stream")))]
async fn stream_events(
    State(state): State<AppState>,
    CrewAccess(caller, mut db): CrewAccess,
) -> ApiResult<impl IntoResponse> {
    let subscription = state
        .broker
        .subscribe(caller.organization_id, caller.user_id);
    // Loaded after subscribing, because access can have changed since the extractor read it.
    let authorization = Authorization::load(&mut db, &caller, state.now()).await?;
    let shutdown = state.shutdown.clone().cancelled_owned();
    let mut subscriber = Subscriber {
        state,
        subscription,
        authorization,
    };

    let events = stream! {
        // Some clients report an open stream only at its first bytes.
        yield Ok(sse::Event::default().comment("open"));
        while let Ok(event) = subscriber.receive_event().await {
            yield sse::Event::default().json_data(event);
        }
    };
    let keep_alive = KeepAlive::new().interval(KEEP_ALIVE_INTERVAL);
    let body = Sse::new(events.take_until(shutdown)).keep_alive(keep_alive);
    // nginx would otherwise hold events back until its buffer is full.
    Ok(([("x-accel-buffering", "no")], body))
}

struct Authorization {
    caller: Caller,
    expires_at: Timestamp,
}

impl Authorization {
    async fn load(db: &mut PgConnection, previous: &Caller, now: Timestamp) -> ApiResult<Self> {
        let caller =
            Caller::load(db, previous.session_id, Some(previous.organization_id), now).await?;
        let expires_at = sqlx::query_scalar!(
            "SELECT expires_at FROM sessions WHERE id = $1",
            caller.session_id
        )
        .fetch_optional(db)
        .await?
        .map_or(now, Into::into);
        Ok(Self { caller, expires_at })
    }
}

struct Subscriber {
    state: AppState,
    subscription: Subscription,
    authorization: Authorization,
}

impl Subscriber {
    /// Waits for the next event that the caller may see. Fails when their access has ended.
    async fn receive_event(&mut self) -> ApiResult<LiveEvent> {
        loop {
            let signal = timeout(EXPIRY_CHECK_INTERVAL, self.subscription.receive_signal()).await;
            if self.state.now() >= self.authorization.expires_at {
                Box::pin(self.renew_authorization()).await?;
            }
            match signal {
                Ok(Signal::AccessChange | Signal::Gap) => {
                    Box::pin(self.renew_authorization()).await?;
                    return Ok(LiveEvent { topic: None });
                }
                Ok(Signal::Change(change)) if is_visible(&change, &self.authorization.caller) => {
                    return Ok(LiveEvent {
                        topic: Some(change.topic),
                    });
                }
                Ok(Signal::Change(_)) | Err(_) => {}
            }
        }
    }

    /// Callers box this future. Inline, its size would stay allocated for every idle stream.
    /// Retries while the database is unavailable, so that its restart ends no stream.
    async fn renew_authorization(&mut self) -> ApiResult<()> {
        loop {
            match self.reload_authorization().await {
                Err(error) if error.code == ErrorCode::ServiceUnavailable => {
                    sleep(RETRY_DELAY).await
                }
                result => return result,
            }
        }
    }

    async fn reload_authorization(&mut self) -> ApiResult<()> {
        let mut db = self.state.pool.acquire().await?;
        self.authorization =
            Authorization::load(&mut db, &self.authorization.caller, self.state.now()).await?;
        Ok(())
    }
}

fn is_visible(change: &Change, caller: &Caller) -> bool {
    if change.member_id == Some(caller.member_id) {
        return true;
    }
    match (change.topic, change.location_id, change.member_id) {
        (Topic::Notifications, ..) => false,
        (Topic::Staffing | Topic::Imports, ..) => caller.role == Role::Owner,
        (_, Some(location_id), _) => caller.manages_location(location_id),
        (_, None, Some(_)) => caller.role >= Role::Lead,
        (_, None, None) => true,
    }
}
