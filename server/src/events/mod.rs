//! Live updates. They cross server instances by LISTEN/NOTIFY and carry no row data.

mod broker;
mod listener;
mod publish;
mod stream;

pub use broker::Broker;
pub use listener::start_listener;
pub use publish::{
    CHANNEL, Change, Event, Topic, publish_access_change, publish_change, publish_events,
};
pub use stream::create_router;
