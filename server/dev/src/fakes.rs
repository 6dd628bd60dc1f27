use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use async_trait::async_trait;
use crewpin_server::{
    auth::Keys,
    clock::{Clock, SystemClock, truncate_to_microseconds},
    messaging::{EmailSender, Messenger, SendError, SendLimits, SmsSender},
    state::Dependencies,
};
use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgPool;

use crate::JWT_SECRET;

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub messages: Arc<MessageLog>,
}

impl Fakes {
    /// Sets no send limits, so that a frozen clock blocks no sign-in.
    pub fn create_dependencies(&self, pool: PgPool) -> anyhow::Result<Dependencies> {
        Ok(Dependencies {
            pool,
            clock: self.clock.clone(),
            messenger: Messenger {
                email_sender: self.messages.clone(),
                sms_sender: Some(self.messages.clone()),
            },
            keys: Keys::new(JWT_SECRET)?,
            send_limits: SendLimits::default(),
        })
    }
}

/// Follows the system clock unless it is frozen.
#[derive(Default)]
pub struct FakeClock {
    frozen_at: Mutex<Option<Timestamp>>,
}

impl FakeClock {
    /// `None` returns to real time.
    pub fn freeze_at(&self, instant: Option<Timestamp>) {
        *lock_mutex(&self.frozen_at) = instant.map(truncate_to_microseconds);
    }
}

impl Clock for FakeClock {
    fn now(&self) -> Timestamp {
        lock_mutex(&self.frozen_at).unwrap_or_else(|| SystemClock.now())
    }
}

#[derive(Clone, Debug, Serialize)]
pub struct SentMessage {
    pub to: String,
    pub subject: Option<String>,
    pub body: String,
}

/// Logs and records e-mails and text messages instead of sending them.
#[derive(Default)]
pub struct MessageLog {
    messages: Mutex<Vec<SentMessage>>,
}

impl MessageLog {
    /// Returns the newest message first.
    pub fn find_messages(&self, recipient: &str) -> Vec<SentMessage> {
        let messages = lock_mutex(&self.messages);
        messages
            .iter()
            .rev()
            .filter(|message| message.to == recipient)
            .cloned()
            .collect()
    }

    fn record_message(&self, to: &str, subject: Option<&str>, body: &str) {
        tracing::info!("message to {to}: {body:?}");
        lock_mutex(&self.messages).push(SentMessage {
            to: to.to_owned(),
            subject: subject.map(str::to_owned),
            body: body.to_owned(),
        });
    }
}

#[async_trait]
impl EmailSender for MessageLog {
    async fn send_email(&self, address: &str, subject: &str, body: &str) -> Result<(), SendError> {
        self.record_message(address, Some(subject), body);
        Ok(())
    }
}

#[async_trait]
impl SmsSender for MessageLog {
    async fn send_sms(&self, phone_number: &str, body: &str) -> Result<(), SendError> {
        self.record_message(phone_number, None, body);
        Ok(())
    }
}

fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}
