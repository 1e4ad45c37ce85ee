"""The blueprint class of every feature, and the OpenAPI document that the blueprints produce."""

from collections.abc import Callable, Iterable
from importlib.metadata import version
from typing import Any

import flask_smorest
from flask import Flask
from marshmallow import Schema

from formlane.core.http.error_handlers import register_error_handlers
from formlane.core.http.request_parsing import MAX_JSON_BYTE_COUNT, MsgspecJsonProvider, RequestParser
from formlane.core.schemas import ErrorBodySchema, convert_to_camel_case


class Blueprint(flask_smorest.Blueprint):
    """Serves its routes under /api. A view's name, in camelCase, is its operation id and its name in the app."""

    ARGUMENTS_PARSER = RequestParser()

    def __init__(self, name: str) -> None:
        super().__init__(name, __name__, url_prefix="/api")

    def arguments(self, schema: type[Schema] | Schema, **options: Any) -> Any:
        """webargs would instantiate a schema class, with its nested schemas, for every request."""
        return super().arguments(schema() if isinstance(schema, type) else schema, **options)

    def add_url_rule(self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any) -> None:
        documented_view = self.doc(operationId=convert_to_camel_case(view_func.__name__))(view_func)
        super().add_url_rule(rule, endpoint, documented_view, **options)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorBodySchema


def init_api(app: Flask, blueprints: Iterable[Blueprint]) -> None:
    app.json = MsgspecJsonProvider(app)
    app.config.update(
        API_TITLE="Formlane API",
        API_VERSION=version("formlane"),
        OPENAPI_VERSION="3.1.0",
        MAX_CONTENT_LENGTH=MAX_JSON_BYTE_COUNT,
    )
    api = Api(app, spec_kwargs={"security": [{"bearerToken": []}]})
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    app.extensions["openapi"] = api.spec
    register_error_handlers(app)
