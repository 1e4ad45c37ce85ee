from datetime import timedelta

import time_machine
from flask import Flask
from sqlalchemy import select

from dev.demo.assets import create_assets, inspect_assets
from dev.demo.dashboard import add_notification_rule, add_widgets
from dev.demo.inbox import fill_inboxes
from dev.demo.public_form import add_public_form
from dev.demo.records import create_records
from dev.demo.workspace import create_workspace, start_delegation_period
from formlane.accounts.models import User
from formlane.core.clock import get_current_time
from formlane.core.database import db

WORKSPACE_AGE = timedelta(days=21)


def load_demo_if_empty(app: Flask) -> None:
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)):
            return
    load_demo(app)


def load_demo(app: Flask) -> None:
    now = get_current_time()
    with time_machine.travel(now - WORKSPACE_AGE):
        workspace = create_workspace(app)
        asset_ids = create_assets(workspace)
        add_widgets(workspace)
        add_notification_rule(workspace)
    inspect_assets(workspace, asset_ids, now)
    create_records(workspace, now)
    add_public_form(workspace)
    start_delegation_period(workspace, now.date())
    fill_inboxes(app, workspace, now)
