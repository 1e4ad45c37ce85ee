"""Creates and migrates the development database, loads the demo once, and prints how to open the app."""

from dev.demo.load import load_demo_if_empty
from dev.demo.logins import format_logins
from dev.server.app import create_dev_app
from dev.server.settings import load_dev_settings
from dev.server.storage import connect_to_redis, create_database_if_missing
from formlane.core.migration_commands import upgrade_database

INSTRUCTIONS = """
Formlane is starting.
  On a phone:    join this computer's network and scan the QR code below with Expo Go (SDK 57).
  In a browser:  {public_url}

{logins}
"""


def main() -> None:
    settings = load_dev_settings()
    create_database_if_missing(settings)
    connect_to_redis(settings).close()
    settings.attachment_directory.mkdir(parents=True, exist_ok=True)
    app = create_dev_app()
    with app.app_context():
        upgrade_database()
    load_demo_if_empty(app)
    print(INSTRUCTIONS.format(public_url=settings.public_url, logins=format_logins()))


if __name__ == "__main__":
    main()
