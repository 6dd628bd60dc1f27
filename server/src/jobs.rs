//! Periodic jobs. Each is an idempotent function of the current time.

use sqlx::PgConnection;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::{
    auth, database::acquire_advisory_lock, error::ApiResult, messaging::outbox, notifications,
    shifts, state::AppState,
};

const EVERY_FIVE_MINUTES: &str = "0 */5 * * * *";

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    let job_state = state.clone();
    let job = Job::new_async(EVERY_FIVE_MINUTES, move |_, _| {
        Box::pin(run_and_log_jobs(job_state.clone()))
    })?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    // Catches up on the runs that were due while no instance was up.
    tokio::spawn(run_and_log_jobs(state.clone()));
    tokio::spawn(outbox::run_delivery_loop(state.clone()));
    Ok(scheduler)
}

async fn run_and_log_jobs(state: AppState) {
    match run_jobs(&state).await {
        Ok(()) => tracing::info!("periodic jobs finished"),
        Err(error) => tracing::error!(%error, "a periodic job failed"),
    }
}

/// Runs every job once. A failure does not stop the other jobs, and the first one is returned.
pub async fn run_jobs(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    let results = [
        run_job(state, "no-shows", async |db| {
            shifts::jobs::mark_no_shows(db, now).await
        })
        .await,
        run_job(state, "missing check-outs", async |db| {
            shifts::jobs::flag_missing_checkouts(db, now).await
        })
        .await,
        run_job(state, "reminders", async |db| {
            notifications::create_reminders(db, now).await
        })
        .await,
        run_job(state, "expired rows", async |db| {
            auth::delete_expired_rows(db, now).await
        })
        .await,
    ];
    results.into_iter().collect()
}

/// Runs `job` in a transaction, under an advisory lock that excludes other instances.
async fn run_job(
    state: &AppState,
    name: &str,
    job: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<()>,
) -> ApiResult<()> {
    let mut tx = state.pool.begin().await?;
    acquire_advisory_lock(&mut tx, &format!("job {name}")).await?;
    job(&mut tx).await?;
    Ok(tx.commit().await?)
}
