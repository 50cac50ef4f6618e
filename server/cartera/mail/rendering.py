"""Texts and templates. Every mail, and the invite page, is a `Content` in one layout."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

DIRECTORY = Path(__file__).parent
LANGUAGES = ("en", "es")

TEMPLATES = Environment(
    loader=FileSystemLoader(DIRECTORY / "templates"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@cache
def load_texts(language: str) -> dict[str, str]:
    texts: dict[str, str] = json.loads((DIRECTORY / "locales" / f"{language}.json").read_bytes())
    return texts


class Translator:
    """Speaks the first supported language among `locales`, or English."""

    def __init__(self, *locales: str) -> None:
        languages = (locale.partition("-")[0].lower() for locale in locales)
        self.language = next((item for item in languages if item in LANGUAGES), LANGUAGES[0])

    def __call__(self, key: str, **values: object) -> str:
        """A text under `key.<count>` takes precedence for that `count`."""
        texts = load_texts(self.language)
        return texts.get(f"{key}.{values.get('count')}", texts[key]).format(**values)


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class Item:
    title: str
    detail: str


@dataclass(frozen=True)
class ItemList:
    heading: str
    items: Sequence[Item]
    footer: str | None


@dataclass(frozen=True)
class Content:
    language: str
    title: str
    introduction: str
    footer: str
    code: str | None = None
    link: Link | None = None
    item_lists: Sequence[ItemList] = ()


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


def render_html(content: Content) -> str:
    return TEMPLATES.get_template("layout.html").render(content=content)


def render_mail(content: Content, *, recipient: str) -> Mail:
    text_body = TEMPLATES.get_template("layout.txt").render(content=content)
    return Mail(recipient, content.title, text_body, render_html(content))
