import secrets

EMAIL = "maya@example.com"
PASSWORD = secrets.token_urlsafe()
NEW_PASSWORD = secrets.token_urlsafe()


def sign_in(client, email=EMAIL, password=PASSWORD, **options):
    return client.post("/api/auth/session", json={"email": email, "password": password}, **options)
