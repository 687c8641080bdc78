import pytest
from sqlalchemy import delete

from awning.features.places.import_files import PlaceFileError
from awning.features.places.importing import LocalityIndex, import_place_file
from awning.models.places import Place

ADDRESSES = """\
LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-0.1,51.54,22,N CEDAR HILL RD,Flat 1,Islington,,,N1 9ZZ,,a1
-0.1,51.54,22,N CEDAR HILL RD,Flat 2,Islington,,,N1 9ZZ,,a2
-0.1,51.543,220,N CEDAR HILL RD,,Islington,,,N1 9ZZ,,a3
-46.63,-23.55,7,Rua São Bento,,,,,,,a4
"""
POSTCODES = "GB\tN5\tHighbury\tEngland\tENG\tGreater London\t11609024\t\t\t51.5536\t-0.0985\t4\n"
HOUSE_LABEL = "22 N CEDAR HILL RD, Islington N1 9ZZ, Greater London"


@pytest.fixture
def import_places(database, tmp_path):
    def import_content(content, encoding="utf-8"):
        path = tmp_path / "places.txt"
        path.write_bytes(content.encode(encoding))
        with database.begin_system_transaction() as session:
            return import_place_file(session, path, LocalityIndex(session))

    yield import_content
    with database.begin_system_transaction() as session:
        session.execute(delete(Place).where(Place.population == 0))


def find_place(client, query):
    return client.get("/places", params={"q": query}).json()["items"][0]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("22 n ced", HOUSE_LABEL),
        ("22 Cedar Hill", HOUSE_LABEL),
        ("22 North Cedar Hill Road, Islington", HOUSE_LABEL),
        ("Flat 2, 22 Cedar Hill Road", HOUSE_LABEL),
        ("rua sao bento 7", "7 Rua São Bento, São Paulo, Brazil"),
        ("cedar hi", "N CEDAR HILL RD, Islington N1 9ZZ, Greater London"),
        ("n19zz", "N1 9ZZ, Islington, Greater London"),
        ("N5", "N5, Highbury, Greater London"),
    ],
)
def test_search_finds_imported_places(client, import_places, query, expected_label):
    import_places(ADDRESSES)
    import_places(POSTCODES)

    assert find_place(client, query)["label"] == expected_label


def test_only_a_house_has_an_exact_position(client, import_places):
    import_places(ADDRESSES)

    house, street = find_place(client, "22 Cedar Hill"), find_place(client, "Cedar Hill")

    assert (house["approximate"], street["approximate"]) == (False, True)


def test_street_is_at_the_centre_of_its_addresses(client, import_places):
    import_places(ADDRESSES)

    assert find_place(client, "Cedar Hill")["lat"] == pytest.approx(51.541)


def test_address_takes_the_time_zone_of_the_nearest_locality(client, import_places):
    import_places(ADDRESSES)

    assert find_place(client, "7 Rua São Bento")["timeZone"] == "America/Sao_Paulo"


@pytest.mark.parametrize(
    "content",
    [
        ADDRESSES,
        "\ufeff" + ADDRESSES.replace("\n", "\r\n"),
        ADDRESSES.replace(",", ";").replace(".", ","),
        f"Addresses\n\n{ADDRESSES.lower()}",
        ADDRESSES.replace(",22,", ",22.0,"),
    ],
    ids=["same file", "windows", "decimal comma", "title and lower case", "number with a point"],
)
def test_second_import_creates_no_duplicates(import_places, content):
    import_places(ADDRESSES)

    report = import_places(content)

    assert (report.created_count, report.existing_count) == (0, 6)


def test_second_import_corrects_a_position(client, import_places):
    import_places(ADDRESSES)

    import_places(ADDRESSES.replace("51.543", "51.544"))

    assert find_place(client, "220 Cedar Hill")["lat"] == 51.544


@pytest.mark.parametrize("row", [",,1,Mill Lane", "nan,nan,1,Mill Lane", "0,0,1,Mill Lane", "-0.1,51.54,1,"])
def test_unusable_row_is_counted_as_skipped(import_places, row):
    report = import_places(f"LON,LAT,NUMBER,STREET\n{row}\n")

    assert (report.created_count, report.skipped_row_counts.total()) == (0, 1)


@pytest.mark.parametrize(
    ("content", "encoding", "expected_message"), [("a,b\n1,2", "utf-8", "LON, LAT"), (ADDRESSES, "cp1252", "UTF-8")]
)
def test_unreadable_file_is_refused_with_the_cause(import_places, content, encoding, expected_message):
    with pytest.raises(PlaceFileError, match=expected_message):
        import_places(content, encoding)
