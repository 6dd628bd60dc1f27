//! Outgoing e-mails and text messages.

mod identifier;
mod limits;
pub mod outbox;
mod sms_gateway;
mod smtp;

use std::{sync::Arc, time::Duration};

use async_trait::async_trait;
pub use identifier::Identifier;
pub use limits::{SendLimit, SendLimits, count_send};
pub use sms_gateway::GatewaySmsSender;
pub use smtp::SmtpEmailSender;

use crate::error::{ApiError, ApiResult, ErrorCode};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, thiserror::Error)]
pub enum SendError {
    /// A retry can succeed.
    #[error("transient delivery failure: {0}")]
    Transient(String),
    /// The recipient cannot receive the message.
    #[error("permanent delivery failure: {0}")]
    Permanent(String),
}

#[async_trait]
pub trait EmailSender: Send + Sync {
    async fn send_email(&self, address: &str, subject: &str, body: &str) -> Result<(), SendError>;
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    async fn send_sms(&self, phone_number: &str, body: &str) -> Result<(), SendError>;
}

pub struct Messenger {
    pub email_sender: Arc<dyn EmailSender>,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
}

impl Messenger {
    /// Fails for a phone number when there is no SMS gateway.
    pub fn require_transport(&self, recipient: &Identifier) -> ApiResult<()> {
        if recipient.is_email() || self.sms_sender.is_some() {
            return Ok(());
        }
        let message = "no SMS gateway is configured; use an e-mail address as identifier";
        Err(ApiError::new(ErrorCode::SmsUnavailable, message))
    }

    /// A text message has no subject, so `body` must be complete without it.
    pub async fn send_message(
        &self,
        recipient: &Identifier,
        subject: &str,
        body: &str,
    ) -> Result<(), SendError> {
        let delivery = if recipient.is_email() {
            self.email_sender
                .send_email(recipient.as_str(), subject, body)
        } else if let Some(sms_sender) = &self.sms_sender {
            sms_sender.send_sms(recipient.as_str(), body)
        } else {
            return Err(SendError::Permanent(
                "SMS_GATEWAY_URL is not set".to_owned(),
            ));
        };
        tokio::time::timeout(SEND_TIMEOUT, delivery)
            .await
            .unwrap_or_else(|elapsed| Err(SendError::Transient(elapsed.to_string())))
    }
}
