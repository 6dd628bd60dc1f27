//! The release entry point.

use anyhow::{Context, ensure};
use clap::{Parser, Subcommand};
use crewpin_server::{
    billing::{self, Plan},
    config::{DatabaseConfig, ServerConfig},
    database, jobs, routes, server,
    state::AppState,
};
use sqlx::{Connection, PgConnection};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the API.
    Serve(ServerConfig),
    /// Print the id, plan, trial end and name of the organizations that an identifier owns.
    FindOrganizations {
        /// An owner's e-mail address, or phone number in E.164.
        identifier: String,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Set an organization's plan. `paid` lifts the read-only state after the trial.
    SetPlan {
        organization_id: Uuid,
        plan: Plan,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command {
        Command::Serve(config) => run_server(config).await?,
        Command::FindOrganizations {
            identifier,
            database,
        } => {
            let identifier = identifier.try_into().map_err(anyhow::Error::msg)?;
            let mut db = PgConnection::connect_with(&database.parse_options()?).await?;
            for account in billing::find_accounts(&mut db, &identifier).await? {
                let trial_ends_at = account.trial_ends_at.to_jiff();
                println!(
                    "{}\t{:?}\t{trial_ends_at}\t{:?}",
                    account.id, account.plan, account.name
                );
            }
        }
        Command::SetPlan {
            organization_id,
            plan,
            database,
        } => {
            let mut db = PgConnection::connect_with(&database.parse_options()?).await?;
            let is_found = billing::set_plan(&mut db, organization_id, plan).await?;
            ensure!(is_found, "organization {organization_id} was not found");
        }
        Command::Openapi => print!("{}", routes::render_openapi()?),
    }
    Ok(())
}

async fn run_server(config: ServerConfig) -> anyhow::Result<()> {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();

    let state = AppState::new(config.create_dependencies()?);
    database::run_migrations(&config.database.parse_options()?)
        .await
        .context("failed to migrate the database at DATABASE_URL")?;
    let listener = TcpListener::bind((config.listen_address, config.port))
        .await
        .with_context(|| {
            format!(
                "failed to listen on {}:{}",
                config.listen_address, config.port
            )
        })?;
    server::watch_shutdown_signals(&state)?;
    let _scheduler = jobs::start_scheduler(&state).await?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    Ok(server::serve(listener, routes::create_router(state.clone()), state).await?)
}
