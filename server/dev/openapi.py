"""Prints the OpenAPI file of the production app: `python -m dev.openapi`."""

import json

from cartera.main import create_app
from dev.settings import DevSettings

if __name__ == "__main__":
    print(json.dumps(create_app(DevSettings()).openapi(), indent=2))
