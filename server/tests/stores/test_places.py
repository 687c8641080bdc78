import pytest


@pytest.mark.parametrize(
    ("params", "expected_label"),
    [
        ({"q": "isl"}, "Islington, Greater London"),
        ({"q": "SAO PAULO"}, "São Paulo, Brazil"),
        ({"q": "22 Cedar Lane, Highb"}, "Highbury, Greater London"),
        ({"q": "highbury south aus"}, "Highbury, South Australia"),
        ({"q": "highbury", "lat": -34.9, "lon": 138.6}, "Highbury, South Australia"),
        ({"q": "highbury", "timeZone": "Australia/Adelaide"}, "Highbury, South Australia"),
    ],
)
def test_search_ranks_the_intended_place_first(client, params, expected_label):
    places = client.get("/places", params=params).json()["items"]

    assert places[0]["label"] == expected_label


def test_search_treats_wildcards_as_text(client):
    assert client.get("/places", params={"q": "%%"}).json()["items"] == []


def test_nearest_place_is_found_for_a_position(client):
    place = client.get("/places/nearest", params={"lat": 51.56, "lon": -0.1}).json()

    assert place["label"] == "Highbury, Greater London"
