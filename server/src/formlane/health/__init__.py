"""The liveness and readiness checks. The app also probes the former to detect connectivity."""
