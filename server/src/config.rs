//! Configuration of the release entry point, from the environment.

use std::{net::IpAddr, sync::Arc};

use anyhow::{Context, ensure};
use clap::Args;
use itertools::Itertools;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;

use crate::{
    auth::Keys,
    clock::SystemClock,
    database::create_pool,
    messaging::{GatewaySmsSender, Messenger, SendLimits, SmsSender, SmtpEmailSender},
    state::Dependencies,
};

const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_SECRET_CHARACTERS: usize = 10;

// Secrets are parsed after clap, whose errors would print the rejected value.
#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

impl DatabaseConfig {
    pub fn parse_options(&self) -> anyhow::Result<PgConnectOptions> {
        self.database_url
            .parse()
            .context("DATABASE_URL is not a PostgreSQL URL")
    }
}

#[derive(Args)]
pub struct ServerConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Size of the connection pool.
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    database_pool_size: u32,
    /// Address to listen on.
    #[arg(long, env, default_value = "127.0.0.1")]
    pub listen_address: IpAddr,
    /// Port to listen on.
    #[arg(long, env, default_value_t = 4000)]
    pub port: u16,
    /// Random secret of at least 32 characters, which signs session tokens and sign-in codes.
    #[arg(long, env, hide_env_values = true)]
    jwt_secret: String,
    /// SMTP server, such as smtps://user:password@mail.example.com.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
    /// Sender of e-mails, such as "Crewpin <crew@example.com>".
    #[arg(long, env)]
    email_from: Mailbox,
    /// URL that receives text messages as JSON. Without it, phone sign-in is unavailable.
    #[arg(long, env, hide_env_values = true)]
    sms_gateway_url: Option<String>,
}

impl ServerConfig {
    pub fn create_dependencies(&self) -> anyhow::Result<Dependencies> {
        validate_jwt_secret(&self.jwt_secret)?;
        let email_sender = SmtpEmailSender::new(&self.smtp_url, self.email_from.clone())
            .context("SMTP_URL is invalid")?;
        let sms_sender = match &self.sms_gateway_url {
            Some(url) => {
                let sender = GatewaySmsSender::new(url).context("SMS_GATEWAY_URL is invalid")?;
                Some(Arc::new(sender) as Arc<dyn SmsSender>)
            }
            None => None,
        };
        Ok(Dependencies {
            pool: create_pool(self.database.parse_options()?, self.database_pool_size),
            clock: Arc::new(SystemClock),
            messenger: Messenger {
                email_sender: Arc::new(email_sender),
                sms_sender,
            },
            keys: Keys::new(&self.jwt_secret)?,
            send_limits: SendLimits::STANDARD,
        })
    }
}

fn validate_jwt_secret(secret: &str) -> anyhow::Result<()> {
    let distinct_count = secret.chars().unique().count();
    ensure!(
        secret.len() >= MIN_SECRET_LENGTH && distinct_count >= MIN_DISTINCT_SECRET_CHARACTERS,
        "JWT_SECRET must have at least {MIN_SECRET_LENGTH} characters, {MIN_DISTINCT_SECRET_CHARACTERS} of them distinct; generate one with `openssl rand -base64 48`"
    );
    Ok(())
}
