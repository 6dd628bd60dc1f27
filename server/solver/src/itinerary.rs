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

/// An itinerary, as a linked list from its last stop.
struct Label {
    stop_index: usize,
    value: f32,
    previous_label_index: Option<usize>,
    /// The slot from which the member travels to the next stop. Travel time applies across stops
    /// without a pin, so this is the last pinned stop, if there is one. By the triangle
    /// inequality, a stop that is reachable from it is reachable from every earlier one.
    departure: Slot,
}

/// A stop that the member can choose.
struct Choice {
    stop_value: f32,
    /// The best itinerary that ends with this stop.
    label_index: usize,
    /// The best itinerary that ends with this choice or an earlier one.
    best_label_index: usize,
    cached_alternative: Option<Alternative>,
}

/// A result of `Planner::find_alternative`.
struct Alternative {
    target_index: usize,
    label_index: usize,
}

pub(crate) struct Planner<'a> {
    stops: &'a [Stop<'a>],
    labels: Vec<Label>,
    choices: Vec<Choice>,
    /// The end of each choice's stop, in its own vector for a fast binary search.
    choice_ends: Vec<i64>,
}

impl<'a> Planner<'a> {
    pub fn new(stops: &'a [Stop<'a>]) -> Self {
        Self {
            stops,
            labels: Vec::new(),
            choices: Vec::new(),
            choice_ends: Vec::new(),
        }
    }

    /// Returns the value of the best itinerary. `options` holds pairs of a stop index and its
    /// value, in index order.
    pub fn plan_itinerary(&mut self, options: impl Iterator<Item = (usize, f32)>) -> f32 {
        self.labels.clear();
        self.choices.clear();
        self.choice_ends.clear();
        let (mut best_value, mut best_label_index) = (0.0, 0);
        for (stop_index, stop_value) in options.filter(|&(_, value)| value > 0.0) {
            let label_index = self.add_label(stop_index, stop_value, stop_index);
            if self.labels[label_index].value > best_value {
                (best_value, best_label_index) = (self.labels[label_index].value, label_index);
            }
            self.choices.push(Choice {
                stop_value,
                label_index,
                best_label_index,
                cached_alternative: None,
            });
            self.choice_ends
                .push(self.stops[stop_index].slot.interval.end);
        }
        best_value
    }

    /// Returns the stop indexes of the itinerary that was planned last.
    pub fn iterate_stops(&self) -> impl Iterator<Item = usize> {
        let last_label_index = self.choices.last().map(|choice| choice.best_label_index);
        std::iter::successors(last_label_index, |&index| {
            self.labels[index].previous_label_index
        })
        .map(|index| self.labels[index].stop_index)
    }

    /// Adds the best itinerary that ends with `stop_index`, and whose earlier stops leave time to
    /// reach the stop at `target_index`. Returns its label.
    fn add_label(&mut self, stop_index: usize, stop_value: f32, target_index: usize) -> usize {
        let stop = &self.stops[stop_index];
        let previous_label_index =
            self.find_best_predecessor(stop.slot.interval.start, target_index);
        let previous = previous_label_index.map(|index| &self.labels[index]);
        self.labels.push(Label {
            stop_index,
            value: stop_value + previous.map_or(0.0, |label| label.value),
            previous_label_index,
            departure: match previous {
                Some(label) if !stop.is_pinned => label.departure,
                _ => stop.slot,
            },
        });
        self.labels.len() - 1
    }

    /// Returns the best itinerary that ends by `deadline` and leaves time to reach the target.
    fn find_best_predecessor(&mut self, deadline: i64, target_index: usize) -> Option<usize> {
        let target = &self.stops[target_index];
        let earlier_count = self.choice_ends.partition_point(|&end| end <= deadline);
        let (mut best_value, mut best_label_index) = (0.0, None);
        for choice_index in (0..earlier_count).rev() {
            let choice = &self.choices[choice_index];
            let prefix_best = &self.labels[choice.best_label_index];
            if prefix_best.value <= best_value {
                break;
            }
            if target.is_reachable_from(prefix_best.departure) {
                return Some(choice.best_label_index);
            }
            let own_best = &self.labels[choice.label_index];
            if own_best.value <= best_value {
                continue;
            }
            let label_index = if target.is_reachable_from(own_best.departure) {
                choice.label_index
            } else if self.stops[own_best.stop_index].is_pinned {
                continue;
            } else {
                self.find_alternative(choice_index, target_index)
            };
            if self.labels[label_index].value > best_value {
                (best_value, best_label_index) =
                    (self.labels[label_index].value, Some(label_index));
            }
        }
        best_label_index
    }

    /// For a choice without a pin, whose best itinerary has an earlier stop too far from the
    /// target: returns the best one that has none. The cache keeps the recursion polynomial.
    fn find_alternative(&mut self, choice_index: usize, target_index: usize) -> usize {
        let choice = &self.choices[choice_index];
        if let Some(cached) = &choice.cached_alternative
            && cached.target_index == target_index
        {
            return cached.label_index;
        }
        let stop_index = self.labels[choice.label_index].stop_index;
        let label_index = self.add_label(stop_index, choice.stop_value, target_index);
        self.choices[choice_index].cached_alternative = Some(Alternative {
            target_index,
            label_index,
        });
        label_index
    }
}
