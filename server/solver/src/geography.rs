//! Great-circle distances and travel times.

use std::cell::OnceCell;

const EARTH_RADIUS_M: f64 = 6_371_008.8;
const TRAVEL_SPEED_M_PER_HOUR: f64 = 40_000.0;

/// A position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Coordinates {
    pub lat: f64,
    pub lng: f64,
}

/// Returns the haversine distance in meters.
pub fn compute_distance_m(from: Coordinates, to: Coordinates) -> f64 {
    let half_lat_delta = (to.lat - from.lat).to_radians() / 2.0;
    let half_lng_delta = (to.lng - from.lng).to_radians() / 2.0;
    let haversine = half_lat_delta.sin().powi(2)
        + from.lat.to_radians().cos() * to.lat.to_radians().cos() * half_lng_delta.sin().powi(2);
    // Rounding can exceed 1 for antipodal points, where `asin` would return NaN.
    2.0 * EARTH_RADIUS_M * haversine.sqrt().min(1.0).asin()
}

/// Returns the time to travel `distance_m` in a straight line, rounded up to a second.
pub(crate) fn compute_travel_seconds(distance_m: f64) -> u32 {
    (distance_m * 3600.0 / TRAVEL_SPEED_M_PER_HOUR).ceil() as u32
}

/// Travel times between one location and every location. Travel is symmetric.
pub(crate) struct TravelTimes {
    /// Indexed by location. `None` when either location has no pin.
    seconds: Vec<Option<u32>>,
    pub max_seconds: i64,
}

impl TravelTimes {
    pub fn find_seconds(&self, location_index: usize) -> Option<u32> {
        self.seconds.get(location_index).copied().flatten()
    }

    /// Returns the gap that a member needs, which is 0 when either location has no pin.
    pub fn get_required_gap(&self, location_index: usize) -> i64 {
        self.find_seconds(location_index).map_or(0, i64::from)
    }
}

/// A matrix of travel times whose rows are computed on first use.
pub(crate) struct TravelMatrix<'a> {
    locations: &'a [Option<Coordinates>],
    rows: Vec<OnceCell<TravelTimes>>,
}

impl<'a> TravelMatrix<'a> {
    pub fn new(locations: &'a [Option<Coordinates>]) -> Self {
        let rows = locations.iter().map(|_| OnceCell::new()).collect();
        Self { locations, rows }
    }

    pub fn get_row(&self, location_index: usize) -> &TravelTimes {
        self.rows[location_index].get_or_init(|| {
            let seconds: Vec<_> = match self.locations[location_index] {
                None => Vec::new(),
                Some(from) => (self.locations.iter())
                    .map(|pin| pin.map(|to| compute_travel_seconds(compute_distance_m(from, to))))
                    .collect(),
            };
            let max_seconds = seconds.iter().flatten().copied().max().map_or(0, i64::from);
            TravelTimes {
                seconds,
                max_seconds,
            }
        })
    }
}
