use std::sync::Arc;

use crewpin_dev::fakes::{Fakes, SentMessage};
use crewpin_server::{
    database::{create_pool, run_migrations},
    jobs,
    messaging::outbox,
    routes, server,
    state::{AppState, Dependencies},
    time_zones::get_time_zone,
};
use jiff::{SignedDuration, Timestamp, civil::DateTime};
use serde_json::json;
use tokio::net::TcpListener;

use super::{Client, TestDatabase};

pub const TIME_ZONE: &str = "America/New_York";
/// A Monday.
pub const INITIAL_TIME: &str = "2027-06-07 09:00";

/// Converts a local time in [`TIME_ZONE`], such as `2027-06-12 17:00`, to an instant.
pub fn parse_local(local_time: &str) -> Timestamp {
    let date_time: DateTime = local_time.parse().unwrap();
    get_time_zone(TIME_ZONE)
        .unwrap()
        .to_timestamp(date_time)
        .unwrap()
}

/// A server instance on loopback, with its clock frozen at [`INITIAL_TIME`].
pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    pub base_url: String,
    pub database: Arc<TestDatabase>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    /// `configure` replaces dependencies, such as the send limits or a sender.
    pub async fn start_with(configure: impl FnOnce(&mut Dependencies)) -> Self {
        Self::start_on(TestDatabase::create().await, configure).await
    }

    pub async fn start_on(
        database: TestDatabase,
        configure: impl FnOnce(&mut Dependencies),
    ) -> Self {
        let database = Arc::new(database);
        run_migrations(&database.get_options()).await.unwrap();
        let fakes = Fakes::default();
        fakes.clock.freeze_at(Some(parse_local(INITIAL_TIME)));
        Self::start_instance(database, fakes, configure).await
    }

    /// Starts another instance with the same database, clock and message log.
    pub async fn start_second_instance(&self) -> Self {
        self.start_second_instance_with(|_| {}).await
    }

    pub async fn start_second_instance_with(
        &self,
        configure: impl FnOnce(&mut Dependencies),
    ) -> Self {
        Self::start_instance(self.database.clone(), self.fakes.clone(), configure).await
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        fakes: Fakes,
        configure: impl FnOnce(&mut Dependencies),
    ) -> Self {
        let mut dependencies = fakes
            .create_dependencies(create_pool(database.get_options(), 8))
            .unwrap();
        configure(&mut dependencies);
        let state = AppState::new(dependencies);
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(server::serve(
            listener,
            routes::create_router(state.clone()),
            state.clone(),
        ));
        Self {
            state,
            fakes,
            base_url,
            database,
        }
    }

    /// Freezes the clock at a local time in [`TIME_ZONE`]. Sessions last 90 days.
    pub fn set_clock(&self, local_time: &str) {
        self.fakes.clock.freeze_at(Some(parse_local(local_time)));
    }

    pub fn advance_clock(&self, duration: SignedDuration) {
        self.fakes
            .clock
            .freeze_at(Some(self.state.now() + duration));
    }

    pub async fn run_jobs(&self) {
        jobs::run_jobs(&self.state).await.unwrap();
    }

    /// Delivers the outbox, and returns the messages to `recipient`, newest first.
    pub async fn get_messages(&self, recipient: &str) -> Vec<SentMessage> {
        outbox::deliver_due_messages(&self.state).await.unwrap();
        self.fakes.messages.find_messages(recipient)
    }

    /// Returns a client without a token.
    pub fn create_client(&self) -> Client {
        Client::new(&self.base_url)
    }

    /// Requests a sign-in code for a normalized `identifier`, and returns it.
    pub async fn request_code(&self, identifier: &str) -> String {
        let body = json!({ "identifier": identifier });
        self.create_client()
            .post("/auth/code", body)
            .await
            .expect_success();
        self.fakes.messages.find_messages(identifier)[0].body[..6].to_owned()
    }

    pub async fn sign_in(&self, identifier: &str) -> Client {
        let body = json!({ "identifier": identifier, "code": self.request_code(identifier).await });
        let session = self
            .create_client()
            .post("/auth/verify", body)
            .await
            .expect_success();
        self.create_client()
            .with_token(session["token"].as_str().unwrap())
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
