SIZE_GROUP = {"names": {"en": "Size"}, "min_selections": 1, "options": [{"names": {"en": "Large"}, "price_minor": 100}]}


def import_file(client, content, **params):
    content = content.encode() if isinstance(content, str) else content
    return client.post("/items/import", params=params, files={"file": ("catalog.csv", content)})


def list_items(client, **params):
    return client.get("/items", params=params).raise_for_status().json()["items"]


def list_item_names(client, **params):
    return [item["name"] for item in list_items(client, **params)]


def list_item_details(client):
    return [client.get(f"/items/{item['id']}").json() for item in list_items(client)]


def list_prices(client):
    return {item["name"]: item["priceMinor"] for item in list_items(client)}


def create_category(client, name):
    return client.post("/categories", json={"names": {"en": name}}).raise_for_status().json()["id"]


def list_category_names(client):
    return [category["name"] for category in client.get("/categories").json()["items"]]


def put_stock(client, item, outlet, **fields):
    return client.put("/stock", json={"itemId": str(item.id), "outletId": str(outlet.id)} | fields)
