use std::{
    ops::{Deref, DerefMut},
    sync::Arc,
};

use sqlx::{PgConnection, Postgres, pool::PoolConnection};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    schedule_lock::{ScheduleLocks, ScheduleTransaction},
    state::AppState,
};

/// The pooled connection that an access extractor passes to a handler.
pub struct RequestConnection {
    connection: PoolConnection<Postgres>,
    schedule_locks: Arc<ScheduleLocks>,
}

impl RequestConnection {
    pub async fn acquire(state: &AppState) -> sqlx::Result<Self> {
        Ok(Self {
            connection: state.pool.acquire().await?,
            schedule_locks: state.schedule_locks.clone(),
        })
    }

    /// Returns the connection to the pool, and then waits for the organization's schedule lock.
    pub async fn begin_schedule_transaction(
        self,
        organization_id: Uuid,
    ) -> ApiResult<ScheduleTransaction> {
        drop(self.connection);
        self.schedule_locks
            .begin_transaction(&[organization_id])
            .await
    }
}

impl Deref for RequestConnection {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.connection
    }
}

impl DerefMut for RequestConnection {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.connection
    }
}
