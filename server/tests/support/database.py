from itertools import compress

from sqlalchemy import exists, select, text

from awning.models.base import Base
from awning.models.places import Place

# Every test shares the places, and none changes them.
TABLES = [table for table in Base.metadata.sorted_tables if table is not Place.__table__]
SELECT_HAS_ROWS = select(*(exists().select_from(table) for table in TABLES))
SELECT_CHECKSUMS = text(f"CHECKSUM TABLE {', '.join(table.name for table in TABLES)}")


def delete_all_rows(database):
    with database.owner_engine.begin() as connection:
        filled_tables = list(compress(TABLES, connection.execute(SELECT_HAS_ROWS).one()))
        for table in reversed(filled_tables):
            connection.execute(table.delete())


def list_writable_columns(table):
    return [column for column in table.columns if column.computed is None]


def read_checksums(connection):
    return dict(zip(TABLES, connection.execute(SELECT_CHECKSUMS).scalars("Checksum"), strict=True))


class DatabaseSnapshot:
    def __init__(self, database):
        self.engine = database.owner_engine
        with self.engine.connect() as connection:
            self.rows = {
                table: connection.execute(select(*list_writable_columns(table))).mappings().all() for table in TABLES
            }
            self.checksums = read_checksums(connection)

    def restore_rows(self):
        """Rewrite each table that has changed since the snapshot."""
        with self.engine.begin() as connection:
            changed_tables = dict(read_checksums(connection).items() - self.checksums.items())
            connection.execute(text("SET foreign_key_checks = 0"))
            for table in changed_tables:
                connection.execute(table.delete())
                if self.rows[table]:
                    connection.execute(table.insert(), self.rows[table])
            connection.execute(text("SET foreign_key_checks = 1"))
