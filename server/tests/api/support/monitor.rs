use sqlx::{Connection, PgConnection};

use super::{TestApp, wait_until};

/// Runs `sql` in a transaction outside the pool. Closing the connection releases its locks.
pub async fn hold_locks(app: &TestApp, sql: &'static str) -> PgConnection {
    let mut blocker = PgConnection::connect(&app.database.url).await.unwrap();
    for statement in ["BEGIN", sql] {
        sqlx::raw_sql(statement)
            .execute(&mut blocker)
            .await
            .unwrap();
    }
    blocker
}

/// A connection outside the pool, so that the test cannot reset the one that it inspects.
pub struct Monitor(PgConnection);

impl Monitor {
    pub async fn connect(app: &TestApp) -> Self {
        Self(PgConnection::connect(&app.database.url).await.unwrap())
    }

    pub async fn wait_for_row(&mut self, sql: &'static str) {
        wait_until(sql, async || {
            sqlx::query(sql)
                .fetch_optional(&mut self.0)
                .await
                .unwrap()
                .is_some()
        })
        .await;
    }

    pub async fn wait_until_no_transaction_is_open(&mut self) {
        self.wait_for_row(
            "SELECT WHERE NOT EXISTS (
                SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
                WHERE datname = current_database() AND backend_type = 'client backend'
                    AND pid <> pg_backend_pid())",
        )
        .await;
    }

    /// Counts the connections that wait for a lock.
    pub async fn count_blocked_connections(&mut self) -> i64 {
        sqlx::query_scalar(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .fetch_one(&mut self.0)
        .await
        .unwrap()
    }

    pub async fn wait_for_blocked_connections(&mut self, count: i64) {
        wait_until(&format!("{count} connections are blocked"), async || {
            self.count_blocked_connections().await >= count
        })
        .await;
    }
}
