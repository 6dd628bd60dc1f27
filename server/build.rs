fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not track it otherwise.
    println!("cargo:rerun-if-changed=migrations");
}
