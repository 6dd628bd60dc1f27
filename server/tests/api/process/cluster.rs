use std::{
    env, fs,
    os::unix::{
        fs::{MetadataExt, chown},
        process::CommandExt,
    },
    path::{Path, PathBuf},
    process::Command,
};

use uuid::Uuid;

/// The user id and group id of `nobody` on Linux. PostgreSQL refuses to run as root.
const UNPRIVILEGED_ID: u32 = 65534;
/// The directories that hold one subdirectory for each installed version: Debian, Red Hat and Homebrew.
const INSTALLATION_ROOTS: [&str; 4] = [
    "/usr/lib/postgresql",
    "/usr",
    "/opt/homebrew/opt",
    "/usr/local/opt",
];

/// A PostgreSQL cluster that only one test uses. It is removed with this value.
///
/// It listens on a Unix socket only, because another process could take a port during a restart.
pub struct Cluster {
    directory: PathBuf,
    program_directory: PathBuf,
    is_root: bool,
}

impl Cluster {
    pub fn start() -> Self {
        // TMPDIR can be private to root, or too long for a socket path.
        let directory = PathBuf::from(format!("/tmp/crewpin-cluster-{}", Uuid::new_v4().simple()));
        let program_directory = find_program_directory();
        fs::create_dir(&directory).unwrap();
        let is_root = directory.metadata().unwrap().uid() == 0;
        if is_root {
            chown(&directory, Some(UNPRIVILEGED_ID), Some(UNPRIVILEGED_ID)).unwrap();
        }
        let cluster = Self {
            directory,
            program_directory,
            is_root,
        };

        cluster.run_program(
            "initdb",
            &[
                "--username=postgres",
                "--auth=trust",
                "--encoding=UTF8",
                "--no-sync",
            ],
        );
        // A crash of PostgreSQL loses nothing without fsync, because the kernel keeps running.
        let options = format!(
            "-c listen_addresses= -c fsync=off -k {}",
            cluster.directory.display()
        );
        cluster.run_program("pg_ctl", &["start", "--log=postgres.log", "-o", &options]);
        cluster
    }

    pub fn get_url(&self) -> String {
        format!(
            "postgres://postgres@localhost:5432/postgres?sslmode=disable&host={}",
            self.directory.display()
        )
    }

    /// Stops PostgreSQL without a checkpoint, and returns when it has recovered from its log.
    pub fn crash_and_restart(&self) {
        self.run_program(
            "pg_ctl",
            &["restart", "--mode=immediate", "--log=postgres.log"],
        );
    }

    fn run_program(&self, name: &str, arguments: &[&str]) {
        let output = self.build_command(name).args(arguments).output().unwrap();
        assert!(output.status.success(), "{name} failed: {output:?}");
    }

    fn build_command(&self, name: &str) -> Command {
        let mut command = Command::new(self.program_directory.join(name));
        command
            .current_dir(&self.directory)
            .env_clear()
            .env("LC_ALL", "C")
            .env("PGDATA", self.directory.join("data"));
        if self.is_root {
            command.uid(UNPRIVILEGED_ID).gid(UNPRIVILEGED_ID);
        }
        command
    }
}

impl Drop for Cluster {
    fn drop(&mut self) {
        // Fails when the cluster never started.
        self.build_command("pg_ctl")
            .args(["stop", "--mode=immediate"])
            .output()
            .ok();
        if let Err(error) = fs::remove_dir_all(&self.directory) {
            eprintln!("failed to remove {}: {error}", self.directory.display());
        }
    }
}

fn find_program_directory() -> PathBuf {
    let configured_directory = Command::new("pg_config")
        .arg("--bindir")
        .output()
        .map(|output| PathBuf::from(String::from_utf8_lossy(&output.stdout).trim()));
    let search_path = env::var_os("PATH").unwrap_or_default();
    let mut installed_directories: Vec<PathBuf> = INSTALLATION_ROOTS
        .iter()
        .flat_map(|root| Path::new(root).read_dir().into_iter().flatten().flatten())
        .map(|entry| entry.path().join("bin"))
        .collect();
    installed_directories.sort();

    configured_directory
        .into_iter()
        .chain(env::split_paths(&search_path))
        .chain(installed_directories.into_iter().rev())
        .find(|directory| directory.join("initdb").is_file())
        .expect("this test needs PostgreSQL's initdb and pg_ctl; add their directory to PATH")
}
