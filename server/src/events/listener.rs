//! The instance's one LISTEN connection.

use std::{io, time::Duration};

use sqlx::postgres::{PgListener, PgPoolOptions};
use tokio::time::{interval, sleep, timeout};

use super::CHANNEL;
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const CONNECTION_TIMEOUT: Duration = Duration::from_secs(5);
const HEALTH_CHECK_INTERVAL: Duration = Duration::from_secs(30);

/// Relays notifications to `state.broker` until shutdown. Returns after the first attempt to
/// listen, so that a stream which opens afterwards misses nothing.
pub async fn start_listener(state: &AppState) {
    let first_attempt = connect_listener(state).await;
    let shutdown = state.shutdown.clone();
    tokio::spawn(shutdown.run_until_cancelled_owned(run_listener(state.clone(), first_attempt)));
}

async fn run_listener(state: AppState, mut attempt: sqlx::Result<PgListener>) {
    loop {
        let error = match attempt {
            Ok(listener) => relay_events(&state, listener).await,
            Err(error) => error,
        };
        tracing::warn!(%error, "the event listener has no connection");
        sleep(RECONNECT_DELAY).await;
        attempt = connect_listener(&state).await;
        if attempt.is_ok() {
            state.broker.report_gap();
        }
    }
}

async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    // A pool of its own leaves every connection of the shared pool to requests.
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(CONNECTION_TIMEOUT)
        .connect_lazy_with(state.pool.connect_options().as_ref().clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

/// Returns the error that ended the connection.
async fn relay_events(state: &AppState, mut listener: PgListener) -> sqlx::Error {
    let mut health_checks = interval(HEALTH_CHECK_INTERVAL);
    health_checks.reset();
    loop {
        let result = tokio::select! {
            received = listener.try_recv() => match received {
                Ok(Some(notification)) => {
                    dispatch_payload(state, notification.payload());
                    Ok(())
                }
                Ok(None) => Err(io::Error::from(io::ErrorKind::ConnectionAborted).into()),
                Err(error) => Err(error),
            },
            _ = health_checks.tick() => {
                state.broker.remove_unused_channels();
                check_connection(&mut listener).await
            }
        };
        if let Err(error) = result {
            return error;
        }
    }
}

fn dispatch_payload(state: &AppState, payload: &str) {
    match serde_json::from_str(payload) {
        Ok(event) => state.broker.dispatch_event(event),
        Err(error) => tracing::warn!(%error, "ignored an event with an unknown payload"),
    }
}

/// A connection that only reads cannot tell a silent database from an unreachable one.
async fn check_connection(listener: &mut PgListener) -> sqlx::Result<()> {
    timeout(CONNECTION_TIMEOUT, sqlx::query("SELECT").execute(listener))
        .await
        .map_err(io::Error::from)??;
    Ok(())
}
