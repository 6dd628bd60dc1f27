use anyhow::ensure;
use async_trait::async_trait;
use reqwest::{Client, StatusCode, Url, redirect::Policy};
use serde_json::json;

use super::{SendError, SmsSender};

/// Posts `{to, body}` to the operator's gateway. Credentials in the URL become basic authentication.
pub struct GatewaySmsSender {
    client: Client,
    url: Url,
}

impl GatewaySmsSender {
    pub fn new(url: &str) -> anyhow::Result<Self> {
        let url: Url = url.parse()?;
        ensure!(
            ["http", "https"].contains(&url.scheme()),
            "the scheme must be http or https"
        );
        let client = Client::builder().redirect(Policy::none()).build()?;
        Ok(Self { client, url })
    }
}

#[async_trait]
impl SmsSender for GatewaySmsSender {
    async fn send_sms(&self, phone_number: &str, body: &str) -> Result<(), SendError> {
        let response = self
            .client
            .post(self.url.clone())
            .json(&json!({ "to": phone_number, "body": body }))
            .send()
            .await
            // The URL can contain a credential.
            .map_err(|error| SendError::Transient(error.without_url().to_string()))?;
        let status = response.status();
        let reason = format!("the SMS gateway responded with {status}");
        match status {
            _ if status.is_success() => Ok(()),
            StatusCode::UNPROCESSABLE_ENTITY => Err(SendError::Permanent(reason)),
            _ => Err(SendError::Transient(reason)),
        }
    }
}
