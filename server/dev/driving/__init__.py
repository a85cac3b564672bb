"""The driving model: a deterministic function from vehicle and time to position, with no I/O."""
