"""Loads the demo workspace, once, into the database of a running test suite."""

import argparse

from sqlalchemy import select

from dev.demo.load import load_demo
from dev.demo.logins import OWNER_LOGIN
from dev.server.app import create_dev_app
from formlane.accounts.models import User
from formlane.core.database import db


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("suite_name")
    app = create_dev_app(parser.parse_args().suite_name)
    with app.app_context():
        if db.session.scalar(select(User.id).where(User.email == OWNER_LOGIN.email)):
            return
    load_demo(app)


if __name__ == "__main__":
    main()
