use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp,
};

use super::{EmailSender, SendError};

/// SMTP replies that reject the mailbox. Other 5xx replies, such as a failed authentication,
/// describe the configuration, and succeed once the operator corrects it.
const MAILBOX_REJECTION_CODES: [u16; 3] = [550, 551, 553];

pub struct SmtpEmailSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpEmailSender {
    pub fn new(url: &str, from: Mailbox) -> Result<Self, smtp::Error> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url)?.build();
        Ok(Self { transport, from })
    }
}

#[async_trait]
impl EmailSender for SmtpEmailSender {
    async fn send_email(&self, address: &str, subject: &str, body: &str) -> Result<(), SendError> {
        let address = address
            .parse()
            .map_err(|error| SendError::Permanent(format!("{error}")))?;
        let message = Message::builder()
            .message_id(None)
            .from(self.from.clone())
            .to(Mailbox::new(None, address))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body.to_owned())
            .map_err(|error| SendError::Permanent(error.to_string()))?;
        let Err(error) = self.transport.send(message).await else {
            return Ok(());
        };
        if error
            .status()
            .is_some_and(|code| MAILBOX_REJECTION_CODES.contains(&code.into()))
        {
            Err(SendError::Permanent(error.to_string()))
        } else {
            Err(SendError::Transient(error.to_string()))
        }
    }
}
