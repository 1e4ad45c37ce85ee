from typing import Any

from flask import Flask

from dev.demo.logins import PASSWORD, Login


class DemoAccount:
    """Creates the account of `login` and sends requests with its token."""

    def __init__(self, app: Flask, login: Login) -> None:
        self.client = app.test_client()
        self.role_id = ""
        credentials = {"email": login.email, "password": PASSWORD, "displayName": login.display_name}
        session = self.send_request("POST", "/account", credentials)
        self.user_id: str = session["user"]["id"]
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session['token']}"

    def send_request(self, method: str, path: str, body: Any = None) -> Any:
        content: dict[str, Any] = (
            {"data": body, "content_type": "image/png"} if isinstance(body, bytes) else {"json": body}
        )
        response = self.client.open(f"/api{path}", method=method, **content)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json if response.data else None
