"""Every record write: operations check and apply a change in memory, and a RecordBatch stores the results."""
