"""The application factory."""

from collections.abc import Callable
from typing import Any

from flask import Flask

from formlane.accounts import routes as account_routes
from formlane.accounts.authentication import init_authentication
from formlane.attachments import routes as attachment_routes
from formlane.core.database import init_database
from formlane.core.http.api import init_api
from formlane.core.http.rate_limits import init_rate_limits
from formlane.core.http.response_headers import init_response_headers
from formlane.core.logs import init_request_logging
from formlane.core.settings import Settings
from formlane.core.task_queue import init_task_queue
from formlane.core.throttling import init_throttling
from formlane.dashboard import routes as dashboard_routes
from formlane.exports import routes as export_routes
from formlane.forms import routes as form_routes
from formlane.health import routes as health_routes
from formlane.imports import routes as import_routes
from formlane.imports.tasks import resume_stalled_imports
from formlane.live.sockets import AsyncMode, init_sockets
from formlane.mail.mailer import Mailer
from formlane.mail.tasks import send_pending_emails
from formlane.maintenance.restore import finish_restore
from formlane.maintenance.tasks import delete_expired_rows, delete_unused_files
from formlane.members import routes as member_routes
from formlane.notifications import routes as notification_routes
from formlane.notifications.tasks import drain_outbox, notify_overdue_records
from formlane.processes import routes as process_routes
from formlane.public_forms import routes as public_form_routes
from formlane.records import routes as record_routes
from formlane.records.tasks import escalate_overdue_records
from formlane.search import routes as search_routes
from formlane.security import routes as security_routes
from formlane.snapshots import routes as snapshot_routes
from formlane.sync import routes as sync_routes
from formlane.templates import routes as template_routes
from formlane.workflows import routes as workflow_routes
from formlane.workspaces import routes as workspace_routes

BLUEPRINTS = [
    account_routes.blueprint,
    attachment_routes.blueprint,
    dashboard_routes.blueprint,
    export_routes.blueprint,
    form_routes.blueprint,
    health_routes.blueprint,
    import_routes.blueprint,
    member_routes.blueprint,
    notification_routes.blueprint,
    process_routes.blueprint,
    public_form_routes.blueprint,
    security_routes.blueprint,
    snapshot_routes.blueprint,
    template_routes.blueprint,
    record_routes.blueprint,
    search_routes.blueprint,
    sync_routes.blueprint,
    workflow_routes.blueprint,
    workspace_routes.blueprint,
]

INTERVAL_SECONDS_BY_TASK_NAME: dict[str, float] = {
    drain_outbox.name: 10,
    notify_overdue_records.name: 30,
    escalate_overdue_records.name: 30,
    send_pending_emails.name: 15,
    resume_stalled_imports.name: 30,
    delete_expired_rows.name: 3600,
    delete_unused_files.name: 6 * 3600,
}


class SynchronousFlask(Flask):
    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view or hook is a coroutine. Flask would inspect each of them, and each decorator, for every request."""
        return func


def create_app(settings: Settings, mailer: Mailer, async_mode: AsyncMode = "threading") -> Flask:
    app = SynchronousFlask("formlane", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["mailer"] = mailer
    app.cli.add_command(finish_restore)
    init_request_logging(app)
    init_database(app, settings)
    init_authentication(app, settings)
    init_rate_limits(app, settings)
    init_response_headers(app, settings)
    init_api(app, BLUEPRINTS)
    init_task_queue(app, settings, INTERVAL_SECONDS_BY_TASK_NAME)
    init_throttling(app)
    init_sockets(app, settings, async_mode)
    return app
