//! The most valuable conflict-free sequence of events for one member: weighted interval
//! scheduling with travel times, by dynamic programming.

use crate::Slot;
use crate::geography::TravelTimes;

/// An event of a component. A slice of stops is always in end order.
pub(crate) struct Stop<'a> {
    pub slot: Slot,
    pub is_pinned: bool,
    pub travel_times: &'a TravelTimes,
}

impl Stop<'_> {
    fn is_reachable_from(&self, departure: Slot) -> bool {
        self.slot.interval.start - departure.interval.end
            >= self.travel_times.get_required_gap(departure.location_index)
    }
}

/// Which travel constraints apply across a stop without a pin.
#[derive(Clone, Copy, PartialEq)]
pub(crate) enum TravelCheck {
    /// Between all pinned stops. The itinerary is feasible.
    AllPairs,
    /// Between consecutive stops only. The value is an upper bound.
    Consecutive,
}

/// The best itinerary that ends with one stop.
struct Label {
    stop_index: usize,
    value: f32,
    previous_label: Option<usize>,
    /// The slot from which the member travels to the next stop.
    departure: Slot,
    /// The label with the highest value among this one and those before it.
    best_label: usize,
}

pub(crate) struct Planner<'a> {
    stops: &'a [Stop<'a>],
    labels: Vec<Label>,
    /// The end of each label's stop, in its own vector for a fast binary search.
    label_ends: Vec<i64>,
}

impl<'a> Planner<'a> {
    pub fn new(stops: &'a [Stop<'a>]) -> Self {
        Self {
            stops,
            labels: Vec::new(),
            label_ends: Vec::new(),
        }
    }

    /// Returns the value of the best itinerary. `options` holds pairs of a stop index and its
    /// value, in index order.
    pub fn plan_itinerary(
        &mut self,
        options: impl Iterator<Item = (usize, f32)>,
        travel_check: TravelCheck,
    ) -> f32 {
        self.labels.clear();
        self.label_ends.clear();
        let (mut best_value, mut best_label) = (0.0, 0);
        for (stop_index, stop_value) in options.filter(|&(_, value)| value > 0.0) {
            let stop = &self.stops[stop_index];
            let previous_label = self.find_best_predecessor(stop);
            let (mut value, mut departure) = (stop_value, stop.slot);
            if let Some(previous) = previous_label.map(|index| &self.labels[index]) {
                value += previous.value;
                if travel_check == TravelCheck::AllPairs && !stop.is_pinned {
                    departure = previous.departure;
                }
            }
            if value > best_value {
                (best_value, best_label) = (value, self.labels.len());
            }
            self.labels.push(Label {
                stop_index,
                value,
                previous_label,
                departure,
                best_label,
            });
            self.label_ends.push(stop.slot.interval.end);
        }
        best_value
    }

    /// Returns the stop indexes of the itinerary that was planned last.
    pub fn iterate_stops(&self) -> impl Iterator<Item = usize> {
        let last_label = self.labels.last().map(|label| label.best_label);
        std::iter::successors(last_label, |&index| self.labels[index].previous_label)
            .map(|index| self.labels[index].stop_index)
    }

    fn find_best_predecessor(&self, stop: &Stop) -> Option<usize> {
        let earlier_count = self
            .label_ends
            .partition_point(|&end| end <= stop.slot.interval.start);
        let (mut best_value, mut best_label) = (0.0, None);
        for (index, label) in self.labels[..earlier_count].iter().enumerate().rev() {
            let prefix_best = &self.labels[label.best_label];
            if prefix_best.value <= best_value {
                break;
            }
            if stop.is_reachable_from(prefix_best.departure) {
                return Some(label.best_label);
            }
            if label.value > best_value && stop.is_reachable_from(label.departure) {
                (best_value, best_label) = (label.value, Some(index));
            }
        }
        best_label
    }
}
