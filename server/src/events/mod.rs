//! Live updates. They cross server instances by LISTEN/NOTIFY and carry no row data.

mod publish;

pub use publish::{
    CHANNEL, Change, Event, Topic, publish_access_change, publish_change, publish_events,
};
