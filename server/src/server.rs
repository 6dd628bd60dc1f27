use std::{io, time::Duration};

use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{events, state::AppState};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Serves `router` until `state.shutdown` is cancelled and the requests in flight have finished.
pub async fn serve(listener: TcpListener, router: Router, state: AppState) -> io::Result<()> {
    events::start_listener(&state).await;
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "failed to set TCP_NODELAY");
        }
    });
    // Given the router itself, axum copies its whole routing table for each connection.
    let server = axum::serve(listener, router.into_make_service())
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = server => result,
        () = deadline => Ok(()),
    }
}

/// Cancels `state.shutdown` on SIGTERM or SIGINT.
pub fn watch_shutdown_signals(state: &AppState) -> io::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}
