//! Fans the events that this instance receives out to its open streams.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use super::{Change, Event};

/// A stream that falls further behind than this receives [`Signal::Gap`].
const CHANNEL_CAPACITY: usize = 64;

#[derive(Clone, Copy, Debug)]
pub enum Signal {
    Change(Change),
    /// The subscriber's session or membership changed.
    AccessChange,
    /// Events may have been lost.
    Gap,
}

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Audience {
    Organization(Uuid),
    User(Uuid),
}

/// The channels of the organizations and users that have an open stream.
#[derive(Default)]
pub struct Broker(Mutex<HashMap<Audience, Sender<Signal>>>);

impl Broker {
    pub fn subscribe(&self, organization_id: Uuid, user_id: Uuid) -> Subscription {
        let mut channels = self.lock_channels();
        let mut subscribe_to = |audience| {
            channels
                .entry(audience)
                .or_insert_with(|| broadcast::channel(CHANNEL_CAPACITY).0)
                .subscribe()
        };
        Subscription {
            organization: subscribe_to(Audience::Organization(organization_id)),
            user: subscribe_to(Audience::User(user_id)),
        }
    }

    pub fn dispatch_event(&self, event: Event) {
        let (audience, signal) = match event {
            Event::Change(change) => (
                Audience::Organization(change.organization_id),
                Signal::Change(change),
            ),
            Event::AccessChange { user_id } => (Audience::User(user_id), Signal::AccessChange),
        };
        if let Some(sender) = self.lock_channels().get(&audience) {
            // Sending fails only when every stream of the channel has closed.
            sender.send(signal).ok();
        }
    }

    /// Sends [`Signal::Gap`] to every stream once.
    pub fn report_gap(&self) {
        for (audience, sender) in self.lock_channels().iter() {
            if matches!(audience, Audience::Organization(_)) {
                sender.send(Signal::Gap).ok();
            }
        }
    }

    pub fn remove_unused_channels(&self) {
        self.lock_channels()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Audience, Sender<Signal>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription {
    organization: Receiver<Signal>,
    user: Receiver<Signal>,
}

impl Subscription {
    pub async fn receive_signal(&mut self) -> Signal {
        // A change of access is handled before any change that was published after it.
        let result = tokio::select! {
            biased;
            result = self.user.recv() => result,
            result = self.organization.recv() => result,
        };
        result.unwrap_or(Signal::Gap)
    }
}
