//! The development entry point: the server on loopback, with fakes and the `/dev` routes.

use std::{net::Ipv4Addr, process::ExitCode};

use anyhow::{Context, anyhow};
use axum::http::{HeaderValue, Uri};
use clap::Parser;
use crewpin_dev::{DEFAULT_DATABASE_URL, demo, fakes::Fakes};
use crewpin_server::{database, jobs, routes, server, state::AppState};
use jiff::Timestamp;
use sqlx::{Postgres, migrate::MigrateDatabase, postgres::PgConnectOptions};
use tokio::net::TcpListener;
use tower_http::cors::{AllowOrigin, CorsLayer};
use tracing_subscriber::EnvFilter;

const POOL_SIZE: u32 = 10;

#[derive(Parser)]
#[command(about)]
struct Arguments {
    /// The database is created when it is missing.
    #[arg(long, env, hide_env_values = true, default_value = DEFAULT_DATABASE_URL)]
    database_url: String,
    #[arg(long, env, default_value_t = 4000)]
    port: u16,
    /// Leave the database without the demo company.
    #[arg(long)]
    no_demo_data: bool,
    /// Run the periodic jobs only on `POST /dev/jobs/run`.
    #[arg(long)]
    no_scheduler: bool,
    /// Start with the clock frozen at this RFC 3339 instant.
    #[arg(long)]
    now: Option<Timestamp>,
}

#[tokio::main]
async fn main() -> ExitCode {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,crewpin_dev=info".into());
    tracing_subscriber::fmt()
        .with_target(false)
        .with_env_filter(filter)
        .init();
    match run_server(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server(arguments: Arguments) -> anyhow::Result<()> {
    let options = prepare_database(&arguments.database_url).await?;
    let fakes = Fakes::default();
    fakes.clock.freeze_at(arguments.now);
    let state =
        AppState::new(fakes.create_dependencies(database::create_pool(options, POOL_SIZE))?);
    if !arguments.no_demo_data {
        demo::seed_demo_data(&state.pool, state.now())
            .await
            .context("Cannot seed the demo data")?;
    }
    let _scheduler = if arguments.no_scheduler {
        None
    } else {
        Some(jobs::start_scheduler(&state).await?)
    };

    let router = routes::create_router(state.clone())
        .merge(crewpin_dev::routes::create_router(state.clone(), fakes))
        .layer(
            CorsLayer::permissive().allow_origin(AllowOrigin::predicate(|origin, _| {
                is_loopback_origin(origin)
            })),
        );
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, arguments.port))
        .await
        .with_context(|| {
            format!(
                "Cannot listen on port {}; set PORT to a free one",
                arguments.port
            )
        })?;
    server::watch_shutdown_signals(&state)?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    Ok(server::serve(listener, router, state).await?)
}

/// Creates the database when it is missing, and applies pending migrations.
async fn prepare_database(url: &str) -> anyhow::Result<PgConnectOptions> {
    let options: PgConnectOptions = url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;
    let exists = Postgres::database_exists(url).await.map_err(|error| {
        let (host, port) = (options.get_host(), options.get_port());
        anyhow!(
            "Cannot connect to PostgreSQL at {host}:{port}; start it or set DATABASE_URL ({error})"
        )
    })?;
    if !exists {
        Postgres::create_database(url).await?;
    }
    database::run_migrations(&options).await?;
    Ok(options)
}

/// The browser preview runs on loopback. No other web page may read the sign-in codes.
fn is_loopback_origin(origin: &HeaderValue) -> bool {
    let uri = origin
        .to_str()
        .ok()
        .and_then(|origin| origin.parse::<Uri>().ok());
    uri.is_some_and(|uri| matches!(uri.host(), Some("localhost" | "127.0.0.1" | "[::1]")))
}
