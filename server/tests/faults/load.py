"""Devices that write and pull concurrently, and retry as the app does."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.support.api.records import build_action_change, build_comment_change, build_create_change, post_changes

MAX_RECORD_COUNT_PER_WRITER = 2000
# 502 is the client's own status for a failed connection.
RETRYABLE_STATUS_CODES = (502, 503)


def retry_request(send_request):
    """Return the body of the first complete response. Any other error status, such as 500, fails the test."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        response = send_request()
        if len(response.data) == response.content_length and response.status_code not in RETRYABLE_STATUS_CODES:
            assert response.status_code == 200, response.text
            return response.json
        time.sleep(0.3)
    raise TimeoutError(f"No request succeeded within {TIMEOUT_SECONDS} seconds")


class Writer:
    """Submits a record, comments on it and approves it, repeatedly."""

    def __init__(self, actor, process):
        self.actor = actor
        self.process = process
        self.attempt_count = 0
        self.acknowledged_changes = []

    def post_change(self, change):
        self.attempt_count += 1
        return post_changes(self.actor, [change])

    def apply_change(self, change):
        (result,) = retry_request(lambda: self.post_change(change))
        assert result["status"] == "applied", result
        self.acknowledged_changes.append(change)
        return result["record"]

    def write_records(self, stop_event):
        for _ in range(MAX_RECORD_COUNT_PER_WRITER):
            record = self.apply_change(build_create_change(self.process, amount=100))
            self.apply_change(build_comment_change(record["id"]))
            self.apply_change(build_action_change(record))
            if stop_event.is_set():
                return


class FeedReader:
    """Only moves its cursor forward, so it never receives a change that the feed has skipped."""

    def __init__(self, actor):
        self.actor = actor
        self.query = {"workspaceId": actor.membership.workspace_id}
        self.record_by_id = {}

    def pull_page(self):
        page = retry_request(lambda: self.actor.client.get("/api/records", query_string=self.query))
        assert not page["requiresCacheReset"]
        self.record_by_id |= {record["id"]: record for record in page["records"]}
        self.query["since"] = page["cursor"]
        return page

    def follow_feed(self, stop_event):
        while not stop_event.wait(0.02):
            self.pull_page()


class Load:
    def __init__(self, writers, reader):
        self.writers = writers
        self.reader = reader
        self.futures = []

    @contextmanager
    def run_devices(self):
        stop_event = Event()
        with ThreadPoolExecutor(len(self.writers) + 1) as executor:
            tasks = [self.reader.follow_feed, *(writer.write_records for writer in self.writers)]
            self.futures = [executor.submit(task, stop_event) for task in tasks]
            try:
                yield
            finally:
                stop_event.set()
        self.raise_device_errors()

    def raise_device_errors(self):
        for future in self.futures:
            if future.done():
                future.result()

    def wait_for_each_writer(self, get_count, increment):
        expected_count_by_writer = {writer: get_count(writer) + increment for writer in self.writers}

        def has_progressed():
            self.raise_device_errors()
            return all(get_count(writer) >= count for writer, count in expected_count_by_writer.items())

        wait_until(has_progressed, f"{increment} more requests of each writer")

    def wait_for_attempts(self, count):
        self.wait_for_each_writer(lambda writer: writer.attempt_count, count)

    def wait_for_acknowledgements(self, count):
        self.wait_for_each_writer(lambda writer: len(writer.acknowledged_changes), count)
