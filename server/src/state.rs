use std::{ops::Deref, sync::Arc};

use jiff::Timestamp;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    auth::Keys,
    clock::Clock,
    events::Broker,
    messaging::{Messenger, SendLimits},
    schedule_lock::ScheduleLocks,
};

/// The dependencies that an entry point provides.
pub struct Dependencies {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub messenger: Messenger,
    pub keys: Keys,
    pub send_limits: SendLimits,
}

#[derive(Clone)]
pub struct AppState {
    dependencies: Arc<Dependencies>,
    pub broker: Arc<Broker>,
    pub schedule_locks: Arc<ScheduleLocks>,
    /// Cancelled when the server starts to shut down. Streams and background tasks end on it.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(dependencies: Dependencies) -> Self {
        Self {
            schedule_locks: Arc::new(ScheduleLocks::new(dependencies.pool.clone())),
            dependencies: Arc::new(dependencies),
            broker: Arc::default(),
            shutdown: CancellationToken::new(),
        }
    }

    pub fn now(&self) -> Timestamp {
        self.clock.now()
    }
}

impl Deref for AppState {
    type Target = Dependencies;

    fn deref(&self) -> &Dependencies {
        &self.dependencies
    }
}
