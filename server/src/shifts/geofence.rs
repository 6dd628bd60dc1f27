//! The geofence test. The app runs the same one, against the same test vectors.

use crewpin_solver::{Coordinates, compute_distance_m};

use super::model::ShiftLocation;

pub const MAX_ACCURACY_M: f64 = 200.0;
const MAX_ACCURACY_ALLOWANCE_M: f64 = 100.0;

#[derive(Clone, Copy)]
pub struct Position {
    pub coordinates: Coordinates,
    pub accuracy_m: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
#[cfg_attr(test, derive(serde::Deserialize), serde(rename_all = "snake_case"))]
pub enum Outcome {
    Inside,
    Outside,
    TooImprecise,
}

#[derive(Clone, Copy)]
pub struct Evaluation {
    pub outcome: Outcome,
    pub distance_m: f64,
}

pub struct Geofence {
    center: Coordinates,
    radius_m: f64,
}

impl Geofence {
    /// Returns `None` for a draft location.
    pub fn from_location(location: &ShiftLocation) -> Option<Self> {
        Some(Self {
            center: Coordinates {
                lat: location.lat?,
                lng: location.lng?,
            },
            radius_m: location.radius_m.into(),
        })
    }

    pub fn evaluate_position(&self, position: Position) -> Evaluation {
        let distance_m = compute_distance_m(self.center, position.coordinates);
        let outcome = if position.accuracy_m > MAX_ACCURACY_M {
            Outcome::TooImprecise
        } else if distance_m <= self.radius_m + position.accuracy_m.min(MAX_ACCURACY_ALLOWANCE_M) {
            Outcome::Inside
        } else {
            Outcome::Outside
        };
        Evaluation {
            outcome,
            distance_m,
        }
    }
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct TestVector {
        name: String,
        pin: [f64; 2],
        radius_m: f64,
        position: [f64; 2],
        accuracy_m: f64,
        distance_m: f64,
        outcome: Outcome,
    }

    fn to_coordinates([lat, lng]: [f64; 2]) -> Coordinates {
        Coordinates { lat, lng }
    }

    #[test]
    fn matches_the_shared_test_vectors() {
        let vectors: Vec<TestVector> =
            serde_json::from_str(include_str!("../../tests/geofence-vectors.json")).unwrap();

        for vector in vectors {
            let geofence = Geofence {
                center: to_coordinates(vector.pin),
                radius_m: vector.radius_m,
            };
            let evaluation = geofence.evaluate_position(Position {
                coordinates: to_coordinates(vector.position),
                accuracy_m: vector.accuracy_m,
            });

            assert_eq!(evaluation.outcome, vector.outcome, "{}", vector.name);
            assert!(
                (evaluation.distance_m - vector.distance_m).abs() < 0.01,
                "{}",
                vector.name
            );
        }
    }
}
