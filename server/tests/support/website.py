import json
import re
from html.parser import HTMLParser

from fastapi.testclient import TestClient


class ElementCollector(HTMLParser):
    def __init__(self):
        super().__init__()
        self.elements = []

    def handle_starttag(self, tag, attrs):
        self.elements.append({"tag": tag} | dict(attrs))


def find_elements(response, tag, **attributes):
    """Return the attributes of each `tag` element of the page that has all of `attributes`."""
    collector = ElementCollector()
    collector.feed(response.text)
    return [element for element in collector.elements if ({"tag": tag} | attributes).items() <= element.items()]


def read_form_fields(response):
    """Return the hidden and selected inputs of the page, which a browser would submit."""
    inputs = find_elements(response, "input")
    return {
        element["name"]: element.get("value", "on")
        for element in inputs
        if element.get("type") == "hidden" or "checked" in element
    }


def read_structured_data(response):
    return json.loads(re.search(r'<script type="application/ld\+json">(.*?)</script>', response.text)[1])


class Browser:
    """A visitor of one store's website. Paths are relative to the store's URL."""

    def __init__(self, factory, token=None):
        self.store_path = f"/s/{factory.store.slug}"
        self.client = TestClient(factory.app, headers={"Origin": "http://testserver"})
        if token:
            self.client.cookies.set("session", token, "testserver.local", self.store_path)

    def open_page(self, page_path="", **options):
        return self.client.get(self.store_path + page_path, **options)

    def submit_form(self, page_path, **fields):
        return self.client.post(self.store_path + page_path, data=fields)

    def add_to_cart(self, item, **fields):
        return self.submit_form(f"/items/{item.id}", **{"next": f"{self.store_path}/cart"} | fields)

    def submit_checkout(self, **fields):
        return self.submit_form("/checkout", **read_form_fields(self.open_page("/checkout")) | fields)
