use crewpin_dev::DEFAULT_DATABASE_URL;
use reqwest::Url;
use sqlx::{Postgres, migrate::MigrateDatabase, postgres::PgConnectOptions};
use uuid::Uuid;

/// An empty database on the server that `DATABASE_URL` names. It is dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        Self::create_on(&server_url).await
    }

    pub async fn create_on(server_url: &str) -> Self {
        let mut url: Url = server_url.parse().unwrap();
        url.set_path(&format!("crewpin_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("tests need a PostgreSQL server at DATABASE_URL");
        Self { url: url.into() }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        self.url.parse().unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let url = self.url.clone();
        // The test's runtime cannot be blocked on from its own thread.
        let cleanup = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(Postgres::force_drop_database(&url))
        });
        if let Ok(Err(error)) = cleanup.join() {
            eprintln!("failed to drop the test database: {error}");
        }
    }
}
