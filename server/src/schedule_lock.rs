//! The schedule lock serializes an organization's writes to members, bookings and assignments.
//! Concurrent writers under an exclusion constraint would otherwise deadlock. Check-in and
//! check-out do not take it.
//!
//! An advisory lock excludes the writers of other instances. The writers of this instance first
//! wait for a mutex, without a connection, so that they cannot exhaust the pool.

use std::{
    collections::HashMap,
    ops::{Deref, DerefMut},
    sync::{Arc, Weak},
    time::Duration,
};

use itertools::Itertools;
use sqlx::{PgConnection, PgPool, Postgres, Transaction};
use tokio::{
    sync::{Mutex, OwnedMutexGuard},
    time::timeout,
};
use uuid::Uuid;

use crate::{
    database::acquire_advisory_lock,
    error::{ApiError, ApiResult},
};

const MUTEX_TIMEOUT: Duration = Duration::from_secs(20);

pub struct ScheduleLocks {
    pool: PgPool,
    /// By organization id. A mutex lives while a writer holds it or waits for it.
    mutexes: Mutex<HashMap<Uuid, Weak<Mutex<()>>>>,
}

impl ScheduleLocks {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            mutexes: Mutex::default(),
        }
    }

    /// Begins a transaction that holds the lock of each of `organization_ids`. The caller must
    /// hold no pooled connection.
    pub async fn begin_transaction(
        &self,
        organization_ids: &[Uuid],
    ) -> ApiResult<ScheduleTransaction> {
        // The fixed order prevents a deadlock between two writers of several organizations.
        let organization_ids = organization_ids
            .iter()
            .copied()
            .sorted()
            .dedup()
            .collect_vec();
        let mut guards = Vec::new();
        for &id in &organization_ids {
            guards.push(self.lock_mutex(id).await?);
        }
        let mut transaction = self.pool.begin().await?;
        for id in organization_ids {
            acquire_advisory_lock(&mut transaction, &format!("schedule {id}")).await?;
        }
        Ok(ScheduleTransaction {
            transaction,
            _guards: guards,
        })
    }

    async fn lock_mutex(&self, organization_id: Uuid) -> ApiResult<OwnedMutexGuard<()>> {
        let mutex = self.get_or_create_mutex(organization_id).await;
        timeout(MUTEX_TIMEOUT, mutex.lock_owned())
            .await
            .map_err(|error| ApiError::unavailable("the schedule lock", error))
    }

    async fn get_or_create_mutex(&self, organization_id: Uuid) -> Arc<Mutex<()>> {
        let mut mutexes = self.mutexes.lock().await;
        if let Some(mutex) = mutexes.get(&organization_id).and_then(Weak::upgrade) {
            return mutex;
        }
        mutexes.retain(|_, mutex| mutex.strong_count() > 0);
        let mutex = Arc::default();
        mutexes.insert(organization_id, Arc::downgrade(&mutex));
        mutex
    }
}

/// A transaction that holds the schedule lock. Dropping it rolls back.
pub struct ScheduleTransaction {
    transaction: Transaction<'static, Postgres>,
    _guards: Vec<OwnedMutexGuard<()>>,
}

impl ScheduleTransaction {
    pub async fn commit(self) -> sqlx::Result<()> {
        self.transaction.commit().await
    }
}

impl Deref for ScheduleTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for ScheduleTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
