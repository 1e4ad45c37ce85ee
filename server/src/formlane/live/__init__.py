"""Socket.IO events that tell connected devices to pull."""
