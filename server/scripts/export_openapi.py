"""Writes the OpenAPI document from which the app's client and types are generated."""

import json
from pathlib import Path

import typer

from awning.main import create_api


def main(output_path: Path) -> None:
    output_path.write_text(json.dumps(create_api().openapi(), indent=1, ensure_ascii=False) + "\n", encoding="utf-8")


if __name__ == "__main__":
    typer.run(main)
