"""Runs one Celery worker with an embedded beat scheduler."""

from dev.server.app import create_dev_app


def run_worker(suite_name: str | None = None) -> None:
    celery = create_dev_app(suite_name).extensions["celery"]
    celery.conf.worker_redirect_stdouts = False
    options = ["--beat", "--scheduler=celery.beat:Scheduler", "--pool=solo", "--without-mingle", "--without-gossip"]
    celery.start(["--quiet", "worker", "--loglevel=warning", *options])


if __name__ == "__main__":
    run_worker()
