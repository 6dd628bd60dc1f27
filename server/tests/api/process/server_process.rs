use std::{
    fs::{self, File},
    path::{Path, PathBuf},
    process::{Child, Command, ExitStatus},
};

use serde_json::Value;
use uuid::Uuid;

use crate::support::*;

/// Returns the binary's command, with no setting but `DATABASE_URL`.
pub fn build_command(database_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_crewpin-server"));
    // libpq's variables can hold a part of the connection settings.
    let inherited_variables =
        std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME");
    command
        .env_clear()
        .envs(inherited_variables)
        .env("DATABASE_URL", database_url);
    command
}

/// Returns a `serve` command on a free loopback port. It accepts the tokens of a [`TestApp`].
pub fn build_serve_command(database_url: &str, smtp: &SmtpListener) -> Command {
    let mut command = build_command(database_url);
    command.arg("serve").envs([
        ("PORT", "0"),
        ("DATABASE_POOL_SIZE", "4"),
        ("JWT_SECRET", crewpin_dev::JWT_SECRET),
        ("SMTP_URL", &smtp.url),
        ("EMAIL_FROM", "Crewpin <crew@example.test>"),
    ]);
    command
}

/// A running server. It is killed with this value.
pub struct ServerProcess {
    child: Child,
    log_path: PathBuf,
}

impl ServerProcess {
    pub async fn start(database_url: &str, smtp: &SmtpListener) -> Self {
        Self::start_command(&mut build_serve_command(database_url, smtp)).await
    }

    /// Returns when the server answers requests.
    pub async fn start_command(command: &mut Command) -> Self {
        let server = Self::spawn(command);
        server.wait_for_log("listening").await;
        server.create_client().get("/health").await.expect_success();
        server
    }

    pub fn spawn(command: &mut Command) -> Self {
        let log_path =
            Path::new(env!("CARGO_TARGET_TMPDIR")).join(format!("{}.log", Uuid::new_v4()));
        let log = File::create(&log_path).unwrap();
        let child = command
            .stdout(log.try_clone().unwrap())
            .stderr(log)
            .spawn()
            .unwrap();
        Self { child, log_path }
    }

    pub fn create_client(&self) -> Client {
        let record = self.find_log_record("listening").unwrap();
        Client::new(&format!(
            "http://{}",
            record["fields"]["address"].as_str().unwrap()
        ))
    }

    /// Returns `member` with a client that calls this server.
    pub fn connect_member(&self, member: &TestMember) -> TestMember {
        let mut member = member.clone();
        member.client.base_url = self.create_client().base_url;
        member
    }

    /// Returns the standard output and the standard error so far.
    pub fn read_log(&self) -> String {
        String::from_utf8_lossy(&fs::read(&self.log_path).unwrap()).into_owned()
    }

    pub fn find_log_record(&self, message: &str) -> Option<Value> {
        self.read_log()
            .lines()
            .filter_map(|line| serde_json::from_str::<Value>(line).ok())
            .find(|record| record["fields"]["message"] == message)
    }

    pub async fn wait_for_log(&self, message: &str) {
        let description = format!("the server logs {message:?}");
        wait_until(&description, async || {
            self.find_log_record(message).is_some()
        })
        .await;
    }

    pub fn send_sigkill(&mut self) {
        self.child.kill().unwrap();
    }

    pub fn send_sigterm(&self) {
        // The shell's builtin exists also where no `kill` program is installed.
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || {
            self.child.try_wait().unwrap().is_some()
        })
        .await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.send_sigkill();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("the server's log is {}", self.log_path.display());
        } else {
            fs::remove_file(&self.log_path).unwrap();
        }
    }
}
