//! A prefilter that discards most busy members with a few bit set operations.

use std::ops::Range;

use fixedbitset::FixedBitSet;

use crate::{Interval, Problem};

const MIN_SAMPLE_SPACING_SECONDS: i64 = 30 * 60;

/// Records which members work at a sample of instants. It can omit a busy member, and never
/// contains a free one.
pub(crate) struct Occupancy {
    instants: Vec<i64>,
    busy_members: Vec<FixedBitSet>,
}

impl Occupancy {
    pub fn new(problem: &Problem) -> Self {
        let mut instants: Vec<_> = problem
            .events
            .iter()
            .map(|event| event.slot.interval.start)
            .collect();
        instants.sort_unstable();
        instants.dedup_by(|next, previous| *next - *previous < MIN_SAMPLE_SPACING_SECONDS);
        let busy_members = vec![FixedBitSet::with_capacity(problem.members.len()); instants.len()];
        Self {
            instants,
            busy_members,
        }
    }

    pub fn set_busy(&mut self, member_index: usize, interval: Interval, is_busy: bool) {
        for sample_index in self.find_samples(interval) {
            self.busy_members[sample_index].set(member_index, is_busy);
        }
    }

    pub fn remove_busy_members(&self, members: &mut FixedBitSet, interval: Interval) {
        for sample_index in self.find_samples(interval) {
            members.difference_with(&self.busy_members[sample_index]);
        }
    }

    fn find_samples(&self, interval: Interval) -> Range<usize> {
        let count_before = |limit: i64| self.instants.partition_point(|&instant| instant < limit);
        count_before(interval.start)..count_before(interval.end)
    }
}
